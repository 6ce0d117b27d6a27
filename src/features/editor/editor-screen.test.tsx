import BottomSheet from '@gorhom/bottom-sheet';
import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';

import { getDurationMs } from '@/domain/timeline';
import { listAssets } from '@/pipeline/catalogue';
import { RenderError } from '@/pipeline/render-error';
import { advanceTime, changeAppState } from '@dev/jest/render-app';
import { fireAndSettle, performAction, pressControl, renderEditor } from '@dev/jest/render-editor';

async function openSegmentTool(toolId) {
  await performAction('timeline', 'selectClip');
  await pressControl(`clip-${toolId}-button`);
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
    await openSegmentTool('speed');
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
  it('clamps a slowed clip at 60 s with a notice, and restores its trim at 1x', async () => {
    const { readProject } = await renderEditor({
      segments: [{ sourceDurationMs: 30_000 }, { sourceDurationMs: 20_000, sourceType: 'import' }],
    });
    const { segments } = await readProject();
    await openSegmentTool('speed');
    await fireAndSettle(screen.getByLabelText('Next clip'), 'press');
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
    await openSegmentTool('speed');
    await pressControl('clip-speed-fast');
    expect(screen.getByTestId('notice')).toHaveTextContent(/too short.*at least 0\.5s/);
    expect(screen.getByTestId('clip-speed-medium')).toBeChecked();
    expect((await readProject()).totalDurationMs).toBe(900);
  });

  it('offers nine speeds, and Smooth for the slow ones', async () => {
    const { readProject } = await renderEditor();
    await openSegmentTool('speed');
    expect(screen.getAllByRole('radio')).toHaveLength(9);
    expect(screen.getByTestId('clip-smooth-switch')).toBeDisabled();

    await pressControl('clip-speed-0.25');
    await fireAndSettle(screen.getByTestId('clip-smooth-switch'), 'valueChange', false);
    expect((await readProject()).segments).toMatchObject([
      { speed: 0.25, effectiveMs: 8000, interpolation: false },
    ]);
  });

  it('mutes a clip, says that the video is silent, and restores the volume', async () => {
    const { readProject } = await renderEditor({ segments: [{ volume: 40 }] });
    await openSegmentTool('volume');
    await pressControl('clip-mute-switch');
    expect((await readProject()).segments).toMatchObject([{ volume: 0 }]);
    await pressControl('clip-mute-switch');
    expect((await readProject()).segments).toMatchObject([{ volume: 40 }]);

    for (const testId of ['edit-undo-button', 'close-panel-button', 'deselect-button']) {
      await pressControl(testId);
    }
    expect(screen.getByText('No sound')).toBeOnTheScreen();
  });

  it('says that a clip imported without its sound is silent', async () => {
    await renderEditor({ segments: [{ isAudioOmitted: true }] });
    expect(screen.getByText('No sound')).toBeOnTheScreen();
  });

  it('selects a duplicate, and stays open for Undo after the last clip is deleted', async () => {
    const { readProject } = await renderEditor();
    for (const testId of ['tool-clips', 'edit-clip-button', 'duplicate-clip-button']) {
      await pressControl(testId);
    }
    expect(screen.getByTestId('selected-clip')).toHaveTextContent('Clip 2 of 2 · 2.0s');
    await pressControl('delete-clip-button');
    await performAction('timeline', 'selectClip');
    await pressControl('delete-clip-button');
    expect(screen.getByText('No clips')).toBeOnTheScreen();
    expect(screen.getByTestId('export-button')).toBeDisabled();

    await pressControl('edit-undo-button');
    expect((await readProject()).segments).toHaveLength(1);
    expect(screen.getByTestId('play-button')).toBeEnabled();
  });

  it.each([
    [['tool-clips', 'trim-clips-button'], '/import', { segmentId: 'first' }],
    [['add-clip-button'], '/camera', {}],
    [['tool-clips', 'edit-clip-button', 'retake-button'], '/camera', { retakeSegmentId: 'first' }],
  ])('%s opens %s', async (testIds, pathname, params) => {
    const { view, readProject } = await renderEditor({ segments: [{ id: 'first' }] });
    for (const testId of testIds) await pressControl(testId);
    expect(view.getPathname()).toBe(pathname);
    expect(view.getSearchParams()).toEqual({ projectId: (await readProject()).id, ...params });
  });
});

it.each([[['tool-music']], [['tool-clips', 'edit-clip-button', 'clip-volume-button']]])(
  'discards a slider drag when the panel of %s closes during it',
  async (testIds) => {
    const { getLastRequest } = await renderEditor();
    const storedAudio = getLastRequest('loadPreview').audio;
    for (const testId of testIds) await pressControl(testId);
    const [slider] = screen.UNSAFE_getAllByType(Slider);
    fireEvent(slider, 'valueChange', 40);
    await advanceTime(200);
    await advanceTime(50);
    expect(getLastRequest('loadPreview').audio).not.toEqual(storedAudio);

    fireEvent(slider, 'valueChange', 20);
    await fireAndSettle(screen.UNSAFE_getByType(BottomSheet), 'close');
    await advanceTime(200);
    await advanceTime(50);

    expect(getLastRequest('loadPreview').audio).toEqual(storedAudio);
  },
);

describe('Trim Silence', () => {
  const SPEECH = { ranges: [{ startMs: 650, endMs: 1350, isSpeech: true }] };

  it('leaves a muted clip, and one that changes during the analysis, as they are', async () => {
    let finishAnalysis;
    const analysis = new Promise((resolve) => (finishAnalysis = resolve));
    const { readProject } = await renderEditor(
      { segments: [{}, { volume: 0 }, {}] },
      { findSoundRanges: () => analysis },
    );
    for (const testId of [
      'tool-clips',
      'trim-silence-button',
      'edit-clip-button',
      'clip-blur-switch',
    ]) {
      await pressControl(testId);
    }
    finishAnalysis(SPEECH);
    await advanceTime(50);
    expect((await readProject()).segments.map(({ effectiveMs }) => effectiveMs)).toEqual([
      2000, 2000, 1000,
    ]);
    expect(screen.getByTestId('notice')).toHaveTextContent('Removed 1.0s of silence.');
  });

  it('changes nothing if a clip cannot be decoded, and says so', async () => {
    const findSoundRanges = jest
      .fn()
      .mockResolvedValueOnce(SPEECH)
      .mockRejectedValue(new RenderError('engineFailed', 'Simulated'));
    await renderEditor({ segments: [{}, {}] }, { findSoundRanges });
    await pressControl('tool-clips');
    await pressControl('trim-silence-button');
    expect(screen.getByTestId('notice')).toHaveTextContent(/^Could not trim the silence/);
    expect(screen.getByTestId('edit-undo-button')).toBeDisabled();
  });
});
