import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Sheet } from '@/components/sheet';
import { formatSeconds } from '@/utils/format';

import { type Option, OptionRow } from './option-row';
import { formatLength, formatTimerSummary } from './timer-text';
import type { CaptureOptionsProps } from './use-capture-options';

const LENGTHS_MS = [0, 1000, 2000, 3000, 5000, 10_000, 15_000];
/** A series needs a length, and gets this one if it has none. */
const DEFAULT_LENGTH_MS = 3000;
const COUNTDOWN_OPTIONS = [0, 3, 5, 10, 20].map((value) => ({
  value,
  text: value === 0 ? 'Off' : `${value}s`,
  testID: `countdown-${value}`,
}));
const REPEAT_OPTIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((value) => ({
  value,
  text: String(value),
  testID: `repeat-count-${value}`,
}));

function listLengthOptions(retakeLengthMs = 0): Option<number>[] {
  return [...new Set([...LENGTHS_MS, retakeLengthMs])]
    .sort((first, second) => first - second)
    .map((value) => ({
      value,
      text: value === 0 ? 'Off' : formatLength(value),
      testID: `clip-length-${value / 1000}`,
    }));
}

interface TimerSheetProps extends CaptureOptionsProps {
  /** Output time that the project has room for. */
  availableMs: number;
  /** Length of the segment that is being retaken. */
  retakeLengthMs?: number;
  onClose(): void;
}

export function TimerSheet({
  options,
  onChangeOptions,
  availableMs,
  retakeLengthMs,
  onClose,
}: TimerSheetProps): ReactElement {
  const { countdownSeconds, segmentLengthMs, repeatCount } = options;
  return (
    <Sheet title="Timer" closeLabel="Done" onClose={onClose}>
      <OptionRow
        label="Countdown"
        options={COUNTDOWN_OPTIONS}
        selectedValue={countdownSeconds}
        onSelect={(value) => onChangeOptions({ countdownSeconds: value })}
      />
      <OptionRow
        label="Clip length"
        options={listLengthOptions(retakeLengthMs)}
        selectedValue={segmentLengthMs}
        onSelect={(value) =>
          onChangeOptions({ segmentLengthMs: value, repeatCount: value === 0 ? 1 : repeatCount })
        }
      />
      {retakeLengthMs === undefined && (
        <OptionRow
          label="Number of clips"
          options={REPEAT_OPTIONS}
          selectedValue={repeatCount}
          onSelect={(value) =>
            onChangeOptions({
              repeatCount: value,
              segmentLengthMs: segmentLengthMs || (value > 1 ? DEFAULT_LENGTH_MS : 0),
            })
          }
        />
      )}
      <AppText variant="footnote" color="secondaryText" isCentered>
        {formatTimerSummary(options)}
        {repeatCount * segmentLengthMs > availableMs &&
          ` The video has room for only ${formatSeconds(availableMs)}.`}
      </AppText>
    </Sheet>
  );
}
