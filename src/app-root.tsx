import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StartupGate } from '@/features/startup/startup-gate';
import { type Services, ServicesContext } from '@/services/services';

const routeContext = require.context('./app');

/** The whole app. An entry point supplies the services through which it reaches the device. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <StartupGate>
          <ExpoRoot context={routeContext} />
        </StartupGate>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
