import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';

import { createBrowserServices } from './browser/browser-services';
import { readDevOptions } from './browser/dev-options';
import { PhoneViewport } from './browser/phone-viewport';

const services = createBrowserServices(readDevOptions(location.search));

registerRootComponent(() => (
  <PhoneViewport>
    <AppRoot services={services} />
  </PhoneViewport>
));
