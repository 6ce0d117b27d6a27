import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EngineSurface } from '@/components/engine-surface';
import { MessageState } from '@/components/message-state';
import { PortraitFrame } from '@/components/portrait-frame';
import { DARK_PALETTE } from '@/constants/theme';
import type { Composition } from '@/domain/records';
import { describeRenderError } from '@/utils/error-messages';

import type { PreviewPlayback } from './use-preview-playback';

interface EditorPreviewProps {
  composition: Composition;
  playback: PreviewPlayback;
}

export function EditorPreview({ composition, playback }: EditorPreviewProps): ReactElement {
  const { error, isLoaded, engineKey, restartEngine } = playback;
  return (
    <View style={styles.container}>
      <PortraitFrame>
        <EngineSurface key={engineKey} />
        {!isLoaded && !error && (
          <ActivityIndicator
            aria-label="Loading preview"
            color={DARK_PALETTE.text}
            style={styles.spinner}
          />
        )}
      </PortraitFrame>
      {error && (
        <View style={styles.error}>
          <MessageState
            icon={TriangleAlert}
            title="Can’t show the preview"
            message={describeRenderError(error, composition)}>
            <Button label="Try Again" variant="secondary" onPress={restartEngine} />
          </MessageState>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.sheet },
  error: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.background },
});
