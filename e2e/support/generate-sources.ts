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

/** Returns a copy of an MP4 whose audio packets from `startIndex` until `endIndex` are zeroed. */
export function zeroAudioPackets(filePath, startIndex, endIndex = startIndex + 1) {
  return deriveFile(filePath, ['zeroed audio', startIndex, endIndex], (bytes) => {
    const args = ['-select_streams', 'a', '-show_entries', 'packet=pos,size', filePath];
    for (const { pos, size } of runFfprobe(args).packets.slice(startIndex, endIndex)) {
      bytes.fill(0, Number(pos), Number(pos) + Number(size));
    }
    return bytes;
  });
}

/**
 * Returns a copy of an MP4 from ffmpeg, with `moov` last, in which every track has the edit list
 * `entries`. Each is `[startMs, durationMs, rate]`; a null `startMs` is an empty edit.
 */
export function setEditList(filePath, entries) {
  return deriveFile(filePath, ['edit list', entries], (bytes) => {
    const findBox = (type, endOffset) => bytes.lastIndexOf(type, endOffset) - 4;
    const movieOffset = findBox('moov');
    for (let offset = findBox('elst'); offset > movieOffset; offset = findBox('elst', offset)) {
      const ticksPerMs = bytes.readUInt32BE(bytes.indexOf('mdhd', offset) + 16) / 1000;
      const delayTicks = bytes.readInt32BE(offset + 20);
      const fields = entries.flatMap(([startMs, durationMs, rate = 1]) => [
        durationMs,
        startMs === null ? -1 : delayTicks + Math.round(startMs * ticksPerMs),
        rate * 2 ** 16,
      ]);
      const content = Buffer.from(Int32Array.of(entries.length, ...fields).buffer).swap32();
      const endOffset = offset + bytes.readUInt32BE(offset);
      for (const type of ['moov', 'trak', 'edts', 'elst']) {
        const boxOffset = findBox(type, offset + 4);
        const addedByteCount = offset + 12 + content.length - endOffset;
        bytes.writeUInt32BE(bytes.readUInt32BE(boxOffset) + addedByteCount, boxOffset);
      }
      bytes = Buffer.concat([bytes.subarray(0, offset + 12), content, bytes.subarray(endOffset)]);
    }
    return bytes;
  });
}
