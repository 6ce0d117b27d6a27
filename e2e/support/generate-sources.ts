import { readFileSync, writeFileSync } from 'node:fs';

import { createCachedFile } from '@dev/node/ffmpeg';

import { runFfprobe } from './inspect-video';

/** Returns the path of a file with the bytes that `editBytes` derives from those of `filePath`. */
export function deriveFile(filePath, cacheKey, editBytes) {
  return createCachedFile([filePath, cacheKey], '.mp4', (outputPath) =>
    writeFileSync(outputPath, editBytes(readFileSync(filePath))),
  );
}

/**
 * Returns a copy of an H.264 MP4 in which each frame is one prefix NAL unit that holds the other
 * units behind start codes. Each frame of `filePath` must start with an access unit delimiter.
 */
export function nestNalUnits(filePath) {
  return deriveFile(filePath, 'nested NAL units', (bytes) => {
    const args = ['-select_streams', 'v', '-show_entries', 'packet=pos,size', filePath];
    for (const packet of runFfprobe(args).packets) {
      const [start, byteCount] = [Number(packet.pos), Number(packet.size)];
      for (let offset = start; offset < start + byteCount;) {
        const unitByteCount = bytes.readUInt32BE(offset);
        bytes.writeUInt32BE(offset === start ? byteCount - 4 : 1, offset);
        offset += 4 + unitByteCount;
      }
      bytes[start + 4] = 14;
    }
    return bytes;
  });
}
