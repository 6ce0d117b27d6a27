/** The bytes before each NAL unit of a packet. Tracks with another length size are not copied. */
export const LENGTH_BYTE_COUNT = 4;

export const NAL_UNIT_TYPES = { slice: 1, idrSlice: 5, sps: 7, pps: 8 } as const;

export function getNalUnitType(nalUnit: Uint8Array): number {
  return nalUnit[0] & 0x1f;
}

export function isIdrSlice(nalUnit: Uint8Array): boolean {
  return getNalUnitType(nalUnit) === NAL_UNIT_TYPES.idrSlice;
}

export function isSlice(nalUnit: Uint8Array): boolean {
  return getNalUnitType(nalUnit) === NAL_UNIT_TYPES.slice || isIdrSlice(nalUnit);
}

export function isParameterSet(nalUnit: Uint8Array): boolean {
  const type = getNalUnitType(nalUnit);
  return type === NAL_UNIT_TYPES.sps || type === NAL_UNIT_TYPES.pps;
}

export function includesNalUnit(nalUnits: readonly Uint8Array[], nalUnit: Uint8Array): boolean {
  return nalUnits.some(
    (other) =>
      other.length === nalUnit.length && other.every((byte, index) => byte === nalUnit[index]),
  );
}

/** Returns views of the NAL units of `packet`; none if their lengths exceed its size. */
export function splitNalUnits(packet: Uint8Array): Uint8Array[] {
  const view = new DataView(packet.buffer, packet.byteOffset, packet.byteLength);
  const nalUnits: Uint8Array[] = [];
  let offset = 0;
  while (offset + LENGTH_BYTE_COUNT <= packet.length) {
    const start = offset + LENGTH_BYTE_COUNT;
    offset = start + view.getUint32(offset);
    if (offset > start) nalUnits.push(packet.subarray(start, offset));
  }
  return offset <= packet.length ? nalUnits : [];
}

export function joinNalUnits(nalUnits: readonly Uint8Array[]): Uint8Array {
  const packet = new Uint8Array(
    nalUnits.reduce((byteCount, { length }) => byteCount + LENGTH_BYTE_COUNT + length, 0),
  );
  let offset = 0;
  for (const nalUnit of nalUnits) {
    new DataView(packet.buffer).setUint32(offset, nalUnit.length);
    packet.set(nalUnit, offset + LENGTH_BYTE_COUNT);
    offset += LENGTH_BYTE_COUNT + nalUnit.length;
  }
  return packet;
}
