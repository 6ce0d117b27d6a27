import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { LoopingVideo } from '@/components/looping-video';
import { PortraitFrame } from '@/components/portrait-frame';
import { ScreenHeader } from '@/components/screen-header';
import { SPEED_LABELS } from '@/constants/speeds';
import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/records';
import { SPEED_FACTORS } from '@/domain/timeline';
import { formatSeconds } from '@/utils/format';

import { LiveEffects } from './live-effects';

interface SegmentReviewProps {
  segment: Segment;
  colorFilterId: string | null;
  onClose(): void;
  onDelete(): void;
}

/** Plays one recorded clip in place of the camera, and offers to delete it. */
export function SegmentReview({
  segment,
  colorFilterId,
  onClose,
  onDelete,
}: SegmentReviewProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { order, effectiveMs, speed, blur, vignette } = segment;
  return (
    <>
      <ScreenHeader
        title={`Clip ${order + 1} · ${formatSeconds(effectiveMs)} · ${SPEED_LABELS[speed]}`}
        onBack={onClose}
      />
      <PortraitFrame>
        <LoopingVideo
          path={segment.fileUri}
          startMs={segment.trimStartMs}
          endMs={segment.trimEndMs}
          speedFactor={SPEED_FACTORS[speed]}
          isPaused={isConfirming}
        />
        <LiveEffects colorFilterId={colorFilterId} blur={blur} vignette={vignette} />
      </PortraitFrame>
      <Button
        label="Delete Clip"
        icon={Trash}
        variant="secondary"
        testID="delete-button"
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this clip?"
          message="It will be removed from this video for good."
          confirmLabel="Delete"
          onConfirm={onDelete}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { margin: SPACING.md },
});
