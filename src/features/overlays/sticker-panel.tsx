import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/domain/records';
import { listAssets } from '@/pipeline/catalogue';

import { AssetTile } from './asset-tile';
import { GifTab } from './gif-tab';
import { TabBar } from './tab-bar';
import { TileGrid } from './tile-grid';
import { useAddOverlay } from './use-add-overlay';

const TAB_NAMES = ['Stickers', 'Emoji', 'GIF'] as const;
const STICKERS = listAssets('sticker');
const EMOJI = listAssets('emoji');
const EMOJI_CATEGORIES = [...new Set(EMOJI.flatMap(({ category }) => category ?? []))];

interface StickerPanelProps {
  project: Project;
  onAdded(overlayId: string): void;
}

/** The sticker, emoji and GIF picker. It fills its parent. */
export function StickerPanel({ project, onAdded }: StickerPanelProps): ReactElement {
  const addOverlay = useAddOverlay(project.id, onAdded);
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('Stickers');
  const [emojiCategory, setEmojiCategory] = useState(EMOJI_CATEGORIES[0]);
  return (
    <View style={styles.panel}>
      <TabBar label="Sticker type" names={TAB_NAMES} selectedName={tabName} onSelect={setTabName} />
      {tabName === 'Stickers' && (
        <TileGrid
          items={STICKERS}
          tileSize="large"
          renderTile={(entry) => (
            <AssetTile
              entry={entry}
              onPress={() => void addOverlay({ kind: 'sticker', assetId: entry.id })}
            />
          )}
        />
      )}
      {tabName === 'Emoji' && (
        <>
          <TabBar
            label="Emoji category"
            names={EMOJI_CATEGORIES}
            selectedName={emojiCategory}
            isSecondary
            onSelect={setEmojiCategory}
          />
          <TileGrid
            key={emojiCategory}
            items={EMOJI.filter(({ category }) => category === emojiCategory)}
            tileSize="small"
            renderTile={(entry) => (
              <AssetTile
                entry={entry}
                onPress={() => void addOverlay({ kind: 'emoji', assetId: entry.id })}
              />
            )}
          />
        </>
      )}
      {tabName === 'GIF' && <GifTab onSelect={addOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
