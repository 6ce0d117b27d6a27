import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { FlatList, type ListRenderItemInfo, StyleSheet } from 'react-native';

import { selectDrafts } from '@/domain/project-selectors';
import type { Project } from '@/domain/records';
import { useRecords } from '@/store/use-records';

import { DraftRow } from './draft-row';
import { HomeEmptyState } from './home-empty-state';
import {
  createDraftRows,
  createPostRows,
  type HomeRow,
  type HomeTab,
  selectPendingExports,
} from './home-rows';
import { HomeTabs } from './home-tabs';
import { PendingExports } from './pending-exports';
import { PostRow } from './post-row';
import { ProfileSummary } from './profile-summary';

/** Enough rows of either tab to fill one screen of a tall phone. */
const BATCH_ROW_COUNTS: Record<HomeTab, number> = { videos: 3, drafts: 8 };
/** In screens. It bounds the number of decoded thumbnails. */
const LIST_WINDOW_SIZE = 7;

interface HomeListProps {
  selectedTab: HomeTab;
  /** Space below the last row, for the floating button and the safe area. */
  bottomInset: number;
  onSelectTab(tab: HomeTab): void;
  onOpenDraftMenu(project: Project): void;
}

/** All of Home that scrolls: the profile, the tabs and the selected tab's rows. */
export function HomeList({
  selectedTab,
  bottomInset,
  onSelectTab,
  onOpenDraftMenu,
}: HomeListProps): ReactElement {
  const posts = useRecords((records) => records.posts);
  const projects = useRecords((records) => records.projects);
  const postRows = useMemo(() => createPostRows(posts), [posts]);
  const { draftRows, pendingProjects } = useMemo(
    () => ({
      draftRows: createDraftRows(selectDrafts({ projects, posts })),
      pendingProjects: selectPendingExports({ projects, posts }),
    }),
    [projects, posts],
  );

  // A new post is appended to the records and shown at the top of the grid.
  const listRef = useRef<FlatList<HomeRow>>(null);
  const latestPostId = posts.at(-1)?.id;
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [latestPostId]);

  function renderRow({ item: row }: ListRenderItemInfo<HomeRow>): ReactElement {
    if (row.kind === 'posts') return <PostRow posts={row.posts} />;
    return <DraftRow project={row.project} onOpenMenu={onOpenDraftMenu} />;
  }

  return (
    <FlatList
      ref={listRef}
      testID="home-list"
      data={selectedTab === 'videos' ? postRows : draftRows}
      renderItem={renderRow}
      initialNumToRender={BATCH_ROW_COUNTS[selectedTab]}
      maxToRenderPerBatch={BATCH_ROW_COUNTS[selectedTab]}
      windowSize={LIST_WINDOW_SIZE}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      ListHeaderComponent={
        <>
          <ProfileSummary />
          <PendingExports projects={pendingProjects} />
          <HomeTabs
            selectedTab={selectedTab}
            draftCount={draftRows.length}
            onSelect={onSelectTab}
          />
        </>
      }
      ListEmptyComponent={<HomeEmptyState tab={selectedTab} hasDrafts={draftRows.length > 0} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
