import { loadAsync } from 'expo-font';
import { type ReactElement, useState } from 'react';
import { FlatList, Keyboard, StyleSheet, Text, View } from 'react-native';

import { DARK_PALETTE, MIN_TARGET_SIZE, SPACING, TEXT_STYLES } from '@/constants/theme';
import { type CatalogueEntry, listAssets } from '@/pipeline/catalogue';
import { resolveAssetUri } from '@/render/bundled-art';

import { OptionChip } from './option-chip';
import { type AssetLoader, useBundledAsset } from './use-bundled-asset';

const FONTS = listAssets('font');
const COLUMN_COUNT = 3;
const ROW_HEIGHT = MIN_TARGET_SIZE + SPACING.sm;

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

interface FontGridProps {
  selectedId: string;
  onSelect(fontId: string): void;
}

/**
 * Shows each font in its own face, loaded as it comes near. Scrolling hides the keyboard, whose
 * space the grid then shares with the preview.
 */
export function FontGrid({ selectedId, onSelect }: FontGridProps): ReactElement {
  const [initialRowIndex] = useState(() =>
    Math.floor(
      Math.max(
        0,
        FONTS.findIndex(({ id }) => id === selectedId),
      ) / COLUMN_COUNT,
    ),
  );
  return (
    <FlatList
      role="radiogroup"
      aria-label="Font"
      testID="font-list"
      data={FONTS}
      numColumns={COLUMN_COUNT}
      initialNumToRender={4}
      initialScrollIndex={initialRowIndex}
      windowSize={3}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.content}
      keyExtractor={({ id }) => id}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <OptionChip
            label={item.name}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}>
            <FontName {...item} />
          </OptionChip>
        </View>
      )}
      onScrollBeginDrag={() => Keyboard.dismiss()}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.md - SPACING.xs },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: SPACING.xs },
  name: {
    ...TEXT_STYLES.footnote,
    paddingHorizontal: SPACING.xxs,
    alignSelf: 'stretch',
    textAlign: 'center',
    color: DARK_PALETTE.text,
  },
});
