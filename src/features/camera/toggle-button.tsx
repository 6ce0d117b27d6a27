import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/icon-button';

interface ToggleButtonProps extends IconButtonProps {
  isOn: boolean;
  onToggle(isOn: boolean): void;
}

/** A round switch over video. Its icon is filled when on, so that colour is not the only sign. */
export function ToggleButton({ isOn, onToggle, ...buttonProps }: ToggleButtonProps): ReactElement {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'accent' : 'video'}
      isIconFilled={isOn}
      onPress={() => onToggle(!isOn)}
      {...buttonProps}
    />
  );
}
