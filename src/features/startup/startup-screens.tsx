import type { ErrorBoundaryProps } from 'expo-router';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { usePalette } from '@/hooks/use-palette';

/** Needs no navigation context, so it can be shown before the router or after its failure. */
function FullScreenMessage(props: ComponentProps<typeof MessageState>): ReactElement {
  const palette = usePalette();
  return (
    <View role="main" style={{ flex: 1, backgroundColor: palette.background }}>
      <MessageState {...props} />
    </View>
  );
}

export function UpdateRequiredScreen(): ReactElement {
  return (
    <FullScreenMessage
      icon={CircleArrowUp}
      title="Update Takelet"
      message="Your videos were saved by a newer version of Takelet. They are untouched, and will open once you update the app."
    />
  );
}

export function LoadFailedScreen({ onRetry }: { onRetry(): void }): ReactElement {
  return (
    <FullScreenMessage
      icon={TriangleAlert}
      title="Could not open your videos"
      message="Nothing has been changed. Check that this device has free space and try again.">
      <Button label="Retry" onPress={onRetry} />
    </FullScreenMessage>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <FullScreenMessage
      icon={TriangleAlert}
      title="Something went wrong"
      message="Your drafts and videos are safe.">
      <Button label="Retry" onPress={() => void retry()} />
    </FullScreenMessage>
  );
}
