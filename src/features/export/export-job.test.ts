import { RenderError } from '@/pipeline/render-error';

import { createExportJob, describeRemainingTime, reduceExportJob } from './export-job';

function applyEvents(...events) {
  return events.reduce(reduceExportJob, createExportJob(null));
}

function createProgressEvent(fraction, timeMs) {
  return { type: 'progress', attemptId: 0, fraction, timeMs };
}

it('estimates the time left without the start-up of the engine', () => {
  const events = [createProgressEvent(0, 0), createProgressEvent(0.1, 9000)];
  expect(applyEvents(...events, createProgressEvent(0.15, 9500)).remainingMs).toBeNull();
  expect(applyEvents(...events, createProgressEvent(0.3, 11_000)).remainingMs).toBeCloseTo(7000);
});

it.each([
  createProgressEvent(0.9, 1000),
  { type: 'finish', attemptId: 0, outputUri: 'renders/stale.mp4' },
  { type: 'fail', attemptId: 0, error: new RenderError('cancelled', 'Cancelled') },
])('drops the $type event of an interrupted attempt', (staleEvent) => {
  expect(applyEvents({ type: 'suspend' }, staleEvent).status).toBe('suspended');
  expect(applyEvents({ type: 'suspend' }, { type: 'resume' }, staleEvent)).toMatchObject({
    attemptId: 1,
    status: 'running',
    fraction: 0,
  });
});

it('keeps a finished video when the app leaves and returns', () => {
  const job = createExportJob('renders/current.mp4');
  expect([{ type: 'suspend' }, { type: 'resume' }].reduce(reduceExportJob, job)).toBe(job);
});

it.each([
  [null, 'Estimating time left…'],
  [0, 'About 1 second left'],
  [6200, 'About 7 seconds left'],
  [43_000, 'About 45 seconds left'],
  [170_000, 'About 3 minutes left'],
])('describes %s ms as "%s"', (remainingMs, expectedText) => {
  expect(describeRemainingTime(remainingMs)).toBe(expectedText);
});
