import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { usePalette } from '@/hooks/use-palette';

import { AppText } from './app-text';
import { Button } from './button';

interface DialogProps {
  title: string;
  message: string;
  onDismiss(): void;
  /** The buttons. */
  children: ReactNode;
}

/** A modal dialog, shown for as long as it is mounted. */
export function Dialog({ title, message, onDismiss, children }: DialogProps): ReactElement {
  const palette = usePalette();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType="fade"
      onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
        <View
          style={[styles.card, { backgroundColor: palette.sheet, borderColor: palette.hairline }]}>
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
          <AppText variant="detail" color="secondaryText" isCentered style={styles.message}>
            {message}
          </AppText>
          {children}
        </View>
      </View>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'children'> {
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks one question. Both answers call `onDismiss`. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { onDismiss } = dialogProps;
  return (
    <Dialog {...dialogProps}>
      <View style={styles.buttonRow}>
        <Button label="Cancel" variant="secondary" onPress={onDismiss} style={styles.button} />
        <Button
          label={confirmLabel}
          testID="confirm-button"
          style={styles.button}
          onPress={() => {
            onDismiss();
            onConfirm();
          }}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.lg },
  card: {
    width: '100%',
    maxWidth: 340,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  message: { marginBottom: SPACING.sm },
  buttonRow: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
