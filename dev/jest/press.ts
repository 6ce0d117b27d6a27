import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

export async function pressElement(element, waitMs = 0) {
  fireEvent.press(element);
  await advanceTime(waitMs);
}

export function pressByRole(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}
