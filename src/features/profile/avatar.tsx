import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { StoredImage } from '@/components/stored-image';
import { usePalette } from '@/hooks/use-palette';

export function Avatar({ path, size }: { path: string | null; size: number }): ReactElement {
  const palette = usePalette();
  return (
    <StoredImage
      path={path}
      fallback={<UserRound size={size / 2} color={palette.secondaryText} strokeWidth={1.5} />}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
