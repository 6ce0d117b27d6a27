import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Loader from 'lucide-react-native/icons/loader';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { IconButton } from '@/components/icon-button';

import { SaveFailureDialog } from './save-failure-dialog';
import { type LibrarySaveStatus, useLibrarySave } from './use-library-save';

const APPEARANCES: Record<LibrarySaveStatus, { label: string; caption: string; icon: LucideIcon }> =
  {
    unsaved: { label: 'Save to Library', caption: 'Save', icon: Download },
    saving: { label: 'Saving', caption: 'Saving', icon: Loader },
    saved: { label: 'Saved', caption: 'Saved', icon: Check },
  };

interface SaveToLibraryButtonProps {
  /** A project's `outputUri` or a post's `videoUri`. */
  videoPath: string;
  /** `rail` is a round button with a caption, for use over video. */
  variant: 'button' | 'rail';
  /** Replaces a missing file. The default opens the Export screen of the video's project. */
  onExportAgain?(): void;
}

export function SaveToLibraryButton({
  videoPath,
  variant,
  onExportAgain,
}: SaveToLibraryButtonProps): ReactElement {
  const { status, failure, saveVideo, hideFailure, cancelSave } = useLibrarySave(videoPath);
  const [isConfirming, setIsConfirming] = useState(false);

  const { label, caption, icon } = APPEARANCES[status];
  const buttonProps = {
    label,
    icon,
    accessibilityHint: status === 'saved' ? 'Saves another copy to your library' : undefined,
    testID: 'save-to-library-button',
    onPress: () => (status === 'saved' ? setIsConfirming(true) : void saveVideo()),
  };
  return (
    <>
      {variant === 'rail' ? (
        <IconButton
          {...buttonProps}
          variant="video"
          caption={caption}
          aria-busy={status === 'saving'}
        />
      ) : (
        <Button
          {...buttonProps}
          variant={status === 'saved' ? 'secondary' : 'primary'}
          isBusy={status === 'saving'}
        />
      )}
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
          videoPath={videoPath}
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
