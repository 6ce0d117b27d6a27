import { loadAsync } from 'expo-font';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, Text } from 'react-native';

import { DARK_PALETTE, SPACING, TEXT_STYLES } from '@/constants/theme';
import { type CatalogueEntry, listAssets } from '@/pipeline/catalogue';
import { resolveAssetUri } from '@/render/bundled-art';

import { OptionChip } from './option-chip';
import { type AssetLoader, useBundledAsset } from './use-bundled-asset';

const FONTS = listAssets('font');
const CHIP_WIDTH = 104;
const ITEM_LENGTH = CHIP_WIDTH + SPACING.sm;

/** Resolves with the `fontFamily`. */
const loadFont: AssetLoader = async (bundledAssets, type, id) => {
  const fontFamily = `bundled-${id}`;
  await loadAsync(fontFamily, await resolveAssetUri(bundledAssets, type, id));
  return fontFamily;
};

function FontName({ id, name }: CatalogueEntry): ReactElement {
  const fontFamily = useBundledAsset(loadFont, 'font', id) ?? undefined;
  return (
    <Text numberOfLines={2} allowFontScaling={false} style={[styles.name, { fontFamily }]}>
      {name}
    </Text>
  );
}

interface FontListProps {
  selectedId: string;
  onSelect(fontId: string): void;
}

/** Shows each font in its own face. The list is virtualized, so a font loads as it comes near. */
export function FontList({ selectedId, onSelect }: FontListProps): ReactElement {
  const [initialIndex] = useState(() =>
    Math.max(0, FONTS.findIndex(({ id }) => id === selectedId) - 2),
  );
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label="Font"
      testID="font-list"
      data={FONTS}
      initialNumToRender={5}
      initialScrollIndex={initialIndex}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: ITEM_LENGTH, offset: index * ITEM_LENGTH })}
      renderItem={({ item }) => (
        <OptionChip
          label={item.name}
          isSelected={item.id === selectedId}
          style={styles.chip}
          onPress={() => onSelect(item.id)}>
          <FontName {...item} />
        </OptionChip>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  chip: { width: CHIP_WIDTH, marginRight: SPACING.sm },
  name: {
    ...TEXT_STYLES.detail,
    alignSelf: 'stretch',
    textAlign: 'center',
    color: DARK_PALETTE.text,
  },
});
