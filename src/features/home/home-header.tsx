import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { HEADER_HEIGHT } from '@/components/screen-header';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';

/** Keeps the row at `HEADER_HEIGHT`, above the toast. */
const MAX_FONT_SCALE = 1.3;

interface HeaderActionProps extends Omit<TouchableProps, 'children' | 'style'> {
  icon: LucideIcon;
  caption: string;
}

function HeaderAction({ icon: Icon, caption, ...touchableProps }: HeaderActionProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable {...touchableProps} style={styles.action}>
      <Icon size={22} color={palette.text} />
      <AppText variant="caption" isBold maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {caption}
      </AppText>
    </Touchable>
  );
}

export function HomeHeader(): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <View style={styles.header}>
      <AppText
        role="heading"
        variant="largeTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.title}>
        Takelet
      </AppText>
      <HeaderAction
        icon={Images}
        caption="Import"
        aria-label="Import videos"
        testID="open-import-button"
        onPress={() => openScreen('/import', { pick: '1' })}
      />
      <HeaderAction
        icon={Info}
        caption="About"
        aria-label="About"
        testID="about-button"
        onPress={() => openScreen('/about')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
  },
  title: { flex: 1 },
  action: {
    minWidth: MIN_TARGET_SIZE + SPACING.sm,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
});
