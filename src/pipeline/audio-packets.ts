/** The byte count as a uint32, and then `durationMs` as a float64. */
const HEADER_BYTE_COUNT = 12;

export interface AudioPacket {
  data: Uint8Array;
  /** How long it decodes to. */
  durationMs: number;
}

/** Packs `packets` into one payload for the bridge. */
export function serializeAudioPackets(packets: readonly AudioPacket[]): Uint8Array {
  const bytes = new Uint8Array(
    packets.reduce((byteCount, { data }) => byteCount + HEADER_BYTE_COUNT + data.length, 0),
  );
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const { data, durationMs } of packets) {
    view.setUint32(offset, data.length);
    view.setFloat64(offset + 4, durationMs);
    bytes.set(data, offset + HEADER_BYTE_COUNT);
    offset += HEADER_BYTE_COUNT + data.length;
  }
  return bytes;
}

export function deserializeAudioPackets(bytes: Uint8Array): AudioPacket[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const packets: AudioPacket[] = [];
  for (let offset = 0; offset < bytes.length;) {
    const dataOffset = offset + HEADER_BYTE_COUNT;
    const data = bytes.subarray(dataOffset, dataOffset + view.getUint32(offset));
    packets.push({ data, durationMs: view.getFloat64(offset + 4) });
    offset = dataOffset + data.length;
  }
  return packets;
}
