import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Touchable } from '@/components/touchable';
import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import type { HomeTab } from './home-rows';

interface HomeTabsProps {
  selectedTab: HomeTab;
  draftCount: number;
  onSelect(tab: HomeTab): void;
}

export function HomeTabs({ selectedTab, draftCount, onSelect }: HomeTabsProps): ReactElement {
  const palette = usePalette();

  function renderTab(tab: HomeTab, label: string, count = 0): ReactElement {
    const isSelected = tab === selectedTab;
    return (
      <Touchable
        role="tab"
        aria-label={count > 0 ? `${label}, ${count}` : label}
        aria-selected={isSelected}
        testID={`${tab}-tab`}
        style={[styles.tab, { borderColor: isSelected ? palette.text : 'transparent' }]}
        onPress={() => onSelect(tab)}>
        <AppText variant="detail" color={isSelected ? 'text' : 'secondaryText'} isBold>
          {label}
        </AppText>
        {count > 0 && (
          <View style={[styles.badge, { backgroundColor: palette.accentFill }]}>
            <AppText variant="footnote" color="white" isBold isCentered isNumeric>
              {count}
            </AppText>
          </View>
        )}
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.tabList, { borderColor: palette.hairline }]}>
      {renderTab('videos', 'Videos')}
      {renderTab('drafts', 'Drafts', draftCount)}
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
    gap: SPACING.sm,
    borderBottomWidth: 2,
  },
  badge: { minWidth: 20, paddingHorizontal: 6, paddingVertical: 1, borderRadius: RADII.pill },
});
