import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';

import { SheetItem } from '@/components/sheet';
import { getVideoUri, hasSegments, isFinished } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { SaveToLibraryButton } from '@/features/export/save-to-library-button';
import { ShareButton } from '@/features/export/share-button';
import { PostButton } from '@/features/posts/post-button';
import { getDraftPathname } from '@/features/projects/project-card';
import { ProjectMenu } from '@/features/projects/project-menu';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

interface RowMenuProps {
  project: Project;
  onClose(): void;
}

/** The actions of a finished video or a draft. */
export function RowMenu({ project, onClose }: RowMenuProps): ReactElement {
  const { openScreen } = useScreenNavigation();
  const videoUri = isFinished(project) ? getVideoUri(project) : null;
  const video = videoUri === null ? null : { videoUri, name: project.name, copy: null };
  const openExport = hasSegments(project) ? () => openProject('/export') : undefined;

  function openProject(pathname: string): void {
    onClose();
    openScreen(pathname, { projectId: project.id });
  }

  return (
    <ProjectMenu project={project} onClose={onClose}>
      {video && (
        <>
          <SaveToLibraryButton video={video} variant="item" onExportAgain={openExport} />
          <ShareButton video={video} variant="item" onSettled={onClose} />
          <PostButton projectId={project.id} variant="item" onPosted={onClose} />
        </>
      )}
      {(hasSegments(project) || !video) && (
        <SheetItem
          icon={Pencil}
          label="Edit"
          onPress={() => openProject(getDraftPathname(project))}
        />
      )}
      {openExport && !video && <SheetItem icon={Upload} label="Export" onPress={openExport} />}
    </ProjectMenu>
  );
}
