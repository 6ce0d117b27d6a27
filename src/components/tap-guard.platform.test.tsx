import { render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

import { TapGuard } from './tap-guard';

it('has an invisible background that Android does not omit, so that it also stops gestures', async () => {
  await render(<TapGuard />);
  const { backgroundColor } = StyleSheet.flatten(screen.getByTestId('tap-guard').props.style);
  const color = processColor(backgroundColor) ?? 0;
  expect({ alpha: color >>> 24, isOmitted: color === 0 }).toEqual({ alpha: 0, isOmitted: false });
});
