import { useLocalSearchParams } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';

import { HomeRedirect } from '@/components/home-redirect';
import { MessageState } from '@/components/message-state';
import { findCoverUri } from '@/domain/covers';
import { findProjectPost, getVideoUri, hasSegments, isFinished } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { obtainEditableProjectId } from '@/store/project-actions';
import { useProject, useRecords, useRecordStore } from '@/store/use-records';

import { ExportFailure } from './export-failure';
import { ExportScaffold } from './export-layout';
import { ExportProgress } from './export-progress';
import { exportProject } from './export-project';
import { ExportResult } from './export-result';
import { useExportJob } from './use-export-job';

function ExportContent({ project }: { project: Project }): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const { closeScreen, continueToScreen } = useScreenNavigation();
  const isPosted = useRecords((records) => findProjectPost(records, project) !== undefined);
  const { job, retryExport } = useExportJob(
    (onProgress, signal) => exportProject(services, store, project.id, onProgress, signal),
    getVideoUri(project),
  );

  function openEditor(): void {
    const projectId = obtainEditableProjectId(store, project, services.createId);
    continueToScreen('/editor', { projectId });
  }

  function openHome(): void {
    const unpostedTab = isFinished(project) ? 'finished' : 'drafts';
    continueToScreen('/', { tab: isPosted ? 'videos' : unpostedTab });
  }

  // The result is a `Screen` of its own, and so starts with a tap guard.
  if (job.status === 'finished') {
    return (
      <ExportResult
        key={job.outputUri}
        project={project}
        videoUri={job.outputUri}
        isPosted={isPosted}
        onEdit={openEditor}
        onDone={openHome}
        onExportAgain={retryExport}
      />
    );
  }
  return (
    <ExportScaffold key={job.status} name={project.name} onOpenHome={openHome}>
      {job.status === 'running' && (
        // The key gives each attempt a new engine.
        <ExportProgress
          key={job.attemptId}
          coverPath={findCoverUri(project)}
          fraction={job.fraction}
          remainingMs={job.remainingMs}
          onCancel={closeScreen}
        />
      )}
      {job.status === 'suspended' && (
        <MessageState
          icon={Pause}
          title="Export paused"
          message="It starts again when you come back to Takelet."
        />
      )}
      {job.status === 'failed' && (
        <ExportFailure
          project={project}
          error={job.error}
          onRetry={retryExport}
          onEdit={openEditor}
        />
      )}
    </ExportScaffold>
  );
}

export function ExportScreen(): ReactElement {
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const project = useProject(projectId);
  if (!project || !(hasSegments(project) || isFinished(project))) return <HomeRedirect />;
  return <ExportContent key={projectId} project={project} />;
}
