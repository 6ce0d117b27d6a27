import { screen } from '@testing-library/react-native';
import { ScreenStack } from 'react-native-screens';

import { PALETTES } from '@/constants/theme';
import { createFakeServices } from '@dev/fakes/fake-services';
import { renderApp } from '@dev/jest/render-app';

it.each(['light', 'dark'])('shows the %s background behind a transition', async (scheme) => {
  jest.spyOn(jest.requireActual('react-native'), 'useColorScheme').mockReturnValue(scheme);
  await renderApp(createFakeServices());

  expect(screen.UNSAFE_getByType(ScreenStack).props.nativeContainerStyle).toEqual({
    backgroundColor: PALETTES[scheme].background,
  });
});
