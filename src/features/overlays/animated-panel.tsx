import { Image } from 'expo-image';
import { type ReactElement, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OptionTile } from '@/components/option-tile';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { listAssets } from '@/pipeline/catalogue';

import type { OverlayContent } from './plan-overlays';
import { ProjectBackdrop } from './project-backdrop';
import { useAddOverlay } from './use-add-overlay';
import { useOverlayBitmap } from './use-overlay-requests';

const ANIMATIONS = listAssets('animated');
/** Gives about the resolution of a tile's enlarged picture on a 3x screen. */
const PICTURE_SCALE = 0.35;

function AnimationPicture({ assetId }: { assetId: string }): ReactElement {
  const picture = useOverlayBitmap(
    useMemo((): OverlayContent => ({ kind: 'animated', assetId, scale: PICTURE_SCALE }), [assetId]),
    0,
  );
  return (
    <View style={styles.scrim}>
      {picture && (
        <Image
          source={{ uri: picture.uri }}
          accessibilityLabel=""
          cachePolicy="none"
          style={styles.particles}
        />
      )}
    </View>
  );
}

interface AnimatedPanelProps {
  project: Project;
  /** Also receives the overlay of an animation that is chosen again. */
  onAdded(overlayId: string): void;
}

/** One row of the animations, each drawn over the first segment. A video has each at most once. */
export function AnimatedPanel({ project, onAdded }: AnimatedPanelProps): ReactElement {
  const addOverlay = useAddOverlay(project.id, onAdded);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}>
      {ANIMATIONS.map(({ id, name }) => {
        const applied = project.edit.overlays.find(
          ({ kind, assetId }) => kind === 'animated' && assetId === id,
        );
        return (
          <OptionTile
            key={id}
            label={name}
            aria-label={applied ? `${name}, applied` : name}
            isSelected={applied !== undefined}
            testID={`animated-${id}`}
            onPress={() =>
              applied ? onAdded(applied.id) : void addOverlay({ kind: 'animated', assetId: id })
            }>
            <ProjectBackdrop project={project} style={StyleSheet.absoluteFill} />
            <AnimationPicture assetId={id} />
          </OptionTile>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.sm },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.backdrop },
  // Only the centre of the frame, so that the particles are large enough to recognise.
  particles: { position: 'absolute', left: '-60%', top: '-60%', width: '220%', height: '220%' },
});
