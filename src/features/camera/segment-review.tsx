import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ScreenHeader } from '@/components/screen-header';
import { TapGuard } from '@/components/tap-guard';
import { formatSpeed } from '@/constants/speeds';
import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import { ReviewPlayer } from './review-player';

interface SegmentReviewProps {
  project: Project;
  segment: Segment;
  onSelect(segmentId: string): void;
  onRetake(): void;
  onClose(): void;
}

/** Plays the segments in place of the camera, and offers to retake, trim or delete one. */
export function SegmentReview({
  project,
  segment,
  onSelect,
  onRetake,
  onClose,
}: SegmentReviewProps): ReactElement {
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();
  const [isPlayingAll, setIsPlayingAll] = useState(false);
  const [isPaused, setIsPaused] = useState(false);
  const projectId = project.id;
  const { segments } = project.edit;
  const { id: segmentId, speed } = segment;
  const title = `Clip ${segments.indexOf(segment) + 1} of ${segments.length}`;

  function togglePlayAll(): void {
    setIsPlayingAll(!isPlayingAll);
    setIsPaused(false);
    if (!isPlayingAll) onSelect(segments[0].id);
  }

  return (
    <>
      <ScreenHeader
        title={speed === 1 ? title : `${title} · ${formatSpeed(speed)}`}
        onBack={onClose}>
        {segments.length > 1 && (
          <Button
            label="Play All"
            role="switch"
            aria-checked={isPlayingAll}
            variant={isPlayingAll ? 'primary' : 'secondary'}
            isCompact
            testID="play-all-button"
            onPress={togglePlayAll}
          />
        )}
      </ScreenHeader>
      <ReviewPlayer
        project={project}
        segment={segment}
        isPaused={isPaused}
        isPlayingAll={isPlayingAll}
        onTogglePause={() => setIsPaused(!isPaused)}
        onSelect={onSelect}
      />
      <View style={styles.actions}>
        <Button
          label="Retake"
          icon={RotateCcw}
          testID="retake-button"
          style={styles.button}
          onPress={onRetake}
        />
        <Button
          label="Trim"
          icon={Scissors}
          variant="secondary"
          testID="trim-button"
          style={styles.button}
          onPress={() => openScreen('/import', { projectId, segmentId })}
        />
        <Button
          label="Delete"
          aria-label="Delete Clip"
          icon={Trash}
          variant="secondary"
          testID="delete-button"
          style={styles.button}
          onPress={() => dispatchCommand(store, projectId, { type: 'removeSegment', segmentId })}
        />
      </View>
      <TapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.md, paddingTop: SPACING.xs },
  button: { flex: 1, paddingHorizontal: SPACING.xs },
});
