import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { Touchable, type TouchableProps } from '@/components/touchable';
import { type Palette, RADII, SPACING } from '@/constants/theme';
import type { Project } from '@/domain/records';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { usePalette } from '@/hooks/use-palette';
import { useScreenNavigation } from '@/hooks/use-screen-navigation';
import { deleteProject } from '@/store/project-actions';
import { useRecordStore } from '@/store/use-records';
import { formatWeekdayTime } from '@/utils/format-date';

const ENTERING_ANIMATION = FadeIn.duration(150);

interface MenuItemProps extends Pick<TouchableProps, 'onPress' | 'testID'> {
  icon: LucideIcon;
  label: string;
  color?: keyof Palette;
}

function MenuItem({
  icon: Icon,
  label,
  color = 'text',
  ...touchableProps
}: MenuItemProps): ReactElement {
  const palette = usePalette();
  return (
    <Touchable aria-label={label} {...touchableProps} style={styles.item}>
      <Icon size={22} color={palette[color]} />
      <AppText color={color}>{label}</AppText>
    </Touchable>
  );
}

interface DraftMenuProps {
  project: Project;
  onClose(): void;
}

/** Not a `Modal`, because iOS cannot present the confirmation while another modal is closing. */
export function DraftMenu({ project, onClose }: DraftMenuProps): ReactElement {
  const store = useRecordStore();
  const { openScreen } = useScreenNavigation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [isConfirming, setIsConfirming] = useState(false);
  useHardwareBack(onClose);

  function openProject(pathname: string): void {
    onClose();
    openScreen(pathname, { projectId: project.id });
  }

  if (isConfirming) {
    return (
      <ConfirmDialog
        title="Delete this draft?"
        message="Its clips and edits are deleted for good."
        confirmLabel="Delete"
        onConfirm={() => void deleteProject(store, project.id)}
        onDismiss={onClose}
      />
    );
  }

  const title = `Draft from ${formatWeekdayTime(project.updatedAt)}`;
  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label={title}
      entering={ENTERING_ANIMATION}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
      onAccessibilityEscape={onClose}>
      <Pressable accessible={false} tabIndex={-1} style={styles.backdrop} onPress={onClose} />
      <View
        style={[
          styles.sheet,
          { backgroundColor: palette.sheet, paddingBottom: insets.bottom + SPACING.md },
        ]}>
        <AppText role="heading" variant="footnote" color="secondaryText" isBold isCentered>
          {title}
        </AppText>
        <View>
          <MenuItem icon={Pencil} label="Edit" onPress={() => openProject('/editor')} />
          <MenuItem icon={Upload} label="Export" onPress={() => openProject('/export')} />
          <MenuItem
            icon={Trash}
            label="Delete"
            color="accentText"
            testID="delete-draft-button"
            onPress={() => setIsConfirming(true)}
          />
        </View>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1 },
  sheet: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  item: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
});
