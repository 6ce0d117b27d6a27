import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/app-root';
import { displayNotice } from '@/store/notice-store';
import { tryOperation } from '@/utils/log-error';

import { createBrowserServices } from './browser/browser-services';
import { readDevOptions } from './browser/dev-options';
import { PhoneViewport } from './browser/phone-viewport';
import { handlePlaybackRejections } from './browser/playback-rejections';
import { addSampleData } from './browser/sample-data';

async function startApp(): Promise<void> {
  // On a phone, a double tap or a drag selects no text.
  document.body.style.userSelect = 'none';
  handlePlaybackRejections();
  const options = readDevOptions(location.search);
  const services = createBrowserServices(options);
  if (options.sampleData) {
    const isAdded = await tryOperation('Adding sample data', () => addSampleData(services));
    if (!isAdded) displayNotice('Could not add the sample data. The console says why.', 'warning');
  }
  registerRootComponent(() => (
    <PhoneViewport>
      <AppRoot services={services} />
    </PhoneViewport>
  ));
}

void startApp();
