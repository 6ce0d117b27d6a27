import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { ScreenHeader } from '@/components/screen-header';
import { DARK_PALETTE } from '@/constants/theme';
import { MAX_OVERLAY_COUNT } from '@/domain/limits';
import {
  MAX_TEXT_LENGTH,
  resolveTextAppearance,
  type TextAppearance,
} from '@/domain/overlay-rules';
import type { Project } from '@/domain/records';
import { findFirstThumbnailUri } from '@/domain/thumbnails';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { displayRejection } from '@/store/command-messages';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';
import { countCharacters } from '@/utils/text';

import { TextEntry } from './text-entry';
import { TextOptions } from './text-options';
import { TextPreview } from './text-preview';
import { useAddOverlay } from './use-add-overlay';

interface TextComposerProps {
  project: Project;
  /** The text overlay to edit; null to add one. */
  overlayId: string | null;
  /** Receives the id of the added or edited overlay, or null if there is none. */
  onClose(overlayId: string | null): void;
}

/** Until a shadow is selected, text without a background gets one, to be legible on bright video. */
function resolveNewAppearance(selectedFields: Partial<TextAppearance>): TextAppearance {
  const needsShadow = !selectedFields.bgColor && selectedFields.textColor !== DARK_PALETTE.black;
  const shadowColor = needsShadow ? DARK_PALETTE.black : null;
  return resolveTextAppearance({ shadowColor, ...selectedFields });
}

function TextForm({ project, overlayId, onClose }: TextComposerProps): ReactElement {
  const store = useRecordStore();
  const insets = useSafeAreaInsets();
  const addOverlay = useAddOverlay(project.id, onClose);
  const overlay = project.edit.overlays.find(({ id }) => id === overlayId);
  const storedAppearance = resolveTextAppearance(overlay ?? {});
  const [typedText, setTypedText] = useState(overlay?.text ?? '');
  const [selectedFields, setSelectedFields] = useState<Partial<TextAppearance>>({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSubmittedRef = useRef(false);

  const appearance = overlay
    ? { ...storedAppearance, ...selectedFields }
    : resolveNewAppearance(selectedFields);
  const text = typedText.trim();
  const characterCount = countCharacters(text);
  const hasChanges = overlay
    ? text !== overlay.text || !shallow(appearance, storedAppearance)
    : text !== '';

  function submitText(): void {
    if (isSubmittedRef.current) return;
    isSubmittedRef.current = true;
    if (!overlay) return addOverlay({ kind: 'text', text, ...appearance });
    if (hasChanges) {
      dispatchCommand(store, project.id, {
        type: 'updateOverlay',
        overlayId: overlay.id,
        changes: { text, ...appearance },
      });
    }
    onClose(overlay.id);
  }

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasChanges) setIsConfirmingDiscard(true);
    else onClose(overlayId);
  }
  useHardwareBack(requestClose);

  const title = overlay ? 'Edit Text' : 'Add Text';
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      testID="text-composer"
      style={[styles.composer, { paddingBottom: insets.bottom }]}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top}
        style={styles.content}>
        <ScreenHeader title={title} onBack={requestClose}>
          <Button
            label="Done"
            isCompact
            testID="text-done-button"
            disabled={characterCount === 0 || characterCount > MAX_TEXT_LENGTH}
            onPress={submitText}
          />
        </ScreenHeader>
        <TextPreview
          text={text}
          appearance={appearance}
          backgroundPath={findFirstThumbnailUri(project)}
        />
        <TextOptions
          appearance={appearance}
          onChange={(changes) => setSelectedFields((current) => ({ ...current, ...changes }))}
        />
        <TextEntry text={typedText} characterCount={characterCount} onChange={setTypedText} />
      </KeyboardAvoidingView>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title={overlay ? 'Discard your changes?' : 'Discard this text?'}
          message={overlay ? 'The text stays as it was.' : 'It will not be added to the video.'}
          confirmLabel="Discard"
          onConfirm={() => onClose(overlayId)}
          onDismiss={() => setIsConfirmingDiscard(false)}
        />
      )}
    </View>
  );
}

/**
 * Covers its parent, which must reach from the status bar to the bottom edge and keep the engine
 * mounted. If no overlay can be added, it closes with a notice before anything is typed.
 */
export function TextComposer(props: TextComposerProps): ReactElement | null {
  const [isRefused] = useState(
    props.overlayId === null && props.project.edit.overlays.length >= MAX_OVERLAY_COUNT,
  );
  const refuseText = useEffectEvent(() => {
    displayRejection('overlayLimitReached');
    props.onClose(null);
  });
  useEffect(() => {
    if (isRefused) refuseText();
  }, [isRefused]);
  return isRefused ? null : <TextForm {...props} />;
}

const styles = StyleSheet.create({
  composer: { ...StyleSheet.absoluteFill, backgroundColor: DARK_PALETTE.background },
  content: { flex: 1 },
});
