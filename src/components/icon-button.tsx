import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { ControlCaption } from './control-caption';
import { Touchable, type TouchableProps } from './touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  /** Shown below the circle, over video. */
  caption?: string;
  captionTestId?: string;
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
      </View>
      {caption !== undefined && <ControlCaption testID={captionTestId}>{caption}</ControlCaption>}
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
});
