import { BlurView } from 'expo-blur';
import { memo, type ReactElement, useId } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/app-text';
import { DARK_PALETTE, RADII, SPACING } from '@/constants/theme';
import type { EffectSelection, Segment } from '@/domain/edit';
import { findAsset } from '@/pipeline/catalogue';
import { getFilterLayers, VIGNETTE_STOPS } from '@/pipeline/color-filters';

import { CAPTURE_HEADER_HEIGHT } from './camera-layout';

/** Close to the export's blur radius on a preview that is 390 pt wide. */
const BLUR_INTENSITY = 32;
/** Fraction of a layer's opacity that is kept when it is drawn without its blend mode. */
const TINT_STRENGTH = 0.4;
/** These change contrast or chroma, and do not move the picture toward the layer's colour. */
const TONAL_BLEND_MODES: readonly string[] = ['saturation', 'color-burn', 'color-dodge'];

type FilterProps = Pick<EffectSelection, 'colorFilterId'>;
type LiveEffectsProps = FilterProps &
  Pick<Segment, 'blur' | 'vignette'> & { isLabelHidden?: boolean };

/** Blends a colour filter with the earlier children of its parent. */
export function FilterLayers({ colorFilterId }: FilterProps): ReactElement[] {
  return getFilterLayers(colorFilterId).map(({ color, opacity, blendMode }, index) => (
    <View
      key={index}
      testID="filter-layer"
      style={[styles.layer, { backgroundColor: color, opacity, mixBlendMode: blendMode }]}
    />
  ));
}

function FilterTints({ colorFilterId }: FilterProps): ReactElement[] {
  const layers = getFilterLayers(colorFilterId).filter(
    ({ blendMode }) => !TONAL_BLEND_MODES.includes(blendMode),
  );
  return layers.map(({ color, opacity }, index) => (
    <View
      key={index}
      testID="filter-tint"
      style={[styles.layer, { backgroundColor: color, opacity: opacity * TINT_STRENGTH }]}
    />
  ));
}

function Vignette(): ReactElement {
  const gradientId = useId();
  return (
    <View testID="vignette-layer" style={styles.layer}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200" preserveAspectRatio="none">
        <Defs>
          <RadialGradient
            id={gradientId}
            cx={0}
            cy={0}
            r={100 * Math.SQRT2}
            gradientUnits="userSpaceOnUse">
            {VIGNETTE_STOPS.map(({ offset, opacity }) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={DARK_PALETTE.black}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Rect x={-100} y={-100} width={200} height={200} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Android's preview is a SurfaceView, whose pixels blend modes and blur cannot read. */
function ApproximateEffects({
  colorFilterId,
  blur,
  vignette,
  isLabelHidden,
}: LiveEffectsProps): ReactElement {
  const names = [findAsset('filter', colorFilterId)?.name, blur && 'Blur'].filter(Boolean);
  return (
    <>
      {blur && <View testID="blur-tint" style={[styles.layer, styles.blurTint]} />}
      <FilterTints colorFilterId={colorFilterId} />
      {vignette && <Vignette />}
      {names.length > 0 && !isLabelHidden && (
        <View style={styles.label}>
          <AppText variant="footnote" isBold>
            {names.join(' + ')}
          </AppText>
          <AppText variant="caption">The exact look shows after Next</AppText>
        </View>
      )}
    </>
  );
}

/** Draws effects over the picture that precedes it in the same parent, in the export's order. */
export const LiveEffects = memo(function LiveEffects(props: LiveEffectsProps): ReactElement {
  if (Platform.OS === 'android') return <ApproximateEffects {...props} />;
  return (
    <>
      {props.blur && (
        <BlurView
          testID="blur-layer"
          intensity={BLUR_INTENSITY}
          style={[styles.layer, styles.blur]}
        />
      )}
      <FilterLayers colorFilterId={props.colorFilterId} />
      {props.vignette && <Vignette />}
    </>
  );
});

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  // In a browser expo-blur also raises saturation, which the export does not.
  blur: Platform.select({ web: { filter: 'saturate(0.7)' }, default: {} }),
  blurTint: { opacity: 0.3, backgroundColor: DARK_PALETTE.secondaryText },
  label: {
    position: 'absolute',
    top: CAPTURE_HEADER_HEIGHT + SPACING.sm,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: DARK_PALETTE.backdrop,
    pointerEvents: 'none',
  },
});
