import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { EngineSurface } from '@/components/engine-surface';
import { MessageState } from '@/components/message-state';
import { type FrameSize, PortraitFrame } from '@/components/portrait-frame';
import { DARK_PALETTE, RADII } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { describeRenderError } from '@/render/error-messages';

import type { PreviewPlanState } from './use-preview-plan';

interface EditorPreviewProps {
  project: Project;
  preview: PreviewPlanState;
  /** Returns the views that lie over the picture. */
  renderLayer(frame: FrameSize): ReactNode;
}

export function EditorPreview({
  project,
  preview: { isReady, error, engineKey, restartEngine },
  renderLayer,
}: EditorPreviewProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <>
      <PortraitFrame>
        {(frame) => (
          <>
            <EngineSurface key={engineKey} />
            <View style={styles.outline} />
            {isReady && renderLayer(frame)}
            {!isReady && !error && (
              <ActivityIndicator
                aria-label="Loading preview"
                color={DARK_PALETTE.text}
                style={styles.spinner}
              />
            )}
          </>
        )}
      </PortraitFrame>
      {error && (
        <ScrollView style={styles.error} contentContainerStyle={styles.errorContent}>
          <MessageState
            icon={TriangleAlert}
            title="Could not show the preview"
            message={describeRenderError(error, project.edit)}>
            {project.edit.segments.some(({ fileUri }) => fileUri === error.file) && (
              <Button
                label="Edit Clips"
                onPress={() => openScreen('/import', { projectId: project.id })}
              />
            )}
            <Button label="Retry" variant="secondary" onPress={restartEngine} />
          </MessageState>
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  /** Marks the edges of a video whose picture is as black as the screen. */
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADII.card,
    borderColor: DARK_PALETTE.surface,
    pointerEvents: 'none',
  },
  spinner: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.sheet },
  error: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.background },
  errorContent: { flexGrow: 1 },
});
