import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/dialog';
import { findProjectPost, hasSegments, isFinished } from '@/domain/project-selectors';
import type { Post, Project } from '@/domain/records';
import { deletePost } from '@/features/posts/post-actions';
import { deleteCachedVideos } from '@/features/storage/storage-actions';
import { useServices } from '@/services/services';
import { deleteProject } from '@/store/project-actions';
import { useRecords, useRecordStore } from '@/store/use-records';

function describeDeletion(project: Project, post: Post | undefined): string {
  if (post) {
    return hasSegments(project)
      ? 'It is removed from your profile, and its clips go back to Drafts.'
      : 'It is removed from your profile for good.';
  }
  return hasSegments(project)
    ? 'It is deleted for good, with its clips and edits.'
    : 'It is deleted for good.';
}

function getQuestion(project: Project, post: Post | undefined): { title: string; message: string } {
  if (!post && !isFinished(project)) {
    return { title: 'Delete this draft?', message: 'Its clips and edits are deleted for good.' };
  }
  const isInLibrary = Boolean(
    post?.savedToLibraryAt ?? project.savedToLibraryAt ?? project.savedCopySize,
  );
  const libraryNote = isInLibrary ? ' The copy in your photo library stays.' : '';
  return { title: 'Delete this video?', message: describeDeletion(project, post) + libraryNote };
}

interface DeleteDialogProps {
  project: Project;
  /** Called before the deletion, while the records still exist. */
  onConfirm?(): void;
  /** Called when the files are gone. */
  onDeleted?(): void;
  onDismiss(): void;
}

/** Asks, and then deletes the project's post if it has one, and otherwise the project. */
export function DeleteDialog({
  project,
  onConfirm,
  onDeleted,
  onDismiss,
}: DeleteDialogProps): ReactElement {
  const services = useServices();
  const store = useRecordStore();
  const post = useRecords((records) => findProjectPost(records, project));

  async function deleteVideo(): Promise<void> {
    onConfirm?.();
    await (post ? deletePost(store, post) : deleteProject(store, project.id));
    // The cache can hold the video's encoded parts and copies.
    await deleteCachedVideos(services);
    onDeleted?.();
  }

  return (
    <ConfirmDialog
      {...getQuestion(project, post)}
      confirmLabel="Delete"
      onConfirm={() => void deleteVideo()}
      onDismiss={onDismiss}
    />
  );
}
