import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';

import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { DARK_PALETTE, SPACING } from '@/constants/theme';
import type { CameraFacing, Segment } from '@/domain/edit';

import { AlignOverlay } from './align-overlay';
import type { CaptureController } from './capture-controller';
import { isCaptureBusy } from './capture-state';
import { LiveCamera } from './live-camera';
import { LiveEffects } from './live-effects';
import { type CaptureOptionsProps, getFlipChanges } from './use-capture-options';
import { ZoomSurface } from './zoom-surface';

type ZoomStore = StoreApi<Record<CameraFacing, number>>;

/** Each camera's zoom factor. It is a store, so that a pinch re-renders only the viewfinder. */
export function createZoomStore(): ZoomStore {
  return createStore(() => ({ back: 1, front: 1 }));
}

interface ViewfinderProps extends CaptureOptionsProps {
  controller: CaptureController;
  zoomStore: ZoomStore;
  /** The segment that the next recording follows. */
  precedingSegment?: Segment;
}

/** The live picture with its effects and alignment aids. */
export function Viewfinder({
  controller,
  zoomStore,
  precedingSegment,
  options,
  request,
  onChangeOptions,
}: ViewfinderProps): ReactElement {
  const { stateStore, dispatchEvent } = controller;
  const { facing, isTorchOn, isMuted, isAlignOn, colorFilterId, blur, vignette } = options;
  const isFocused = useIsFocused();
  const status = useStore(stateStore, ({ camera }) => camera.status);
  const isBusy = useStore(stateStore, isCaptureBusy);
  const isIdle = useStore(stateStore, ({ activity }) => activity.phase === 'idle');
  const zoomFactor = useStore(zoomStore, (zoomFactors) => zoomFactors[facing]);

  return (
    <>
      {isFocused && (
        <LiveCamera
          controller={controller}
          facing={facing}
          isMuted={isMuted}
          allowsStabilization={!isAlignOn && request.settings.leadInMs === undefined}
          // iOS applies the torch only to the lens that is open when the value changes.
          isTorchOn={isTorchOn && status === 'ready'}
          zoomFactor={zoomFactor}
        />
      )}
      {status === 'failed' ? (
        <View style={styles.failure}>
          <MessageState
            icon={CameraOff}
            title="The camera didn’t start"
            message="Another app may be using it.">
            <Button label="Retry" onPress={() => dispatchEvent({ type: 'remountRequested' })} />
          </MessageState>
        </View>
      ) : (
        <>
          {isAlignOn && (
            <AlignOverlay
              segment={isIdle ? precedingSegment : undefined}
              isMirrored={facing === 'front'}
            />
          )}
          <LiveEffects
            colorFilterId={colorFilterId}
            blur={blur}
            vignette={vignette}
            isLabelHidden={isBusy}
          />
          <ZoomSurface
            zoomFactor={zoomFactor}
            onZoom={(getZoomFactor) =>
              zoomStore.setState((current) => ({ [facing]: getZoomFactor(current[facing]) }))
            }
            onDoubleTap={() => {
              if (!isBusy) onChangeOptions(getFlipChanges(options));
            }}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  failure: {
    flex: 1,
    paddingHorizontal: SPACING.xl,
    paddingBottom: 2 * SPACING.xxl,
    backgroundColor: DARK_PALETTE.sheet,
  },
});
