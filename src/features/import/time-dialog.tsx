import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { Dialog, DialogButtons } from '@/components/dialog';
import { TextField } from '@/components/text-field';
import type { Segment, TrimEdge } from '@/domain/edit';
import { formatMinutesSeconds } from '@/utils/format';

import { EDGE_NAMES, formatFrameTime } from './import-messages';
import { createTimeSchema, parseTimeMs } from './time-schema';
import type { SegmentActions } from './use-segment-selection';

interface TimeDialogProps {
  segment: Segment;
  edge: TrimEdge;
  actions: SegmentActions;
  onClose(): void;
}

/** Sets one trim edge to a typed time. */
export function TimeDialog({ segment, edge, actions, onClose }: TimeDialogProps): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ time: createTimeSchema(segment.sourceDurationMs) })),
    defaultValues: { time: formatFrameTime(segment[edge]) },
  });
  const submitForm = handleSubmit(({ time }) => {
    void actions.commitTrim(segment.id, { target: edge, timeMs: parseTimeMs(time) });
    onClose();
  });

  return (
    <Dialog
      title={`${EDGE_NAMES[edge]} of clip`}
      message={`The whole video lasts ${formatMinutesSeconds(segment.sourceDurationMs)}.`}
      onDismiss={onClose}>
      <TextField
        control={control}
        name="time"
        label="Time (minutes:seconds)"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        testID="trim-time-input"
        onSubmitEditing={() => void submitForm()}
      />
      <DialogButtons confirmLabel="Set" onConfirm={() => void submitForm()} onCancel={onClose} />
    </Dialog>
  );
}
