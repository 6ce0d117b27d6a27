import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Loader from 'lucide-react-native/icons/loader';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/dialog';

import type { OutgoingVideo } from './outgoing-video';
import { SaveFailureDialog } from './save-failure-dialog';
import { type LibrarySaveStatus, useLibrarySave } from './use-library-save';
import { VideoActionButton, type VideoActionLayout } from './video-action-button';

const APPEARANCES: Record<LibrarySaveStatus, { label: string; caption: string; icon: LucideIcon }> =
  {
    unsaved: { label: 'Save to Library', caption: 'Save', icon: Download },
    saving: { label: 'Saving', caption: 'Saving', icon: Loader },
    saved: { label: 'Saved', caption: 'Saved', icon: Check },
  };

interface SaveToLibraryButtonProps extends VideoActionLayout {
  video: OutgoingVideo;
  /** Replaces a missing file. Undefined if the video's edit is gone. */
  onExportAgain?(): void;
}

export function SaveToLibraryButton({
  video,
  onExportAgain,
  ...layout
}: SaveToLibraryButtonProps): ReactElement {
  const { status, failure, saveVideo, hideFailure, cancelSave } = useLibrarySave(video);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <VideoActionButton
        {...layout}
        {...APPEARANCES[status]}
        isBusy={status === 'saving'}
        accessibilityHint={status === 'saved' ? 'Saves another copy to your library' : undefined}
        testID="save-to-library-button"
        onPress={() => (status === 'saved' ? setIsConfirming(true) : void saveVideo())}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Save another copy?"
          message="You already saved this video to your photo library."
          confirmLabel="Save Copy"
          onConfirm={() => void saveVideo()}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      {failure && (
        <SaveFailureDialog
          video={video}
          failure={failure}
          onRetry={() => void saveVideo()}
          onOpenSettings={hideFailure}
          onExportAgain={onExportAgain}
          onDismiss={cancelSave}
        />
      )}
    </>
  );
}
