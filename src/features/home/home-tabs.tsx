import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { HOME_TABS, type HomeCounts, type HomeTab } from './home-rows';

const TAB_LABELS: Record<HomeTab, string> = {
  videos: 'Posts',
  finished: 'Finished',
  drafts: 'Drafts',
};
/** Keeps three labels with their counts on one row. */
const MAX_FONT_SCALE = 1.2;

interface HomeTabsProps {
  selectedTab: HomeTab;
  counts: HomeCounts;
  onSelect(tab: HomeTab): void;
}

export function HomeTabs({ selectedTab, counts, onSelect }: HomeTabsProps): ReactElement {
  const palette = usePalette();

  function renderTab(tab: HomeTab): ReactElement {
    const label = TAB_LABELS[tab];
    const count = counts[tab];
    const isSelected = tab === selectedTab;
    return (
      <Touchable
        key={tab}
        role="tab"
        aria-label={count > 0 ? `${label}, ${count}` : label}
        aria-selected={isSelected}
        testID={`${tab}-tab`}
        style={[styles.tab, { borderColor: isSelected ? palette.text : 'transparent' }]}
        onPress={() => onSelect(tab)}>
        <AppText
          variant="detail"
          color={isSelected ? 'text' : 'secondaryText'}
          isBold
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {label}
        </AppText>
        {count > 0 && (
          <AppText
            variant="detail"
            color="secondaryText"
            isNumeric
            maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {count}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.tabList, { borderColor: palette.hairline }]}>
      {HOME_TABS.map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  tabList: { flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth },
  tab: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs + SPACING.xxs,
    borderBottomWidth: 2,
  },
});
