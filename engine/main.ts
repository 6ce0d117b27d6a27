import { registerAacEncoder } from '@mediabunny/aac-encoder';

import { findSoundRanges, measureAudioLevels } from './analysis/audio-requests';
import { callApp, connectToApp } from './app-bridge';
import { renderAudio } from './audio/render-audio';
import { checkDecoders } from './check-decoders';
import { createElementContext } from './compositor/canvas';
import { Compositor } from './compositor/compositor';
import { rasterizeSvg } from './compositor/svg-rasterizer';
import { measureOverlays, renderOverlayBitmap } from './overlays/overlay-requests';
import { PreviewPlayer } from './preview/preview-player';
import { renderCover } from './render-cover';
import { measureImage } from './video/measure-image';
import { SpanWorkerPool } from './video/span-worker-pool';

const REQUIRED_GLOBALS = ['VideoDecoder', 'VideoEncoder', 'OfflineAudioContext', 'WebAssembly'];

/** The page's only element. It shows the preview, or the frames of a running export. */
const displayContext = createElementContext(9, 16, { alpha: false });
document.body.append(displayContext.canvas);
const compositor = new Compositor(rasterizeSvg);
const previewPlayer = new PreviewPlayer(displayContext, compositor);
const workerPool = new SpanWorkerPool(displayContext);

connectToApp({
  checkDecoders,
  checkEncoder: (params, request) => workerPool.checkEncoder(params, request),
  measureImage: ({ fileId }) => measureImage(fileId),
  renderSpan: (params, request) => workerPool.renderSpan(params, request),
  renderAudio: ({ plan, outputId }, request) => renderAudio(plan, outputId, request),
  loadPreview: ({ video, audio, timeMs }) => previewPlayer.loadPlan(video, audio, timeMs),
  seekPreview: ({ timeMs }) => previewPlayer.seekToTime(timeMs),
  loadSmoothSpans: (list) => previewPlayer.loadSmoothSpans(list),
  setPreviewPlaying: ({ isPlaying }) => previewPlayer.setPlaying(isPlaying),
  resetPreview: () => previewPlayer.resetMedia(),
  renderEffectThumbnail: ({ effects }) => previewPlayer.renderEffectThumbnail(effects),
  measureAudioLevels: ({ plan }) => measureAudioLevels(plan),
  findSoundRanges: ({ plan }) => findSoundRanges(plan),
  renderCover: (params) => renderCover(compositor, params),
  measureOverlays: ({ overlays }) => measureOverlays(compositor, overlays),
  renderOverlayBitmap: ({ overlay, timeMs }) => renderOverlayBitmap(compositor, overlay, timeMs),
});
registerAacEncoder();
// Removes the handler of startup-guard.ts.
window.onerror = null;
void callApp('reportReady', { isSupported: REQUIRED_GLOBALS.every((name) => name in window) });
