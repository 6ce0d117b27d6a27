import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { useTapGuardRestart } from '@/components/screen';
import { SheetItem } from '@/components/sheet';

export interface VideoActionLayout {
  /** `rail` is a round button with a caption, for use over video; `item` is a row of a sheet. */
  variant: 'primary' | 'secondary' | 'rail' | 'item';
}

interface VideoActionButtonProps
  extends
    VideoActionLayout,
    Pick<ButtonProps, 'label' | 'isBusy' | 'accessibilityHint' | 'testID'> {
  icon: LucideIcon;
  /** The rail's shorter label. */
  caption?: string;
  onPress(): void;
}

/** An action on a finished video. It can end within a double tap, so a press starts the tap guard. */
export function VideoActionButton({
  variant,
  caption,
  isBusy,
  onPress,
  ...buttonProps
}: VideoActionButtonProps): ReactElement {
  const restartTapGuard = useTapGuardRestart();
  const sharedProps = {
    ...buttonProps,
    'aria-busy': isBusy,
    onPress() {
      restartTapGuard?.();
      onPress();
    },
  };
  switch (variant) {
    case 'rail':
      return <IconButton {...sharedProps} variant="video" caption={caption ?? buttonProps.label} />;
    case 'item':
      return <SheetItem {...sharedProps} />;
    default:
      return <Button {...sharedProps} variant={variant} isBusy={isBusy} />;
  }
}
