import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/button';
import { HomeRedirect } from '@/components/home-redirect';
import { Screen } from '@/components/screen';
import { findProject, hasSegments } from '@/domain/project-selectors';
import type { Post, Project } from '@/domain/records';
import { MissingVideoState } from '@/features/export/export-failure';
import { getSourcePath } from '@/features/export/outgoing-video';
import { SizeSheet } from '@/features/export/size-sheet';
import { useSizeChoice } from '@/features/export/use-size-choice';
import { DeleteDialog } from '@/features/projects/delete-dialog';
import { RenameDialog } from '@/features/projects/rename-dialog';
import { useFileUri } from '@/hooks/use-file-uri';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useRecords } from '@/store/use-records';

import { PostHeader } from './post-header';
import { PostPlayer } from './post-player';
import { PostRail } from './post-rail';

function PostViewer({ post, project }: { post: Post; project: Project }): ReactElement {
  const { openScreen, closeScreen } = useScreenNavigation();
  const { isMissing } = useFileUri(post.videoUri);
  const sizeChoice = useSizeChoice(post.videoUri, project.name);
  const [modal, setModal] = useState<'size' | 'rename' | 'delete' | null>(null);
  const closeModal = (): void => setModal(null);
  const exportAgain = hasSegments(project)
    ? () => openScreen('/export', { projectId: project.id })
    : undefined;

  return (
    <Screen
      isAlwaysDark
      sheet={modal === 'size' && <SizeSheet choice={sizeChoice} onClose={closeModal} />}>
      <PostHeader
        post={post}
        name={project.name}
        onBack={closeScreen}
        onRename={() => setModal('rename')}
        onDelete={() => setModal('delete')}
      />
      {isMissing ? (
        <MissingVideoState>
          {exportAgain && <Button label="Export Again" onPress={exportAgain} />}
        </MissingVideoState>
      ) : (
        <PostPlayer path={getSourcePath(sizeChoice.video)} isSuspended={modal !== null}>
          <PostRail
            post={post}
            project={project}
            sizeChoice={sizeChoice}
            onOpenSizeSheet={() => setModal('size')}
            onExportAgain={exportAgain}
          />
        </PostPlayer>
      )}
      {modal === 'rename' && <RenameDialog project={project} onClose={closeModal} />}
      {modal === 'delete' && (
        <DeleteDialog project={project} onConfirm={closeScreen} onDismiss={closeModal} />
      )}
    </Screen>
  );
}

export function PostViewerScreen(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const post = useRecords(({ posts }) => posts.find(({ id }) => id === postId));
  const project = useRecords((records) => post && findProject(records, post.projectId));
  return post && project ? <PostViewer post={post} project={project} /> : <HomeRedirect />;
}
