import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { MessageState } from '@/components/message-state';
import { DARK_PALETTE, SPACING } from '@/constants/theme';

import type { CaptureController } from './capture-controller';
import { Countdown } from './countdown';
import { LiveCamera } from './live-camera';
import { LiveEffects } from './live-effects';
import type { CaptureOptions } from './use-capture-options';
import { ZoomSurface } from './zoom-surface';

interface ViewfinderProps {
  controller: CaptureController;
  options: CaptureOptions;
}

/** The live picture with its effects. It holds the zoom, so that a pinch re-renders nothing else. */
export function Viewfinder({ controller, options }: ViewfinderProps): ReactElement {
  const { stateStore, dispatchEvent } = controller;
  const { facing, isTorchOn, colorFilterId, blur, vignette } = options;
  const isFocused = useIsFocused();
  const status = useStore(stateStore, ({ camera }) => camera.status);
  const mountCount = useStore(stateStore, (state) => state.mountCount);
  const countdownEndMs = useStore(
    stateStore,
    (state) => state.pendingStart?.countdownEndMs ?? null,
  );
  const zoomStates = { back: useState(1), front: useState(1) };
  const [zoomFactor, setZoomFactor] = zoomStates[facing];

  return (
    <>
      {isFocused && (
        <LiveCamera
          key={mountCount}
          controller={controller}
          facing={facing}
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
          <LiveEffects colorFilterId={colorFilterId} blur={blur} vignette={vignette} />
          <ZoomSurface zoomFactor={zoomFactor} onChange={setZoomFactor} />
        </>
      )}
      {countdownEndMs !== null && <Countdown endMs={countdownEndMs} />}
    </>
  );
}

const styles = StyleSheet.create({
  failure: { flex: 1, paddingBottom: 2 * SPACING.xxl, backgroundColor: DARK_PALETTE.sheet },
});
