import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DARK_PALETTE, MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** Shown below the circle, over video. */
  caption?: string;
  captionTestId?: string;
  /** A short value shown on the circle's lower edge. */
  badge?: string;
  variant?: 'plain' | 'surface' | 'video' | 'accent';
  /** Diameter of the circle. The touch target is never below 44 pt. */
  size?: number;
  isIconFilled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  caption,
  captionTestId,
  badge,
  variant = 'plain',
  size = MIN_TARGET_SIZE,
  isIconFilled = false,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const backgroundColor = {
    plain: 'transparent',
    surface: palette.surface,
    video: palette.videoControl,
    accent: palette.accent,
  }[variant];
  const color = variant === 'video' || variant === 'accent' ? palette.white : palette.text;
  return (
    <Touchable aria-label={label} {...touchableProps} style={[styles.target, style]}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor }]}>
        <Icon size={size > 48 ? 28 : 22} color={color} fill={isIconFilled ? color : 'none'} />
        {badge !== undefined && (
          <AppText
            variant="caption"
            color="black"
            isBold
            maxFontSizeMultiplier={1.2}
            style={[styles.caption, styles.badge]}>
            {badge}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color="white"
          isBold
          maxFontSizeMultiplier={1.2}
          testID={captionTestId}
          style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  caption: {
    fontSize: 10,
    paddingHorizontal: SPACING.xs + 1,
    borderRadius: RADII.thumbnail,
    overflow: 'hidden',
    backgroundColor: DARK_PALETTE.backdrop,
  },
  badge: { position: 'absolute', bottom: -SPACING.xs, backgroundColor: DARK_PALETTE.white },
});
