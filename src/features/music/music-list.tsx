import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import type { MediaItem } from '@/domain/records';
import { usePalette } from '@/hooks/use-palette';
import { formatMinutesSeconds } from '@/utils/format';

interface MusicOptionProps {
  name: string;
  detail?: string;
  isSelected: boolean;
  onSelect(): void;
  onRemove?(): void;
  /** Receives the option's rectangle in the list once it is selected and laid out. */
  onReveal?(layout: LayoutRectangle): void;
}

function MusicOption({
  name,
  detail,
  isSelected,
  onSelect,
  onRemove,
  onReveal,
}: MusicOptionProps): ReactElement {
  const palette = usePalette();
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  const revealOption = useEffectEvent((rectangle: LayoutRectangle) => onReveal?.(rectangle));
  useEffect(() => {
    if (isSelected && layout) revealOption(layout);
  }, [isSelected, layout]);
  const borderColor = isSelected ? palette.accent : palette.surface;
  return (
    <View
      style={[styles.option, { backgroundColor: palette.surface, borderColor }]}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}>
      <Touchable
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        style={[styles.optionText, onRemove && styles.removableText]}
        onPress={onSelect}>
        <AppText variant={detail ? 'footnote' : 'detail'} isBold numberOfLines={1}>
          {name}
        </AppText>
        {detail !== undefined && (
          <AppText variant="caption" color="secondaryText" isNumeric>
            {detail}
          </AppText>
        )}
      </Touchable>
      {onRemove && <IconButton icon={X} label={`Remove ${name}`} onPress={onRemove} />}
    </View>
  );
}

interface MusicListProps {
  items: readonly MediaItem[];
  selectedPath: string | null;
  isImporting: boolean;
  onSelect(path: string | null): void;
  onImport(): void;
  onRemove(item: MediaItem): void;
}

export function MusicList({
  items,
  selectedPath,
  isImporting,
  onSelect,
  onImport,
  onRemove,
}: MusicListProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const listWidth = useWindowDimensions().width;
  const isUnlisted =
    selectedPath !== null && !items.some(({ fileUri }) => fileUri === selectedPath);

  /** Scrolls as little as possible from the start, where None and Add are. */
  function scrollToOption({ x, width }: LayoutRectangle): void {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, x + width + SPACING.md - listWidth) });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}>
      <MusicOption name="None" isSelected={selectedPath === null} onSelect={() => onSelect(null)} />
      <Button
        label={items.length === 0 ? 'Add Music from Files' : 'Add'}
        aria-label="Add Music from Files"
        icon={Plus}
        variant="secondary"
        isCompact
        isBusy={isImporting}
        style={styles.addButton}
        onPress={onImport}
      />
      {isUnlisted && (
        <MusicOption
          name="Current music"
          detail="Only in this video"
          isSelected
          onSelect={() => onSelect(selectedPath)}
          onReveal={scrollToOption}
        />
      )}
      {items.map((item) => (
        <MusicOption
          key={item.id}
          name={item.name}
          detail={formatMinutesSeconds(item.durationMs)}
          isSelected={item.fileUri === selectedPath}
          onSelect={() => onSelect(item.fileUri)}
          onRemove={() => onRemove(item)}
          onReveal={scrollToOption}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
  addButton: { borderRadius: RADII.button },
  option: { flexDirection: 'row', borderRadius: RADII.button, borderWidth: 1.5 },
  optionText: {
    minHeight: MIN_TARGET_SIZE,
    maxWidth: 150,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
  },
  removableText: { paddingRight: 0 },
});
