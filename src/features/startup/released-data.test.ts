import { findProject, getVideoUri, selectUnpostedProjects } from '@/domain/project-selectors';
import { dismissNotice, useNoticeStore } from '@/store/notice-store';
import { createFakeServices } from '@dev/fakes/fake-services';
import { getRows } from '@dev/jest/seed-records';
import { cloneDevice } from '@dev/jest/storage-faults';
import releaseOne from '@dev/samples/release-1.0.0.json';
import releaseTwo from '@dev/samples/release-2.0.0.json';

import { openRecordStore } from './open-record-store';

// Each snapshot is the output of its release's own code, and must never be edited.

function createDevice({ values, paths }) {
  const services = createFakeServices();
  for (const [key, value] of Object.entries(values)) {
    services.keyValueStore.values.set(key, value.records ? JSON.stringify(value) : value);
  }
  for (const path of paths) services.fileStorage.files.set(path, new Uint8Array(1));
  return services;
}

function getSnapshotRows({ values }) {
  return Object.fromEntries(
    Object.entries(values).flatMap(([key, { records }]) =>
      records ? [[key.replace('takelet.', ''), records]] : [],
    ),
  );
}

async function openSnapshot(snapshot, startCount) {
  let services = createDevice(snapshot);
  let store;
  dismissNotice();
  for (let index = 0; index < startCount; index++) {
    services = cloneDevice(services);
    store = await openRecordStore(services);
    await new Promise((resolve) => setTimeout(resolve));
  }
  expect(useNoticeStore.getState().notice).toBeNull();
  const records = store.getState();
  return {
    ...selectUnpostedProjects(records),
    posted: records.posts.map(({ projectId }) => findProject(records, projectId)),
    rows: getRows(store),
    deletedPaths: snapshot.paths.filter((path) => !services.fileStorage.files.has(path)),
    deletedKeys: Object.keys(snapshot.values).filter(
      (key) => !services.keyValueStore.values.has(key),
    ),
  };
}

describe.each([1, 2])('at start-up %i', (startCount) => {
  it('opens the data of release 1.0.0 whole', async () => {
    const opened = await openSnapshot(releaseOne, startCount);
    const { projects, posts, ...otherRows } = getSnapshotRows(releaseOne);
    const [draft, finished, posted, editedAfterPosting, withDeletedPost] = projects;

    // The assertions after this one cover the omitted fields, which the migration rewrites.
    expect(opened.rows).toMatchObject({
      ...otherRows,
      projects: [
        ...projects.map(({ outputUri, renderHash, ...fields }) => fields),
        { outputUri: posts[1].videoUri },
      ],
      posts: posts.map(({ projectId, renderHash, ...fields }) => fields),
    });
    expect(opened.drafts.map(({ id }) => id)).toEqual(
      [withDeletedPost, editedAfterPosting, draft].map(({ id }) => id),
    );
    expect(opened.finished.map(getVideoUri)).toEqual([finished.outputUri]);
    expect(opened.posted.map(getVideoUri)).toEqual(posts.map(({ videoUri }) => videoUri));
    expect(opened.posted[0].id).toBe(posted.id);
    // Both are second copies of a posted video.
    expect(opened.deletedPaths).toEqual([posted.outputUri, editedAfterPosting.outputUri]);
    expect(opened.deletedKeys).toEqual([]);
  });

  it('opens the data of release 2.0.0 whole', async () => {
    const opened = await openSnapshot(releaseTwo, startCount);
    const describeVideo = (project) => [project.name, getVideoUri(project)];

    expect(opened.rows).toMatchObject(getSnapshotRows(releaseTwo));
    expect(opened.drafts.map(describeVideo)).toEqual([
      [null, null],
      ['Edited after posting', null],
      ['Mia’s 30th 🎂', null],
    ]);
    expect(opened.drafts[2].edit.pendingSegments).toMatchObject([
      { fileName: 'Harbour.mp4' },
      { fileName: 'Ferry.mp4' },
    ]);
    expect(opened.finished.map(describeVideo)).toEqual([
      ['Finished', 'renders/Takelet-2027-01-08-121521.mp4'],
      ['Clips deleted', 'renders/Takelet-2027-01-08-121520.mp4'],
    ]);
    expect(opened.posted.map(describeVideo)).toEqual([
      ['Posted', 'renders/Takelet-2027-01-08-121522.mp4'],
    ]);
    // An undone recording, with its marker and its thumbnail.
    const removedName = '1799410522714_7dd4a308-65f5-409e-99b6-847690ac40a7_medium_back.mov';
    expect(opened.deletedPaths).toEqual([
      `recordings/${removedName}`,
      `removed/${removedName}`,
      'thumbnails/3328a797-abd8-4400-bd2f-e5602e269336.jpg',
    ]);
    expect(opened.deletedKeys).toEqual([]);
  });
});

it('opens the journal that a kill during the migration of release 2.0.0 leaves', async () => {
  const journal = [
    'segments',
    'overlays',
    'projects',
    'posts',
    'mediaItems',
    'profiles',
    'cameraSettings',
  ]
    .map((type) => JSON.stringify(releaseTwo.values[`takelet.${type}`]))
    .join('\n');
  const values = { ...releaseOne.values, 'takelet.journal': journal };

  const { rows } = await openSnapshot({ values, paths: releaseTwo.paths }, 2);
  expect(rows).toMatchObject(getSnapshotRows(releaseTwo));
});
