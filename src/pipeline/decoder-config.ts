import { toBase64 } from '@exodus/bytes/base64.js';

export function getDescriptionBytes({
  description,
}: VideoDecoderConfig | AudioDecoderConfig): Uint8Array {
  if (!description) return new Uint8Array();
  return ArrayBuffer.isView(description)
    ? new Uint8Array(description.buffer, description.byteOffset, description.byteLength)
    : new Uint8Array(description);
}

/** Returns a string that is equal for byte-identical decoder configurations. */
export function serializeDecoderConfig(config: VideoDecoderConfig | AudioDecoderConfig): string {
  return JSON.stringify({ ...config, description: toBase64(getDescriptionBytes(config)) });
}
