import { runFfmpeg } from '@dev/node/ffmpeg';

import { runFfprobe } from './inspect-video';

export function createRange(start, count) {
  return Array.from({ length: count }, (_, index) => start + index);
}

/** Returns a hash of each decoded frame. `inputArgs` can seek. */
export function listFrameHashes(filePath, inputArgs = []) {
  const args = [...inputArgs, '-i', filePath, '-an', '-vsync', 'drop', '-f', 'framemd5', '-'];
  return runFfmpeg(['-xerror', ...args])
    .toString()
    .match(/[0-9a-f]{32}$/gm);
}

/** Returns `{ timeMs, byteCount, isKeyframe }` for each video packet, in display order. */
export function listPackets(filePath) {
  const args = ['-select_streams', 'v', '-show_entries', 'packet=pts_time,size,flags', filePath];
  return runFfprobe(args)
    .packets.map(({ pts_time: seconds, size, flags }) => ({
      timeMs: 1000 * seconds,
      byteCount: Number(size),
      isKeyframe: flags.includes('K'),
    }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** Returns the result of `runOperation`, with the span requests that the engine got meanwhile. */
export async function recordSpanRequests({ engineClient }, runOperation) {
  const requests = [];
  const { requestOutput } = engineClient;
  engineClient.requestOutput = (method, params, ...rest) => {
    if (method === 'renderSpan') requests.push(params);
    return requestOutput.call(engineClient, method, params, ...rest);
  };
  try {
    return { ...(await runOperation(requests)), requests };
  } finally {
    delete engineClient.requestOutput;
  }
}
