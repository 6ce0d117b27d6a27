import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/dialog';
import { ScreenHeader } from '@/components/screen-header';
import { DARK_PALETTE } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { MAX_OVERLAY_COUNT } from '@/domain/limits';
import { fitInFrame, getCaptionRange } from '@/domain/overlay-placement';
import {
  MAX_TEXT_LENGTH,
  resolveTextAppearance,
  type TextAppearance,
} from '@/domain/overlay-rules';
import type { Project } from '@/domain/records';
import { getDurationMs } from '@/domain/timeline';
import { findSegmentRange } from '@/features/timeline/segment-ranges';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useServices } from '@/services/services';
import { displayRejection } from '@/store/command-messages';
import { dispatchCommand } from '@/store/edit-actions';
import { useRecordStore } from '@/store/use-records';
import { countCharacters } from '@/utils/text';

import { measureText } from './measure-text';
import { applySelectedFields, INITIAL_APPEARANCE } from './text-appearance';
import { TextEntry } from './text-entry';
import { TextOptions } from './text-options';
import { TextPreview } from './text-preview';
import { useAddOverlay } from './use-add-overlay';

interface TextComposerProps {
  project: Project;
  /** The text overlay to edit; null to add one. */
  overlayId: string | null;
  playheadMs: SharedValue<number>;
  /** Receives the id of the added or edited overlay, or null if there is none. */
  onClose(overlayId: string | null): void;
}

function TextForm({ project, overlayId, playheadMs, onClose }: TextComposerProps): ReactElement {
  const { engineClient } = useServices();
  const store = useRecordStore();
  const insets = useSafeAreaInsets();
  const addOverlay = useAddOverlay(project.id, onClose);
  const { edit } = project;
  const overlay = edit.overlays.find(({ id }) => id === overlayId);
  /** A new text continues from the previous one. */
  const template = overlay ?? edit.overlays.findLast(({ kind }) => kind === 'text');
  const baseAppearance = template ? resolveTextAppearance(template) : INITIAL_APPEARANCE;
  const [typedText, setTypedText] = useState(overlay?.text ?? '');
  const [selectedFields, setSelectedFields] = useState<Partial<TextAppearance>>({});
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const appearance = applySelectedFields(baseAppearance, selectedFields);
  const text = typedText.trim();
  const characterCount = countCharacters(text);
  const hasChanges = overlay
    ? text !== overlay.text || !shallow(appearance, baseAppearance)
    : text !== '';

  function addText(): Promise<void> {
    const timeMs = playheadMs.get();
    const segment = findSegmentRange(edit.segments, timeMs);
    const range = getCaptionRange(template, segment, timeMs, getDurationMs(edit));
    return addOverlay({ ...template, kind: 'text', text, ...appearance, ...range });
  }

  async function updateText(stored: Overlay): Promise<void> {
    let changed: Overlay = { ...stored, text, ...appearance };
    // A text that keeps its size stays where the user put it, even across the frame's edge.
    if (text !== stored.text || appearance.fontId !== baseAppearance.fontId) {
      changed = fitInFrame(changed, await measureText(engineClient, changed));
    }
    const { id, kind, ...changes } = changed;
    if (hasChanges) {
      dispatchCommand(store, project.id, { type: 'updateOverlay', overlayId: id, changes });
    }
    onClose(id);
  }

  async function submitText(): Promise<void> {
    setIsSubmitting(true);
    await (overlay ? updateText(overlay) : addText());
    setIsSubmitting(false);
  }

  function requestClose(): void {
    if (isSubmitting) return;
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
            isBusy={isSubmitting}
            onPress={() => void submitText()}
          />
        </ScreenHeader>
        <TextPreview text={text} appearance={appearance} project={project} />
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
