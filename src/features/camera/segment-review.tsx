import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { LoopingVideo } from '@/components/looping-video';
import { PortraitFrame } from '@/components/portrait-frame';
import { ScreenHeader } from '@/components/screen-header';
import { formatSpeed } from '@/constants/speeds';
import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { getEffectiveMs } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

import { LiveEffects } from './live-effects';

interface SegmentReviewProps {
  segment: Segment;
  index: number;
  colorFilterId: string | null;
  onClose(): void;
  onDelete(): void;
}

/** Plays one recorded clip in place of the camera, and offers to delete it. */
export function SegmentReview({
  segment,
  index,
  colorFilterId,
  onClose,
  onDelete,
}: SegmentReviewProps): ReactElement {
  const { speed, blur, vignette } = segment;
  return (
    <>
      <ScreenHeader
        title={`Clip ${index + 1} · ${formatSeconds(getEffectiveMs(segment))} · ${formatSpeed(speed)}`}
        onBack={onClose}
      />
      <PortraitFrame>
        <LoopingVideo
          path={segment.fileUri}
          startMs={segment.trimStartMs}
          endMs={segment.trimEndMs}
          speedFactor={speed}
        />
        <LiveEffects colorFilterId={colorFilterId} blur={blur} vignette={vignette} />
      </PortraitFrame>
      <Button
        label="Delete Clip"
        icon={Trash}
        variant="secondary"
        testID="delete-button"
        style={styles.button}
        onPress={onDelete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: SPACING.md },
});
