import { useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Trash from 'lucide-react-native/icons/trash';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { HomeRedirect } from '@/components/home-redirect';
import { IconButton } from '@/components/icon-button';
import { MessageState } from '@/components/message-state';
import { Screen } from '@/components/screen';
import { SPACING } from '@/constants/theme';
import { selectDrafts } from '@/domain/project-selectors';
import type { Post, Records } from '@/domain/records';
import { useFileUri } from '@/hooks/use-file-uri';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useProject, useRecords, useRecordStore } from '@/store/use-records';

import { deletePost } from './post-actions';
import { PostPlayer } from './post-player';
import { PostRail } from './post-rail';

function describeDeletion({ projects, posts }: Records, post: Post): string {
  const drafts = selectDrafts({ projects, posts: posts.filter(({ id }) => id !== post.id) });
  const deletionMessage = drafts.some(({ id }) => id === post.projectId)
    ? 'It is removed from your profile, and its clips go back to Drafts.'
    : 'It is removed from your profile for good.';
  return post.savedToLibraryAt === null
    ? deletionMessage
    : `${deletionMessage} The copy in your photo library stays.`;
}

function PostViewer({ post }: { post: Post }): ReactElement {
  const store = useRecordStore();
  const { openScreen, closeScreen } = useScreenNavigation();
  const { isMissing } = useFileUri(post.videoUri);
  const { projectId } = post;
  const project = useProject(projectId);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen isAlwaysDark>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        variant="video"
        testID="back-button"
        style={styles.backButton}
        onPress={closeScreen}
      />
      {isMissing ? (
        <MessageState
          icon={VideoOff}
          title="This video is missing"
          message="Its file is no longer on this device.">
          {project && (
            <Button label="Export Again" onPress={() => openScreen('/export', { projectId })} />
          )}
          <Button
            label="Delete"
            icon={Trash}
            variant={project ? 'secondary' : 'primary'}
            testID="delete-button"
            onPress={() => setIsConfirming(true)}
          />
        </MessageState>
      ) : (
        <PostPlayer post={post} isSuspended={isConfirming}>
          <PostRail post={post} project={project} onDelete={() => setIsConfirming(true)} />
        </PostPlayer>
      )}
      {isConfirming && (
        <ConfirmDialog
          title="Delete this video?"
          message={describeDeletion(store.getState(), post)}
          confirmLabel="Delete"
          onDismiss={() => setIsConfirming(false)}
          onConfirm={() => {
            closeScreen();
            void deletePost(store, post);
          }}
        />
      )}
    </Screen>
  );
}

export function PostViewerScreen(): ReactElement {
  const { postId } = useLocalSearchParams<{ postId: string }>();
  const post = useRecords(({ posts }) => posts.find(({ id }) => id === postId));
  return post ? <PostViewer post={post} /> : <HomeRedirect />;
}

const styles = StyleSheet.create({
  backButton: { position: 'absolute', top: SPACING.sm - SPACING.xxs, left: SPACING.md, zIndex: 1 },
});
