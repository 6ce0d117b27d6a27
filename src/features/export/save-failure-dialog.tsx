import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { OpenSettingsButton } from '@/components/open-settings-button';
import { StorageButton } from '@/features/storage/storage-button';

import type { OutgoingVideo } from './outgoing-video';
import { describeSaveFailure } from './save-messages';
import type { SaveFailure } from './save-to-library';
import { ShareButton } from './share-button';

interface SaveFailureDialogProps {
  video: OutgoingVideo;
  failure: SaveFailure;
  onRetry(): void;
  onOpenSettings(): void;
  /** Undefined if the video's edit is gone. */
  onExportAgain?(): void;
  onDismiss(): void;
}

/** Says why a video is not in the photo library, and offers the recovery actions. */
export function SaveFailureDialog({
  video,
  failure,
  onRetry,
  onOpenSettings,
  onExportAgain,
  onDismiss,
}: SaveFailureDialogProps): ReactElement {
  function renderActions(): ReactElement | null {
    if (failure.status === 'fileMissing') {
      if (!onExportAgain) return null;
      const exportAgain = (): void => {
        onDismiss();
        onExportAgain();
      };
      return <Button label="Export Again" icon={RotateCw} onPress={exportAgain} />;
    }
    const needsSpace = failure.status === 'insufficientSpace';
    return (
      <>
        {needsSpace && <StorageButton onPress={onDismiss} />}
        {failure.status === 'permissionDenied' ? (
          <OpenSettingsButton onPress={onOpenSettings} />
        ) : (
          <Button
            label="Retry"
            icon={RotateCw}
            variant={needsSpace ? 'secondary' : 'primary'}
            onPress={onRetry}
          />
        )}
        {/* iOS presents the sheet from this dialog, which must therefore outlast it. */}
        <ShareButton video={video} variant="secondary" onSettled={onDismiss} />
      </>
    );
  }

  return (
    <Dialog {...describeSaveFailure(failure)} dismissLabel="Not Now" onDismiss={onDismiss}>
      {renderActions()}
    </Dialog>
  );
}
