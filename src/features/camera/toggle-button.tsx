import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/icon-button';

interface ToggleButtonProps extends IconButtonProps {
  isOn: boolean;
  onToggle(isOn: boolean): void;
}

/** A round switch over video. It is translucent when off, and solid when on. */
export function ToggleButton({ isOn, onToggle, ...buttonProps }: ToggleButtonProps): ReactElement {
  return (
    <IconButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'accent' : 'video'}
      onPress={() => onToggle(!isOn)}
      {...buttonProps}
    />
  );
}
