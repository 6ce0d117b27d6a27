import { act, screen } from '@testing-library/react-native';

import { selectUnpostedProjects } from '@/domain/project-selectors';
import { dispatchCommand } from '@/store/edit-actions';
import { createFakeServices } from '@dev/fakes/fake-services';
import { pressButton } from '@dev/jest/export-actions';
import { pressElement } from '@dev/jest/press';
import { renderApp } from '@dev/jest/render-app';
import { seedPost } from '@dev/jest/seed-posts';

/** Posts two 2 s segments, and opens Edit on that post. */
async function editNewPost() {
  const services = createFakeServices();
  const post = await seedPost(services, { segments: [{ id: 'a' }, { id: 'b' }] });
  const { store, view } = await renderApp(services);
  await pressButton(/^Video/);
  await pressButton('Edit', 100);
  return {
    services,
    post,
    listDrafts: () => selectUnpostedProjects(store.getState()).drafts,
    runCommand: (command) =>
      act(() => dispatchCommand(store, view.getSearchParams().projectId, command).isSaved),
  };
}

it('lists no draft for a post whose edit was tried and taken back', async () => {
  const { runCommand, listDrafts } = await editNewPost();
  expect(listDrafts()).toEqual([]);
  await runCommand({ type: 'updateEffects', changes: { colorFilterId: 'warm' } });
  expect(listDrafts()).toHaveLength(1);
  await runCommand({ type: 'updateEffects', changes: { colorFilterId: null } });
  expect(listDrafts()).toEqual([]);
});

it('opens the first version from the first post, after a second was posted', async () => {
  const { runCommand, listDrafts } = await editNewPost();
  await runCommand({ type: 'removeSegment', segmentId: 'b' });
  await pressButton('Export', 1000);
  await pressButton('Post to Profile');
  expect(listDrafts()).toEqual([]);

  await pressElement(screen.getAllByTestId('post-tile')[1]);
  await pressButton('Edit', 100);
  expect(screen.getByTestId('time-display')).toHaveTextContent('0:00.0 / 0:04.0');
});

it('returns all clips of a deleted post, also one that its copy removed', async () => {
  const { services, runCommand, listDrafts } = await editNewPost();
  await runCommand({ type: 'removeSegment', segmentId: 'b' });
  await pressButton('Back', 100);
  await pressButton('Delete');
  await pressButton('Delete');

  expect(listDrafts().map(({ edit }) => edit.segments.length)).toEqual([1, 2]);
  expect(await services.fileStorage.listFiles('recordings')).toHaveLength(2);
  expect(await services.fileStorage.listFiles('renders')).toEqual([]);
});
