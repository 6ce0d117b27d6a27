import Expand from 'lucide-react-native/icons/expand';
import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import { useCropOverflow } from '@/hooks/use-crop-overflow';

import { ToolButton } from './tool-button';
import { type SegmentTarget, useSegmentChanges } from './use-segment-changes';

const FIT_OPTIONS = [
  { fit: 'contain', icon: RectangleHorizontal, label: 'On Black' },
  { fit: 'blur', icon: GalleryVertical, label: 'On Blur' },
  { fit: 'cover', icon: Expand, label: 'Fill' },
] as const;
const FIT_HINTS = {
  contain: 'The whole picture, on black.',
  blur: 'The whole picture, on a blurred copy.',
  cover: 'Drag the picture to choose the part that shows.',
};
const NEXT_ROTATIONS = { 0: 90, 90: 180, 180: 270, 270: 0 } as const;

export function FitPanel(target: SegmentTarget): ReactElement {
  const { segment } = target;
  const { commitChanges } = useSegmentChanges(target);
  const fillsFrame = useCropOverflow(segment) === null;
  return (
    <View style={styles.panel}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label="Fit" style={[styles.row, styles.options]}>
          {FIT_OPTIONS.map(({ fit, ...appearance }) => (
            <ToolButton
              key={fit}
              {...appearance}
              role="radio"
              aria-checked={fit === segment.fit}
              isActive={fit === segment.fit}
              testID={`clip-fit-${fit}`}
              style={styles.button}
              onPress={() => commitChanges({ fit })}
            />
          ))}
        </View>
        <ToolButton
          icon={RotateCwSquare}
          label="Rotate"
          aria-label={`Rotate, now ${segment.rotation} degrees`}
          testID="clip-rotate-button"
          style={styles.button}
          onPress={() => commitChanges({ rotation: NEXT_ROTATIONS[segment.rotation] })}
        />
      </View>
      <AppText variant="footnote" color="secondaryText" isCentered maxFontSizeMultiplier={1.1}>
        {fillsFrame ? 'This clip already fills the picture.' : FIT_HINTS[segment.fit]}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.sm },
  row: { flexDirection: 'row' },
  options: {
    flex: FIT_OPTIONS.length,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: DARK_PALETTE.hairline,
  },
  button: { flex: 1 },
});
