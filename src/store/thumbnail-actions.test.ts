import { AppState } from 'react-native';

import { createFakeServices } from '@dev/fakes/fake-services';
import { getRows, readStoredRecords, seedProject } from '@dev/jest/seed-records';

import { createRecordStore } from './record-store';
import { maintainThumbnails } from './thumbnail-actions';

it('extracts a failed thumbnail again after a return to the app', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const listeners = [];
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_, listener) => listeners.push(listener));
  const services = createFakeServices();
  await seedProject(services);
  const store = createRecordStore(services, await readStoredRecords(services));
  jest
    .spyOn(services.thumbnailExtractor, 'extractFrames')
    .mockRejectedValueOnce(new Error('No decoder is available'));
  await maintainThumbnails(services, store);
  expect(getRows(store).segments).toMatchObject([{ thumbnailUri: null }]);

  listeners.forEach((listener) => listener('active'));
  await new Promise((resolve) => setTimeout(resolve));
  expect(getRows(store).segments).toMatchObject([{ thumbnailUri: expect.any(String) }]);
});
