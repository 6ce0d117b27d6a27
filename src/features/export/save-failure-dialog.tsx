import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { OpenSettingsButton } from '@/components/open-settings-button';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useRecords } from '@/store/use-records';

import { describeSaveFailure } from './save-messages';
import type { SaveFailure } from './save-to-library';
import { ShareButton } from './share-button';
import { identifyVideo } from './video-identity';

interface SaveFailureDialogProps {
  videoPath: string;
  failure: SaveFailure;
  onRetry(): void;
  onOpenSettings(): void;
  /** The default opens the Export screen of the video's project. */
  onExportAgain?(): void;
  onDismiss(): void;
}

/** Says why a video is not in the photo library, and offers the recovery actions. */
export function SaveFailureDialog({
  videoPath,
  failure,
  onRetry,
  onOpenSettings,
  onExportAgain,
  onDismiss,
}: SaveFailureDialogProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const project = useRecords((records) => {
    const videoKey = identifyVideo(records, videoPath);
    return records.projects.find(({ outputUri }) => videoKey !== null && outputUri === videoKey);
  });

  function renderActions(): ReactElement | null {
    if (failure.status === 'fileMissing') {
      if (!project || project.edit.segments.length === 0) return null;
      const exportAgain = (): void => {
        onDismiss();
        if (onExportAgain) onExportAgain();
        else openScreen('/export', { projectId: project.id });
      };
      return <Button label="Export Again" icon={RotateCw} onPress={exportAgain} />;
    }
    return (
      <>
        {failure.status === 'permissionDenied' ? (
          <OpenSettingsButton onPress={onOpenSettings} />
        ) : (
          <Button label="Retry" icon={RotateCw} onPress={onRetry} />
        )}
        {/* iOS presents the sheet from this dialog, which must therefore outlast it. */}
        <ShareButton videoPath={videoPath} variant="button" onSettled={onDismiss} />
      </>
    );
  }

  return (
    <Dialog {...describeSaveFailure(failure)} dismissLabel="Not Now" onDismiss={onDismiss}>
      {renderActions()}
    </Dialog>
  );
}
