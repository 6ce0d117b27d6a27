import { screen } from '@testing-library/react-native';

import { getDurationMs } from '@/domain/timeline';
import { listAssets } from '@/pipeline/catalogue';
import { RenderError } from '@/pipeline/render-error';
import { advanceTime, changeAppState } from '@dev/jest/render-app';
import {
  fireAndSettle,
  performAction,
  performTap,
  pressControl,
  renderEditor,
  TRACK_WIDTH,
} from '@dev/jest/render-editor';

import { TRACK_INSET } from './timeline-layout';

function tapTimeline(fraction) {
  return performTap('timeline-tap', { x: TRACK_INSET + fraction * TRACK_WIDTH });
}

describe('playback', () => {
  it('plays, and pauses when the app leaves the foreground', async () => {
    const { getLastRequest } = await renderEditor();
    await pressControl('play-button');
    expect(getLastRequest('setPreviewPlaying')).toEqual({ isPlaying: true });
    expect(screen.getByTestId('play-button')).toHaveAccessibleName('Pause');

    await changeAppState('inactive');
    expect(getLastRequest('setPreviewPlaying')).toEqual({ isPlaying: false });
    expect(screen.getByTestId('play-button')).toHaveAccessibleName('Play');
  });

  it('steps the timeline with accessibility actions, within the video', async () => {
    const { getLastRequest } = await renderEditor({ segments: [{ sourceDurationMs: 8000 }] });
    await performAction('timeline', 'decrement');
    expect(getLastRequest('seekPreview')).toEqual({ timeMs: 0 });
    await performAction('timeline', 'increment');
    await performAction('timeline', 'increment');

    expect(getLastRequest('seekPreview')).toEqual({ timeMs: 2000 });
    expect(screen.getByTestId('timeline')).toHaveAccessibilityValue({ text: '2.0 of 8.0 seconds' });
    expect(screen.getByTestId('time-display')).toHaveTextContent('0:02.0 / 0:08.0');
  });

  it('explains a preview failure, and recovers with Retry', async () => {
    const loadPreview = jest.fn().mockRejectedValue(new RenderError('engineFailed', 'Simulated'));
    await renderEditor({}, { loadPreview });
    expect(screen.getByText('Could not show the preview')).toBeOnTheScreen();
    expect(screen.getByTestId('play-button')).toBeDisabled();

    loadPreview.mockResolvedValue({});
    await fireAndSettle(screen.getByLabelText('Retry'), 'press');
    expect(screen.queryByText('Could not show the preview')).toBeNull();
    expect(screen.getByTestId('play-button')).toBeEnabled();
  });

  it('prepares the sound of the export after an edit', async () => {
    const { services } = await renderEditor();
    const prepareAudio = jest.spyOn(services.videoRenderer, 'prepareAudio').mockResolvedValue();
    await advanceTime(2000);
    await pressControl('edit-clip-button');
    expect(prepareAudio).toHaveBeenCalledTimes(1);

    await pressControl('clip-speed-slow');
    await advanceTime(2000);
    expect(prepareAudio).toHaveBeenCalledTimes(2);
    expect(getDurationMs(prepareAudio.mock.lastCall[0])).toBe(4000);
  });
});

describe('effects', () => {
  it.each([
    ['filters', 'filter', 'colorFilterId', null],
    ['frames', 'frame', 'frameId', null],
    ['styles', 'style', 'styleId', null],
    ['split', 'split', 'splitId', 'none'],
    ['motion', 'motion', 'motionId', null],
  ])('applies and removes one choice of %s', async (toolId, assetType, field, noneId) => {
    const { engine, getLastRequest, readProject } = await renderEditor();
    const assets = listAssets(assetType);
    const { id } = assets[1];
    await pressControl(`tool-${toolId}`);
    expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('None');
    expect(engine.renderEffectThumbnail.mock.calls.map(([{ effects }]) => effects[field])).toEqual([
      noneId,
      ...assets.map((asset) => asset.id),
    ]);

    await pressControl(`${assetType}-${id}`);
    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(assets[1].name);
    expect((await readProject())[field]).toBe(id);
    expect(getLastRequest('loadPreview').video.effects[field]).toBe(id);
    expect(engine.setPreviewPlaying).toHaveBeenCalledTimes(toolId === 'motion' ? 1 : 0);

    await pressControl(`${assetType}-none`);
    expect((await readProject())[field]).toBe(noneId);
  });

  it('plays while the mixer is open', async () => {
    const { getLastRequest } = await renderEditor();
    await pressControl('tool-music');
    expect(getLastRequest('setPreviewPlaying')).toEqual({ isPlaying: true });
  });
});

describe('clips', () => {
  it('selects one of 120 clips by tap and step, and changes only that one', async () => {
    const segments = Array.from({ length: 120 }, () => ({ sourceDurationMs: 500 }));
    const { getLastRequest, readProject } = await renderEditor({ segments });
    await tapTimeline(0.502);
    expect(screen.getByTestId('selected-clip')).toHaveTextContent('Clip 61 of 120 · 0.5s');
    await fireAndSettle(screen.getByLabelText('Next clip'), 'press');
    await pressControl('clip-blur-switch');
    await pressControl('clip-vignette-switch');

    expect(getLastRequest('seekPreview')).toEqual({ timeMs: 30_500 });
    expect(
      (await readProject()).segments.filter(({ blur, vignette }) => blur || vignette),
    ).toMatchObject([{ order: 61, blur: true, vignette: true }]);
  });

  it('clamps a slowed clip at 60 s with a notice, and restores its trim at 1x', async () => {
    const { readProject } = await renderEditor({
      segments: [{ sourceDurationMs: 30_000 }, { sourceDurationMs: 20_000, sourceType: 'import' }],
    });
    const { segments } = await readProject();
    await tapTimeline(0.9);
    await pressControl('clip-speed-slow');
    expect(screen.getByTestId('notice')).toHaveTextContent(/trimmed to 30\.0s/);
    expect(await readProject()).toMatchObject({
      totalDurationMs: 60_000,
      segments: [segments[0], { speed: 'slow', trimEndMs: 15_000, fileUri: segments[1].fileUri }],
    });

    await pressControl('clip-speed-medium');
    expect((await readProject()).segments).toEqual(segments);
  });

  it('refuses a speed that leaves the clip under 500 ms, and says why', async () => {
    const { readProject } = await renderEditor({ segments: [{ sourceDurationMs: 900 }] });
    await pressControl('edit-clip-button');
    await pressControl('clip-speed-fast');
    expect(screen.getByTestId('notice')).toHaveTextContent(/too short.*at least 0\.5s/);
    expect(screen.getByTestId('clip-speed-medium')).toBeChecked();
    expect((await readProject()).totalDurationMs).toBe(900);
  });

  it.each([
    ['trim-clips-button', '/import'],
    ['add-clip-button', '/camera'],
  ])('%s opens %s with the project', async (testId, pathname) => {
    const { view, readProject } = await renderEditor();
    await pressControl('edit-clip-button');
    await pressControl(testId);
    expect(view.getPathname()).toBe(pathname);
    expect(view.getSearchParams()).toMatchObject({ projectId: (await readProject()).id });
  });
});
