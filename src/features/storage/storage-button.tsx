import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

interface StorageButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Called before Storage opens. */
  onPress?(): void;
}

export function StorageButton({ variant, onPress }: StorageButtonProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <Button
      label="Manage Storage"
      icon={HardDrive}
      variant={variant}
      testID="storage-button"
      onPress={() => {
        onPress?.();
        openScreen('/storage');
      }}
    />
  );
}
