// Expo installs its globals first; the polyfills then precede every import of mediabunny.
import { registerRootComponent } from 'expo';
import '@/polyfills';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppRoot } from '@/app-root';
import { createDeviceServices } from '@/services/device/device-services';

void preventAutoHideAsync();
const services = createDeviceServices();

registerRootComponent(() => <AppRoot services={services} />);
