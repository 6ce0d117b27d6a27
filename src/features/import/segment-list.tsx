import { type ReactElement, useCallback, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import type { Segment } from '@/domain/edit';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';

import { SEGMENT_CARD_HEIGHT, SegmentCard } from './segment-card';
import type { SegmentSelection } from './use-segment-selection';

const ROW_HEIGHT = SEGMENT_CARD_HEIGHT + SPACING.sm;

interface SegmentListProps {
  projectId: string;
  selection: SegmentSelection;
}

/** Mounts only the cards near the viewport, because each one decodes a filmstrip. */
export function SegmentList({ projectId, selection }: SegmentListProps): ReactElement {
  const { segments, selectedSegment, actions } = selection;
  const store = useRecordStore();
  const listRef = useRef<FlatList<Segment>>(null);
  const laidOutCountRef = useRef(0);

  const handleMove = useCallback(
    (segment: Segment, index: number) => {
      dispatchCommand(store, projectId, { type: 'moveSegment', segmentId: segment.id, index });
      actions.selectSegment(segment.id);
      listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
    },
    [projectId, store, actions],
  );
  const handleRemove = useCallback(
    ({ id }: Segment) =>
      dispatchCommand(store, projectId, { type: 'removeSegment', segmentId: id }),
    [projectId, store],
  );

  function scrollToSelectedSegment(): void {
    if (!selectedSegment) return;
    const index = segments.indexOf(selectedSegment);
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }

  function handleContentSizeChange(): void {
    if (laidOutCountRef.current === 0) scrollToSelectedSegment();
    else if (segments.length > laidOutCountRef.current) listRef.current?.scrollToEnd();
    laidOutCountRef.current = segments.length;
  }

  return (
    <FlatList
      ref={listRef}
      testID="clip-list"
      data={segments}
      initialNumToRender={4}
      maxToRenderPerBatch={4}
      windowSize={5}
      getItemLayout={(_, index) => ({ index, length: ROW_HEIGHT, offset: index * ROW_HEIGHT })}
      onLayout={scrollToSelectedSegment}
      onContentSizeChange={handleContentSizeChange}
      renderItem={({ item, index }) => (
        <View style={styles.row}>
          <SegmentCard
            segment={item}
            index={index}
            isSelected={item === selectedSegment}
            isLast={index === segments.length - 1}
            actions={actions}
            onMove={handleMove}
            onRemove={handleRemove}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT, paddingHorizontal: SPACING.md },
});
