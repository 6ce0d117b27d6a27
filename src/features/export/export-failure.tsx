import HardDrive from 'lucide-react-native/icons/hard-drive';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { hasSegments } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { StorageButton } from '@/features/storage/storage-button';
import type { RenderError } from '@/pipeline/render-error';
import { describeRenderError, isPermanentFileError } from '@/render/error-messages';

/** `children` are the buttons for the next step. */
export function MissingVideoState({ children }: { children?: ReactNode }): ReactElement {
  return (
    <MessageState
      icon={VideoOff}
      title="This video is missing"
      message="Its file is no longer on this device.">
      {children}
    </MessageState>
  );
}

interface ExportFailureProps {
  project: Project;
  error: RenderError;
  onRetry(): void;
  onEdit(): void;
}

export function ExportFailure({
  project,
  error,
  onRetry,
  onEdit,
}: ExportFailureProps): ReactElement {
  if (!hasSegments(project)) return <MissingVideoState />;
  const needsSpace = error.code === 'insufficientSpace';
  const needsEdit = isPermanentFileError(error);
  return (
    <MessageState
      icon={needsSpace ? HardDrive : TriangleAlert}
      title={needsSpace ? 'Not enough space' : 'Could not export'}
      message={describeRenderError(error, project.edit)}>
      {(needsSpace || error.code === 'writeFailed') && (
        <StorageButton variant={needsSpace ? 'primary' : 'secondary'} />
      )}
      <Button
        label="Retry"
        icon={RotateCw}
        variant={needsSpace || needsEdit ? 'secondary' : 'primary'}
        testID="retry-button"
        onPress={onRetry}
      />
      <Button
        label="Edit Video"
        icon={Pencil}
        variant={needsEdit ? 'primary' : 'secondary'}
        onPress={onEdit}
      />
    </MessageState>
  );
}
