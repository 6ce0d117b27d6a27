import Heart from 'lucide-react-native/icons/heart';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SPACING } from '@/constants/theme';
import { hasSegments } from '@/domain/project-selectors';
import type { Post, Project } from '@/domain/records';
import { SaveToLibraryButton } from '@/features/export/save-to-library-button';
import { ShareButton } from '@/features/export/share-button';
import { SIZE_LABELS, type SizeChoice } from '@/features/export/use-size-choice';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { useServices } from '@/services/services';
import { obtainEditableProjectId } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';

import { toggleLike } from './post-actions';

interface PostRailProps {
  post: Post;
  project: Project;
  sizeChoice: SizeChoice;
  onOpenSizeSheet(): void;
  /** Undefined if the post's edit is gone. */
  onExportAgain?(): void;
}

/** The actions on a post, with the most frequent one lowest. */
export function PostRail({
  post,
  project,
  sizeChoice: { size, video },
  onOpenSizeSheet,
  onExportAgain,
}: PostRailProps): ReactElement {
  const { haptics, createId } = useServices();
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();

  return (
    <View style={styles.rail}>
      {hasSegments(project) && (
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
        icon={Minimize2}
        label={`Size: ${SIZE_LABELS[size]}`}
        caption={size === 'full' ? 'Size' : SIZE_LABELS[size]}
        variant="video"
        testID="smaller-copy-button"
        onPress={onOpenSizeSheet}
      />
      <SaveToLibraryButton video={video} variant="rail" onExportAgain={onExportAgain} />
      <ShareButton video={video} variant="rail" />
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
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, gap: SPACING.md },
});
