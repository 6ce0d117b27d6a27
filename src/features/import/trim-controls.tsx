import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';
import type { TrimEdge } from '@/domain/edit';

import { FrameStepper } from './frame-stepper';
import { OVERVIEW_HEIGHT, SourceOverview } from './source-overview';
import { TRIM_BAR_HEIGHT, TrimBar, type TrimControlProps } from './trim-bar';

export const TRIM_CONTROLS_HEIGHT =
  OVERVIEW_HEIGHT + TRIM_BAR_HEIGHT + MIN_TARGET_SIZE + 2 * SPACING.sm;

interface TrimControlsProps extends Omit<TrimControlProps, 'width'> {
  onTypeTime(edge: TrimEdge): void;
}

/** The body of the open card. */
export function TrimControls({ onTypeTime, ...props }: TrimControlsProps): ReactElement {
  const [width, setWidth] = useState(0);
  const stepperProps = { segment: props.segment, actions: props.selection.actions, onTypeTime };
  return (
    <View
      testID="trim-controls"
      style={styles.controls}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {width > 0 && (
        <>
          <SourceOverview {...props} width={width} />
          <TrimBar {...props} width={width} />
        </>
      )}
      <View style={styles.steppers}>
        <FrameStepper {...stepperProps} edge="trimStartMs" />
        <FrameStepper {...stepperProps} edge="trimEndMs" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    height: TRIM_CONTROLS_HEIGHT,
    justifyContent: 'flex-end',
    marginHorizontal: SPACING.sm,
  },
  steppers: { flexDirection: 'row', gap: SPACING.sm, marginVertical: SPACING.sm },
});
