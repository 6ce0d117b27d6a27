import { Image } from 'expo-image';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { StorageButton } from '@/features/storage/storage-button';
import { usePalette } from '@/hooks/use-palette';

import { version } from '../../../package.json';

const ICON_SIZE = 72;

export function AboutHeader(): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={styles.identity}>
        <Image
          source={require('@/assets/images/icon.png')}
          accessibilityLabel=""
          style={[styles.icon, { borderColor: palette.hairline }]}
        />
        <AppText variant="title">Takelet</AppText>
        <AppText variant="detail" color="secondaryText" selectable>
          Version {version}
        </AppText>
      </View>
      <StorageButton variant="secondary" />
      <View style={[styles.card, { backgroundColor: palette.surface }]}>
        <ShieldCheck size={24} color={palette.accent} />
        <View style={styles.cardText}>
          <AppText role="heading" isBold>
            Takelet collects no data
          </AppText>
          <AppText variant="detail" color="secondaryText">
            There are no accounts, analytics or uploads. Your clips, videos and profile are kept on
            this device, and you decide what to share. A backup of this device can include your
            videos.
          </AppText>
        </View>
      </View>
      <AppText role="heading" variant="heading">
        Open-source licences
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.lg, paddingVertical: SPACING.sm },
  identity: { alignItems: 'center' },
  icon: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    marginBottom: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
  },
  card: {
    flexDirection: 'row',
    gap: SPACING.sm + SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.card,
  },
  cardText: { flex: 1, gap: SPACING.xs },
});
