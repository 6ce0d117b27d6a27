import { memo, type ReactElement, useCallback, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import type { Thumbnails } from '@/domain/records';
import { findThumbnailUri } from '@/domain/thumbnails';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import { SegmentThumbnail, THUMBNAIL_HEIGHT } from './segment-thumbnail';

/** A shorter press opens the segment. */
const DRAG_ACTIVATION_DELAY_MS = 300;

export interface SortableSegmentsProps {
  projectId: string;
  segments: readonly Segment[];
  thumbnails: Thumbnails;
  /** Must keep its identity, or else each thumbnail re-renders. */
  onSelect(segmentId: string): void;
}

/** The scrolling thumbnails. A long press lifts one for reordering. */
export const SortableSegments = memo(function SortableSegments({
  projectId,
  segments,
  thumbnails,
  onSelect,
}: SortableSegmentsProps): ReactElement {
  const store = useRecordStore();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const isDraggingRef = useRef(false);
  const data = useMemo(() => [...segments], [segments]);

  const moveSegment = useCallback(
    (segmentId: string, index: number) =>
      void dispatchCommand(store, projectId, { type: 'moveSegment', segmentId, index }),
    [projectId, store],
  );
  const selectSegment = useCallback(
    (segmentId: string) => {
      // A browser sends a click at the end of a drag.
      if (!isDraggingRef.current) onSelect(segmentId);
    },
    [onSelect],
  );
  const renderItem = useCallback<SortableGridRenderItem<Segment>>(
    ({ item, index }) => (
      <SegmentThumbnail
        segment={item}
        index={index}
        thumbnailUri={findThumbnailUri(thumbnails, item)}
        onSelect={selectSegment}
        onMove={moveSegment}
      />
    ),
    [moveSegment, selectSegment, thumbnails],
  );

  return (
    <Animated.ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}>
      <Sortable.Grid
        data={data}
        renderItem={renderItem}
        rows={1}
        rowHeight={THUMBNAIL_HEIGHT}
        columnGap={SPACING.xs}
        scrollableRef={scrollRef}
        autoScrollDirection="horizontal"
        autoScrollActivationOffset={SPACING.xl}
        overDrag="horizontal"
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => (isDraggingRef.current = true)}
        onDragEnd={({ key, toIndex }) => moveSegment(key, toIndex)}
        onActiveItemDropped={() => (isDraggingRef.current = false)}
      />
    </Animated.ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { padding: SPACING.xs },
});
