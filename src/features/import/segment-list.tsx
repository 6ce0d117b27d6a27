import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated, { clamp, useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useTapGuardRestart } from '@/components/screen';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { Segment, TrimEdge } from '@/domain/edit';
import type { Thumbnails } from '@/domain/records';
import { findThumbnailUri } from '@/domain/thumbnails';
import { useServices } from '@/services/services';

import { PENDING_HEADER_HEIGHT, PendingHeader } from './pending-header';
import { COMPACT_CARD_HEIGHT, formatSegmentLabel, SegmentCard } from './segment-card';
import { TRIM_CONTROLS_HEIGHT, TrimControls } from './trim-controls';
import type { SegmentSelection } from './use-segment-selection';

const ROW_GAP = SPACING.sm;
const ROW_HEIGHT = COMPACT_CARD_HEIGHT + ROW_GAP;

interface SegmentListProps {
  selection: SegmentSelection;
  thumbnails: Thumbnails;
  onTypeTime(edge: TrimEdge): void;
}

/** Returns the distance in pt from the top of the list to the selected card. */
function getSelectedOffset({
  segments,
  pendingSegments,
  selectedSegment,
}: SegmentSelection): number {
  const index = [...segments, ...pendingSegments].findIndex((item) => item === selectedSegment);
  return index * ROW_HEIGHT + (index < segments.length ? 0 : PENDING_HEADER_HEIGHT - ROW_GAP);
}

/** The cards of the timeline's segments, and then those of the pending ones. */
export function SegmentList({ selection, thumbnails, onTypeTime }: SegmentListProps): ReactElement {
  const { segments, pendingSegments, selectedSegment, actions } = selection;
  const { haptics } = useServices();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const contentHeightRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const selectedId = selectedSegment?.id;
  const isSelectedPending = pendingSegments.some(({ id }) => id === selectedId);

  /** Shows the open card, with a part of its neighbours or the pending header if there is room. */
  function scrollToSelectedCard(): void {
    const spareHeight = viewportHeight - COMPACT_CARD_HEIGHT - TRIM_CONTROLS_HEIGHT;
    const topMargin = clamp(isSelectedPending ? spareHeight : spareHeight / 2, 0, ROW_HEIGHT);
    scrollRef.current?.scrollTo({ y: Math.max(0, getSelectedOffset(selection) - topMargin) });
  }
  const handleSelectionChange = useEffectEvent(scrollToSelectedCard);
  useEffect(() => handleSelectionChange(), [selectedId, isSelectedPending, viewportHeight]);

  // Each of these changes moves other controls under the finger.
  const restartTapGuard = useTapGuardRestart();
  const cardCount = segments.length + pendingSegments.length;
  useLayoutEffect(
    () => restartTapGuard?.(),
    [restartTapGuard, selectedId, isSelectedPending, cardCount],
  );

  function renderCards(data: readonly Segment[], isPending: boolean): ReactElement {
    return (
      <Sortable.Grid
        data={[...data]}
        rowGap={ROW_GAP}
        scrollableRef={scrollRef}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={MIN_TARGET_SIZE}
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        overDrag="vertical"
        autoScrollActivationOffset={SPACING.xl}
        itemEntering={null}
        itemExiting={null}
        onDragStart={() => haptics.playPattern('selection')}
        onDragEnd={({ key, toIndex }) => actions.moveSegment(key, toIndex)}
        renderItem={({ item, index }) => (
          <SegmentCard
            segment={item}
            index={index}
            isPending={isPending}
            thumbnailUri={findThumbnailUri(thumbnails, item)}
            actions={actions}>
            {item.id === selectedId && (
              <TrimControls
                segment={item}
                segmentLabel={formatSegmentLabel(index, isPending)}
                selection={selection}
                onTypeTime={onTypeTime}
              />
            )}
          </SegmentCard>
        )}
      />
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollRef}
      testID="clip-list"
      style={styles.list}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      onContentSizeChange={(_, height) => {
        // A grid has its height some frames after its cards, and a scroll before that falls short.
        if (height >= contentHeightRef.current) scrollToSelectedCard();
        contentHeightRef.current = height;
      }}>
      {renderCards(segments, false)}
      {pendingSegments.length > 0 && (
        <>
          <PendingHeader segments={segments} />
          {renderCards(pendingSegments, true)}
        </>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { padding: SPACING.sm, paddingTop: 0 },
});
