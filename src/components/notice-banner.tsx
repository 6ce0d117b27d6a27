import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { advanceNotice, useNoticeStore } from '@/store/notice-store';

import { AppText } from './app-text';
import { HEADER_HEIGHT } from './screen-header';

const MIN_DISPLAY_MS = 3500;
const READING_MS_PER_CHARACTER = 55;
const ICONS = { info: Info, success: CircleCheck, warning: TriangleAlert };

/** The toast. It sits below the header row, or `bottom` pt above the bottom inset. */
export function NoticeBanner({ bottom }: { bottom?: number }): ReactElement | null {
  const notice = useNoticeStore((state) => state.notice);
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const displayMs = Math.max(MIN_DISPLAY_MS, notice.message.length * READING_MS_PER_CHARACTER);
    const timeoutId = setTimeout(advanceNotice, displayMs);
    return () => clearTimeout(timeoutId);
  }, [notice]);

  if (!notice) return null;
  const Icon = ICONS[notice.kind];
  return (
    <View
      role="alert"
      testID="notice"
      style={[
        styles.banner,
        bottom === undefined
          ? { top: insets.top + HEADER_HEIGHT + SPACING.md }
          : { bottom: insets.bottom + bottom },
        {
          backgroundColor: palette.surface,
          borderColor: palette.hairline,
          boxShadow: `0 6px 20px -4px ${palette.videoControl}`,
        },
      ]}>
      <Icon size={18} color={notice.kind === 'info' ? palette.text : palette[notice.kind]} />
      <AppText variant="detail" style={styles.message}>
        {notice.message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm + SPACING.xxs,
    borderRadius: RADII.button,
    borderWidth: StyleSheet.hairlineWidth,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
