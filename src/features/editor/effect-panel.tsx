import { Image } from 'expo-image';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { OPTION_TILE_WIDTH, OptionTile } from '@/components/option-tile';
import { SPACING } from '@/constants/theme';
import type { EffectSelection } from '@/domain/edit';
import type { Project } from '@/domain/records';
import { type AssetType, listAssets } from '@/pipeline/catalogue';
import { createErrorLogger } from '@/render/log-engine-error';
import { useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import type { EffectToolId } from './editor-store';
import { TOOL_NAMES } from './tools';

interface EffectTool {
  assetType: AssetType;
  field: keyof EffectSelection;
  /** The value of `field` that means no effect. */
  noneId: string | null;
}

const EFFECT_TOOLS: Record<EffectToolId, EffectTool> = {
  filters: { assetType: 'filter', field: 'colorFilterId', noneId: null },
  frames: { assetType: 'frame', field: 'frameId', noneId: null },
  styles: { assetType: 'style', field: 'styleId', noneId: null },
  split: { assetType: 'split', field: 'splitId', noneId: 'none' },
  motion: { assetType: 'motion', field: 'motionId', noneId: null },
};

interface EffectPanelProps {
  toolId: EffectToolId;
  project: Project;
  isPreviewLoaded: boolean;
  /** The user chose an option other than None. */
  onApplied?(): void;
}

/** One choice from a catalogue type. Each option shows its result on the previewed frame. */
export function EffectPanel({
  toolId,
  project,
  isPreviewLoaded,
  onApplied,
}: EffectPanelProps): ReactElement {
  const { engineClient, haptics } = useServices();
  const store = useRecordStore();
  const scrollViewRef = useRef<ScrollView>(null);
  const { assetType, field, noneId } = EFFECT_TOOLS[toolId];
  const options = useMemo(
    () => [{ id: noneId, name: 'None' }, ...listAssets(assetType)],
    [assetType, noneId],
  );
  const selectedIndex = options.findIndex(({ id }) => id === project.edit.effects[field]);

  const [thumbnailUris, setThumbnailUris] = useState<Record<number, string | undefined>>({});
  // All requests are sent concurrently, so that they use the same source frame during playback.
  const requestThumbnails = useEffectEvent(() =>
    Promise.all(
      options.map(async ({ id }, index) => {
        const effects = { ...project.edit.effects, [field]: id };
        const { base64 } = await engineClient.sendRequest('renderEffectThumbnail', { effects });
        setThumbnailUris((uris) => ({ ...uris, [index]: `data:image/jpeg;base64,${base64}` }));
      }),
    ),
  );
  useEffect(() => {
    if (isPreviewLoaded) requestThumbnails().catch(createErrorLogger('Drawing effect thumbnails'));
  }, [isPreviewLoaded]);

  function selectOption(id: string | null): void {
    if (id !== project.edit.effects[field]) {
      haptics.playPattern('selection');
      dispatchCommand(store, project.id, { type: 'updateEffects', changes: { [field]: id } });
    }
    if (id !== noneId) onApplied?.();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={TOOL_NAMES[toolId]}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.options}
      onContentSizeChange={() => {
        const x = Math.max(0, selectedIndex - 2.5) * OPTION_TILE_WIDTH;
        scrollViewRef.current?.scrollTo({ x, animated: false });
      }}>
      {options.map(({ id, name }, index) => (
        <OptionTile
          key={name}
          role="radio"
          aria-checked={index === selectedIndex}
          label={name}
          isSelected={index === selectedIndex}
          testID={`${assetType}-${id ?? 'none'}`}
          onPress={() => selectOption(id)}>
          {thumbnailUris[index] !== undefined && (
            <Image
              source={{ uri: thumbnailUris[index] }}
              accessibilityLabel=""
              cachePolicy="none"
              style={StyleSheet.absoluteFill}
            />
          )}
        </OptionTile>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  options: { paddingHorizontal: SPACING.sm },
});
