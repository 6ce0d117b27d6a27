import { useLocalSearchParams } from 'expo-router';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Button } from '@/components/button';
import { HomeRedirect } from '@/components/home-redirect';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import type { Project } from '@/domain/records';
import { findFirstThumbnailUri } from '@/domain/thumbnails';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { describeRenderError, isPermanentFileError } from '@/render/error-messages';
import { useServices } from '@/services/services';
import { obtainEditableProjectId } from '@/store/project-actions';
import { useProject, useRecordStore } from '@/store/use-records';

import { ExportProgress } from './export-progress';
import { ExportResult } from './export-result';
import { useExportJob } from './use-export-job';

function ExportContent({ project }: { project: Project }): ReactElement {
  const { job, retryExport } = useExportJob(project);
  const { closeScreen, continueToScreen } = useScreenNavigation();
  const { createId } = useServices();
  const store = useRecordStore();
  const openEditor = (): void =>
    continueToScreen('/editor', { projectId: obtainEditableProjectId(store, project, createId) });

  switch (job.status) {
    case 'running':
      return (
        // The key gives each attempt a new engine.
        <ExportProgress
          key={job.attemptId}
          coverPath={findFirstThumbnailUri(project)}
          fraction={job.fraction}
          remainingMs={job.remainingMs}
          onCancel={closeScreen}
        />
      );
    case 'suspended':
      return (
        <MessageState
          icon={Pause}
          title="Export paused"
          message="It starts again when you come back to Takelet."
        />
      );
    case 'finished':
      return (
        <ExportResult
          project={project}
          videoPath={job.outputUri}
          onEdit={openEditor}
          onDone={() => continueToScreen('/')}
          onExportAgain={retryExport}
        />
      );
    case 'failed': {
      const isBlocked = job.error.code === 'insufficientSpace';
      const needsEdit = isPermanentFileError(job.error);
      return (
        <MessageState
          icon={isBlocked ? HardDrive : TriangleAlert}
          title={isBlocked ? 'Not enough space' : 'Could not export'}
          message={describeRenderError(job.error, project.edit)}>
          <Button
            label="Retry"
            icon={RotateCw}
            variant={needsEdit ? 'secondary' : 'primary'}
            testID="retry-button"
            onPress={retryExport}
          />
          <Button
            label="Edit Video"
            icon={Pencil}
            variant={needsEdit ? 'primary' : 'secondary'}
            onPress={openEditor}
          />
        </MessageState>
      );
    }
  }
}

export function ExportScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  const { closeScreen } = useScreenNavigation();
  if (!project || project.edit.segments.length === 0) return <HomeRedirect />;
  return (
    <Screen>
      <ScreenHeader title="Export" onBack={closeScreen} />
      <ExportContent key={projectId} project={project} />
    </Screen>
  );
}
