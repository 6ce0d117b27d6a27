import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Button } from './button';
import { useTapGuardOnClose } from './screen';
import { TapGuard } from './tap-guard';
import { Touchable } from './touchable';

/** iOS does not present a dialog or a picker while another is still fading out. */
const ANIMATION_TYPE = Platform.OS === 'android' ? 'fade' : 'none';

interface DialogProps {
  title: string;
  message: string;
  /** Adds a plain last button that calls `onDismiss`. */
  dismissLabel?: string;
  onDismiss(): void;
  /** The fields and buttons. */
  children: ReactNode;
}

/** A modal dialog, shown for as long as it is mounted. It stays above the keyboard, and scrolls. */
export function Dialog({
  title,
  message,
  dismissLabel,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const palette = usePalette();
  useTapGuardOnClose();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={ANIMATION_TYPE}
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: palette.backdrop }]}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.backdrop}>
          <View
            onAccessibilityEscape={onDismiss}
            style={[
              styles.card,
              { backgroundColor: palette.sheet, borderColor: palette.hairline },
            ]}>
            <AppText role="heading" variant="heading" isCentered>
              {title}
            </AppText>
            <AppText variant="detail" color="secondaryText" isCentered style={styles.message}>
              {message}
            </AppText>
            {children}
            {dismissLabel !== undefined && (
              <Touchable onPress={onDismiss} style={styles.dismissButton}>
                <AppText isCentered>{dismissLabel}</AppText>
              </Touchable>
            )}
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
      <TapGuard />
    </Modal>
  );
}

interface DialogButtonsProps {
  confirmLabel: string;
  onConfirm(): void;
  onCancel(): void;
}

export function DialogButtons({
  confirmLabel,
  onConfirm,
  onCancel,
}: DialogButtonsProps): ReactElement {
  return (
    <View style={styles.buttonRow}>
      <Button label="Cancel" variant="secondary" onPress={onCancel} style={styles.fill} />
      <Button
        label={confirmLabel}
        testID="confirm-button"
        style={styles.fill}
        onPress={onConfirm}
      />
    </View>
  );
}

type ConfirmDialogProps = Omit<DialogProps, 'children' | 'dismissLabel'> &
  Omit<DialogButtonsProps, 'onCancel'>;

/** Asks one question. Both answers call `onDismiss`. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { onDismiss } = dialogProps;
  return (
    <Dialog {...dialogProps}>
      <DialogButtons
        confirmLabel={confirmLabel}
        onCancel={onDismiss}
        onConfirm={() => {
          onDismiss();
          onConfirm();
        }}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  message: { marginBottom: SPACING.sm },
  dismissButton: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    marginBottom: -SPACING.sm,
  },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
});
