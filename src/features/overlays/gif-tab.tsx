import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { Touchable } from '@/components/touchable';
import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { MediaItem } from '@/domain/records';
import { useFileUri } from '@/hooks/use-file-uri';
import { listAssets } from '@/pipeline/catalogue';
import { useServices } from '@/services/services';
import { removeMediaItem } from '@/store/media-item-actions';
import { useRecords, useRecordStore } from '@/store/use-records';

import { AssetTile, GifPicture, PictureTile } from './asset-tile';
import { GIF_LIMITS_TEXT, importGif } from './import-gif';
import type { OverlayContent } from './plan-overlays';
import { TileGrid } from './tile-grid';

const BUNDLED_GIFS = listAssets('gif');

interface ImportedGifTileProps {
  item: MediaItem;
  isRemovable: boolean;
  onPress(): void;
}

function ImportedGifTile({ item, isRemovable, onPress }: ImportedGifTileProps): ReactElement {
  const { uri } = useFileUri(item.fileUri);
  const name = isRemovable ? `Remove ${item.name}` : item.name;
  return (
    <PictureTile name={name} testID="imported-gif" onPress={onPress}>
      <View style={styles.importedPicture}>
        <GifPicture uri={uri} />
        {isRemovable && (
          <View style={styles.removeBadge}>
            <X size={16} color={DARK_PALETTE.white} />
          </View>
        )}
      </View>
    </PictureTile>
  );
}

/** The imported files, newest first, and then the bundled GIFs. */
export function GifTab({ onSelect }: { onSelect(content: OverlayContent): void }): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const items = useRecords((records) => records.mediaItems).filter(({ kind }) => kind === 'gif');
  const [mode, setMode] = useState<'picking' | 'importing' | 'removing'>('picking');
  const [itemToRemove, setItemToRemove] = useState<MediaItem | null>(null);
  const isRemoving = mode === 'removing';
  if (isRemoving && items.length === 0) setMode('picking');

  function selectItem({ fileUri, name }: MediaItem): void {
    onSelect({ kind: 'gif', fileUri, fileName: name });
  }

  async function importItem(): Promise<void> {
    setMode('importing');
    const item = await importGif(services, store);
    setMode('picking');
    if (item) selectItem(item);
  }

  const header = (
    <View style={styles.header}>
      <Button
        label="Import"
        aria-label="Import a GIF or WebP file"
        icon={Plus}
        variant="secondary"
        isCompact
        isBusy={mode === 'importing'}
        testID="import-gif-button"
        onPress={() => void importItem()}
      />
      <AppText variant="caption" color="secondaryText" style={styles.limits}>
        {GIF_LIMITS_TEXT}
      </AppText>
      {items.length > 0 && (
        <Touchable
          aria-label={isRemoving ? 'Done removing files' : 'Edit imported files'}
          style={styles.editButton}
          disabled={mode === 'importing'}
          onPress={() => setMode(isRemoving ? 'picking' : 'removing')}>
          <AppText variant="detail" color="accentText" isBold>
            {isRemoving ? 'Done' : 'Edit'}
          </AppText>
        </Touchable>
      )}
    </View>
  );

  return (
    <>
      <TileGrid
        items={isRemoving ? items : [...items, ...BUNDLED_GIFS]}
        tileSize="large"
        header={header}
        renderTile={(item) =>
          'fileUri' in item ? (
            <ImportedGifTile
              item={item}
              isRemovable={isRemoving}
              onPress={() => (isRemoving ? setItemToRemove(item) : selectItem(item))}
            />
          ) : (
            <AssetTile entry={item} onPress={() => onSelect({ kind: 'gif', assetId: item.id })} />
          )
        }
      />
      {itemToRemove && (
        <ConfirmDialog
          title="Remove this GIF?"
          message={`“${itemToRemove.name}” leaves the list, but videos that already use it keep it.`}
          confirmLabel="Remove"
          onConfirm={() => void removeMediaItem(store, itemToRemove.id)}
          onDismiss={() => setItemToRemove(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  limits: { flex: 1 },
  editButton: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  importedPicture: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADII.thumbnail,
    backgroundColor: DARK_PALETTE.surface,
  },
  removeBadge: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: DARK_PALETTE.accentFill,
  },
});
