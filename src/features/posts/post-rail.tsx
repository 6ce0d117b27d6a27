import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import type { Post, Project } from '@/domain/records';
import { SaveToLibraryButton } from '@/features/export/save-to-library-button';
import { ShareButton } from '@/features/export/share-button';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { obtainEditableProjectId } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import { toggleLike } from './post-actions';

interface PostRailProps {
  post: Post;
  /** Undefined when the post's edit no longer exists. */
  project: Project | undefined;
  onDelete(): void;
}

export function PostRail({ post, project, onDelete }: PostRailProps): ReactElement {
  const { haptics, createId } = useServices();
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();

  return (
    <View style={styles.rail}>
      <IconButton
        icon={Heart}
        label="Like"
        role="switch"
        aria-checked={post.liked}
        caption={String(post.likeCount)}
        captionTestId="like-count"
        variant={post.liked ? 'accent' : 'video'}
        isIconFilled={post.liked}
        testID="like-button"
        onPress={() => {
          haptics.playPattern('selection');
          void toggleLike(store, post.id);
        }}
      />
      <ShareButton videoPath={post.videoUri} variant="rail" />
      <SaveToLibraryButton videoPath={post.videoUri} variant="rail" />
      {project && (
        <IconButton
          icon={Pencil}
          label="Edit"
          caption="Edit"
          variant="video"
          onPress={() =>
            openScreen('/editor', { projectId: obtainEditableProjectId(store, project, createId) })
          }
        />
      )}
      <IconButton
        icon={Trash}
        label="Delete"
        caption="Delete"
        variant="video"
        testID="delete-button"
        onPress={onDelete}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, gap: SPACING.md },
});
