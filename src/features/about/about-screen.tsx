import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING } from '@/constants/theme';
import notices from '@/generated/notices.json';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

import { AboutHeader } from './about-header';
import { LicenseSection } from './license-section';

export function AboutScreen(): ReactElement {
  const { closeScreen } = useScreenNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Screen extendsToBottom>
      <ScreenHeader title="About" onBack={closeScreen} />
      <ScrollView
        contentContainerStyle={{
          paddingHorizontal: SPACING.md,
          paddingBottom: insets.bottom + SPACING.lg,
        }}>
        <AboutHeader />
        {notices.map((notice) => (
          <LicenseSection key={notice.id} notice={notice} />
        ))}
      </ScrollView>
    </Screen>
  );
}
