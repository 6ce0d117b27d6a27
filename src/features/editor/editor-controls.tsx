import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { RangeHandles } from './range-handles';
import { OverlayActions, ProjectActions } from './selection-actions';
import { TimeDisplay } from './time-display';
import { Timeline } from './timeline';
import type { OverlayEditing } from './use-overlay-editing';
import type { PreviewPlayback } from './use-preview-playback';

interface EditorControlsProps {
  project: Project;
  selectedOverlay: Overlay | undefined;
  editing: OverlayEditing;
  playback: PreviewPlayback;
  canPlay: boolean;
}

/** The buttons on both sides keep the timeline out of the edges where Android's Back swipe starts. */
export function EditorControls({
  project,
  selectedOverlay,
  editing,
  playback,
  canPlay,
}: EditorControlsProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const { isPlaying, setPlaying } = playback;
  return (
    <>
      <View style={[styles.row, styles.statusRow]}>
        <TimeDisplay playback={playback} selectedOverlay={selectedOverlay} editing={editing} />
        {selectedOverlay ? (
          <OverlayActions projectId={project.id} overlay={selectedOverlay} />
        ) : (
          <ProjectActions project={project} playback={playback} />
        )}
      </View>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          label={isPlaying ? 'Pause' : 'Play'}
          isIconFilled
          testID="play-button"
          style={styles.playButton}
          disabled={!canPlay && !isPlaying}
          onPress={() => setPlaying(!isPlaying)}
        />
        <Timeline
          project={project}
          playback={playback}
          renderControls={(pointsPerMs) =>
            selectedOverlay && (
              <RangeHandles
                key={selectedOverlay.id}
                overlay={selectedOverlay}
                pointsPerMs={pointsPerMs}
                editing={editing}
                playback={playback}
              />
            )
          }
        />
        <IconButton
          icon={Plus}
          label="Add Clip"
          variant="surface"
          size={36}
          testID="add-clip-button"
          onPress={() => openScreen('/camera', { projectId: project.id })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  // Above the touch target of a range handle at the start of the timeline.
  playButton: { zIndex: 1 },
  statusRow: { paddingTop: SPACING.xxs, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
});
