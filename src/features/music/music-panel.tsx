import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ConfirmDialog } from '@/components/dialog';
import type { AudioMix } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import type { MediaItem, Project } from '@/domain/records';
import { useServices } from '@/services/services';
import { dispatchCommand, previewCommand } from '@/store/edit-actions';
import { removeMediaItem } from '@/store/media-item-actions';
import { useRecords, useRecordStore } from '@/store/use-records';
import { formatMinutesSeconds } from '@/utils/format';

import { importMusic } from './import-music';
import { MixerSlider } from './mixer-slider';
import { MusicList } from './music-list';

/** The music picker and the mixer. */
export function MusicPanel({
  project,
  hasMixer = true,
}: {
  project: Project;
  hasMixer?: boolean;
}): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const items = useRecords((records) => records.mediaItems).filter(({ kind }) => kind === 'music');
  const [isImporting, setIsImporting] = useState(false);
  const [itemToRemove, setItemToRemove] = useState<MediaItem | null>(null);
  const { musicUri, musicOffsetMs, voiceVolume, musicVolume } = project.edit.audio;
  const musicDurationMs = items.find(({ fileUri }) => fileUri === musicUri)?.durationMs ?? 0;
  const maxOffsetSeconds = Math.max(
    Math.ceil(musicDurationMs / 1000) - 1,
    Math.ceil(musicOffsetMs / 1000),
  );

  function applyChanges(changes: Partial<AudioMix>): void {
    dispatchCommand(store, project.id, { type: 'updateAudio', changes });
  }

  function previewChanges(changes: Partial<AudioMix>): void {
    previewCommand(store, project.id, { type: 'updateAudio', changes });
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
      {hasMixer && (
        <>
          <MixerSlider
            label="Voice"
            accessibilityLabel="Voice volume"
            value={voiceVolume}
            maxValue={MAX_VOLUME}
            onPreview={(value) => previewChanges({ voiceVolume: value })}
            onCommit={(value) => applyChanges({ voiceVolume: value })}
          />
          <MixerSlider
            label="Music"
            accessibilityLabel="Music volume"
            value={musicVolume}
            maxValue={MAX_VOLUME}
            disabled={musicUri === null}
            onPreview={(value) => previewChanges({ musicVolume: value })}
            onCommit={(value) => applyChanges({ musicVolume: value })}
          />
        </>
      )}
      <MixerSlider
        label="Start"
        accessibilityLabel="Music start"
        value={Math.round(musicOffsetMs / 1000)}
        maxValue={Math.max(1, maxOffsetSeconds)}
        formatValue={(seconds) => formatMinutesSeconds(seconds * 1000)}
        disabled={musicUri === null || maxOffsetSeconds < 1}
        onPreview={(seconds) => previewChanges({ musicOffsetMs: seconds * 1000 })}
        onCommit={(seconds) => applyChanges({ musicOffsetMs: seconds * 1000 })}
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
