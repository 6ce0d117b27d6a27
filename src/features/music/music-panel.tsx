import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/dialog';
import { MAX_VOLUME } from '@/domain/limits';
import type { Composition, MediaItem, Project } from '@/domain/records';
import { useServices } from '@/services/services';
import { removeMediaItem } from '@/store/media-item-actions';
import { editProject } from '@/store/project-actions';
import { useRecords, useRecordStore } from '@/store/use-records';
import { formatMinutesSeconds } from '@/utils/format';

import { importMusic } from './import-music';
import { MixerSlider } from './mixer-slider';
import { MusicList } from './music-list';

/** The music picker and the mixer. */
export function MusicPanel({ composition }: { composition: Composition }): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const items = useRecords((records) => records.mediaItems).filter(({ kind }) => kind === 'music');
  const [isImporting, setIsImporting] = useState(false);
  const [itemToRemove, setItemToRemove] = useState<MediaItem | null>(null);
  const { musicUri, musicOffsetMs, voiceVolume, musicVolume } = composition;
  const musicDurationMs = items.find(({ fileUri }) => fileUri === musicUri)?.durationMs ?? 0;
  const maxOffsetSeconds = Math.max(
    Math.ceil(musicDurationMs / 1000) - 1,
    Math.ceil(musicOffsetMs / 1000),
  );

  function applyChanges(changes: Partial<Project>): void {
    void editProject(store, composition.id, () => changes);
  }

  function selectMusic(path: string | null): void {
    if (path !== musicUri) applyChanges({ musicUri: path, musicOffsetMs: 0 });
  }

  async function addMusic(): Promise<void> {
    setIsImporting(true);
    const item = await importMusic(services, store);
    setIsImporting(false);
    if (item) selectMusic(item.fileUri);
  }

  return (
    <View>
      <MusicList
        items={items}
        selectedPath={musicUri}
        isImporting={isImporting}
        onSelect={selectMusic}
        onImport={() => void addMusic()}
        onRemove={setItemToRemove}
      />
      <MixerSlider
        label="Voice"
        accessibilityLabel="Voice volume"
        value={voiceVolume}
        maxValue={MAX_VOLUME}
        onChange={(value) => applyChanges({ voiceVolume: value })}
      />
      <MixerSlider
        label="Music"
        accessibilityLabel="Music volume"
        value={musicVolume}
        maxValue={MAX_VOLUME}
        disabled={musicUri === null}
        onChange={(value) => applyChanges({ musicVolume: value })}
      />
      <MixerSlider
        label="Start"
        accessibilityLabel="Music start"
        value={Math.round(musicOffsetMs / 1000)}
        maxValue={Math.max(1, maxOffsetSeconds)}
        formatValue={(seconds) => formatMinutesSeconds(seconds * 1000)}
        disabled={musicUri === null || maxOffsetSeconds < 1}
        onChange={(seconds) => applyChanges({ musicOffsetMs: seconds * 1000 })}
      />
      {itemToRemove && (
        <ConfirmDialog
          title="Remove this music?"
          message={`“${itemToRemove.name}” leaves the list, but videos that already use it keep it.`}
          confirmLabel="Remove"
          onConfirm={() => void removeMediaItem(store, itemToRemove.id)}
          onDismiss={() => setItemToRemove(null)}
        />
      )}
    </View>
  );
}
