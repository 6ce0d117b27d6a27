import { useRouter } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { selectUnpostedProjects } from '@/domain/project-selectors';
import { useRecords } from '@/store/use-records';

import { HomeEmptyState } from './home-empty-state';
import { createPostRows, createProjectRows, type HomeRow, type HomeTab } from './home-rows';
import { HomeTabs } from './home-tabs';
import { PostRow } from './post-row';
import { ProfileSummary } from './profile-summary';
import { ProjectRow } from './project-row';
import { useSelectedTab } from './use-selected-tab';

/** Enough rows to fill one screen of a tall phone. */
const BATCH_ROW_COUNTS: Record<HomeTab, number> = { videos: 3, finished: 7, drafts: 7 };
/** In screens. It bounds the number of decoded thumbnails. */
const LIST_WINDOW_SIZE = 7;

interface HomeListProps {
  /** Space below the last row, for the floating button and the safe area. */
  bottomInset: number;
  onOpenMenu(projectId: string): void;
}

/** All of Home that scrolls: the profile, the tabs and the selected tab's rows. */
export function HomeList({ bottomInset, onOpenMenu }: HomeListProps): ReactElement {
  const router = useRouter();
  const posts = useRecords((records) => records.posts);
  const projects = useRecords((records) => records.projects);
  const postRows = useMemo(() => createPostRows(posts), [posts]);
  const projectRows = useMemo(() => {
    const { finished, drafts } = selectUnpostedProjects({ projects, posts });
    return { finished: createProjectRows(finished), drafts: createProjectRows(drafts) };
  }, [projects, posts]);
  const counts = {
    videos: posts.length,
    finished: projectRows.finished.length,
    drafts: projectRows.drafts.length,
  };
  const selectedTab = useSelectedTab(counts);

  // A new item is shown at the top of its tab.
  const listRef = useRef<FlatList<HomeRow>>(null);
  const itemCount = counts[selectedTab];
  const previousRef = useRef({ selectedTab, itemCount });
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { selectedTab, itemCount };
    if (selectedTab === previous.selectedTab && itemCount <= previous.itemCount) return;
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [selectedTab, itemCount]);

  function renderRow({ item: row }: ListRenderItemInfo<HomeRow>): ReactElement {
    if (row.kind === 'posts') return <PostRow posts={row.posts} />;
    return <ProjectRow project={row.project} onOpenMenu={onOpenMenu} />;
  }

  return (
    <FlatList
      ref={listRef}
      testID="home-list"
      data={selectedTab === 'videos' ? postRows : projectRows[selectedTab]}
      renderItem={renderRow}
      initialNumToRender={BATCH_ROW_COUNTS[selectedTab]}
      maxToRenderPerBatch={BATCH_ROW_COUNTS[selectedTab]}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      ListHeaderComponent={
        <>
          <ProfileSummary />
          <HomeTabs
            selectedTab={selectedTab}
            counts={counts}
            onSelect={(tab) => router.setParams({ tab })}
          />
        </>
      }
      ListEmptyComponent={<HomeEmptyState tab={selectedTab} counts={counts} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
