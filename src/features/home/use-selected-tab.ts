import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { HOME_TABS, type HomeCounts, type HomeTab } from './home-rows';

/**
 * Returns the tab that the `tab` parameter last named. Until it names one, that is the first tab
 * to have an item, which stays selected when it becomes empty.
 */
export function useSelectedTab(counts: HomeCounts): HomeTab {
  const params = useLocalSearchParams<{ tab?: string }>();
  const [previousTab, setPreviousTab] = useState<HomeTab>();
  const selectedTab =
    HOME_TABS.find((tab) => tab === params.tab) ??
    previousTab ??
    HOME_TABS.find((tab) => counts[tab] > 0);
  if (selectedTab !== previousTab) setPreviousTab(selectedTab);
  return selectedTab ?? 'videos';
}
