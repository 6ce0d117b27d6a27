import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { ConfirmDialog } from '@/components/dialog';
import type { AudioMix } from '@/domain/edit';
import { MAX_VOLUME } from '@/domain/limits';
import type { MediaItem, Project } from '@/domain/records';
import { useCommandPreview } from '@/features/preview/use-command-preview';
import { useServices } from '@/services/services';
import { dispatchCommand } from '@/store/edit-actions';
import { removeMediaItem } from '@/store/media-item-actions';
import { useHistory, useRecords, useRecordStore } from '@/store/use-records';

import { importMusic } from './import-music';
import { MixerSlider } from './mixer-slider';
import { MusicList } from './music-list';
import { MusicStart } from './music-start';

interface MusicPanelProps {
  project: Project;
  /** False omits the two volumes. */
  hasMixer?: boolean;
}

/** The music picker and the mixer. */
export function MusicPanel({ project, hasMixer = true }: MusicPanelProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const previewCommand = useCommandPreview(project.id);
  const history = useHistory(project.id);
  const items = useRecords((records) => records.mediaItems).filter(({ kind }) => kind === 'music');
  const [isImporting, setIsImporting] = useState(false);
  const [itemToRemove, setItemToRemove] = useState<MediaItem | null>(null);
  const { musicUri, musicOffsetMs, voiceVolume, musicVolume } = project.edit.audio;

  function applyChanges(changes: Partial<AudioMix>): void {
    dispatchCommand(store, project.id, { type: 'updateAudio', changes });
  }

  function previewChanges(changes: Partial<AudioMix>): void {
    previewCommand({ type: 'updateAudio', changes });
  }

  /** A song starts where it did when this video last had it. */
  function selectMusic(path: string | null): void {
    if (path === musicUri) return;
    const previous = history?.entries
      .slice(0, history.index)
      .findLast(({ edit }) => edit.audio.musicUri === path);
    applyChanges({ musicUri: path, musicOffsetMs: previous?.edit.audio.musicOffsetMs ?? 0 });
  }

  async function addMusic(): Promise<void> {
    setIsImporting(true);
    const item = await importMusic(services, store);
    setIsImporting(false);
    if (item) selectMusic(item.fileUri);
  }

  function removeMusic({ id, fileUri }: MediaItem): void {
    if (fileUri === musicUri) selectMusic(null);
    void removeMediaItem(store, id);
  }

  return (
    <ScrollView alwaysBounceVertical={false}>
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
      <MusicStart
        musicUri={musicUri}
        offsetMs={musicOffsetMs}
        onPreview={(offsetMs) => previewChanges({ musicOffsetMs: offsetMs })}
        onCommit={(offsetMs) => applyChanges({ musicOffsetMs: offsetMs })}
      />
      {itemToRemove && (
        <ConfirmDialog
          title="Remove this music?"
          message={
            itemToRemove.fileUri === musicUri
              ? `“${itemToRemove.name}” leaves the list and this video. Other videos that use it keep it.`
              : `“${itemToRemove.name}” leaves the list, but videos that already use it keep it.`
          }
          confirmLabel="Remove"
          onConfirm={() => removeMusic(itemToRemove)}
          onDismiss={() => setItemToRemove(null)}
        />
      )}
    </ScrollView>
  );
}
