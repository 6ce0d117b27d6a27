/** Reads and edits the syntax elements of one H.264 NAL unit (ITU-T H.264, sections 7.3 and 9.1). */

const EMULATION_PREVENTION_BYTE = 3;
const MAX_EXP_GOLOMB_ZERO_COUNT = 31;

function removeEmulationPrevention(nalUnit: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(nalUnit.length);
  let length = 0;
  for (let index = 0, zeroCount = 0; index < nalUnit.length; index++) {
    const byte = nalUnit[index];
    if (zeroCount < 2 || byte !== EMULATION_PREVENTION_BYTE) bytes[length++] = byte;
    zeroCount = byte === 0 ? zeroCount + 1 : 0;
  }
  return bytes.subarray(0, length);
}

function addEmulationPrevention(bytes: Uint8Array): Uint8Array {
  const nalUnit = new Uint8Array(Math.ceil(1.5 * bytes.length));
  let length = 0;
  for (let index = 0, zeroCount = 0; index < bytes.length; index++) {
    const byte = bytes[index];
    if (zeroCount === 2 && byte <= EMULATION_PREVENTION_BYTE) {
      nalUnit[length++] = EMULATION_PREVENTION_BYTE;
      zeroCount = 0;
    }
    nalUnit[length++] = byte;
    zeroCount = byte === 0 ? zeroCount + 1 : 0;
  }
  return nalUnit.subarray(0, length);
}

/** Returns the lowest `bitCount` bits of `value` as binary digits: u(n). */
export function encodeBits(value: number, bitCount: number): string {
  return (value % 2 ** bitCount).toString(2).padStart(bitCount, '0');
}

/** Returns the Exp-Golomb code of `value` as binary digits: ue(v). */
export function encodeExpGolomb(value: number): string {
  const digits = (value + 1).toString(2);
  return digits.padStart(2 * digits.length - 1, '0');
}

export class Bitstream {
  /** In bits, from the start of the NAL unit. Reading starts after its header byte. */
  position = 8;
  private readonly bytes: Uint8Array;
  private readonly replacements: { start: number; end: number; digits: string }[] = [];

  constructor(nalUnit: Uint8Array) {
    this.bytes = removeEmulationPrevention(nalUnit);
  }

  readFlag(): boolean {
    if (this.position >= 8 * this.bytes.length) {
      throw new RangeError(`position (${this.position}) is past the end of the NAL unit`);
    }
    return this.getBit(this.position++) === 1;
  }

  readBits(bitCount: number): number {
    let value = 0;
    for (let index = 0; index < bitCount; index++) value = 2 * value + Number(this.readFlag());
    return value;
  }

  /** Reads ue(v). It also skips se(v), which has the same length. */
  readExpGolomb(): number {
    let zeroCount = 0;
    while (!this.readFlag()) {
      if (++zeroCount > MAX_EXP_GOLOMB_ZERO_COUNT) {
        throw new RangeError(`Invalid Exp-Golomb code at position ${this.position}`);
      }
    }
    return 2 ** zeroCount - 1 + this.readBits(zeroCount);
  }

  skipExpGolombs(count: number): void {
    for (let index = 0; index < count; index++) this.readExpGolomb();
  }

  /** Replaces the bits that `readField` reads by the binary digits that it returns. */
  replaceField(readField: () => string): void {
    const start = this.position;
    const digits = readField();
    this.replacements.push({ start, end: this.position, digits });
  }

  /** Replaces the padding up to the next byte by as many 1 bits as align the edited stream. */
  realignWithOnes(): void {
    const paddingBitCount = -(this.position + this.countAddedBits()) & 7;
    this.replaceField(() => {
      this.readBits(-this.position & 7);
      return '1'.repeat(paddingBitCount);
    });
  }

  /** Returns the NAL unit with its replacements. */
  serialize(): Uint8Array {
    const { bytes } = this;
    let stopBitEnd = 8 * bytes.length;
    while (stopBitEnd > 0 && this.getBit(stopBitEnd - 1) === 0) stopBitEnd--;
    const output = new Uint8Array(Math.ceil((stopBitEnd + this.countAddedBits()) / 8));
    let readPosition = 0;
    let writePosition = 0;

    const writeBit = (bit: number): void => {
      output[writePosition >> 3] |= bit << (7 - (writePosition++ & 7));
    };
    const copyUntil = (end: number): void => {
      while (readPosition < end && writePosition & 7) writeBit(this.getBit(readPosition++));
      const byteCount = (end - readPosition) >> 3;
      const [from, to, shift] = [readPosition >> 3, writePosition >> 3, readPosition & 7];
      for (let index = 0; index < byteCount; index++) {
        output[to + index] =
          (bytes[from + index] << shift) | (bytes[from + index + 1] >> (8 - shift));
      }
      readPosition += 8 * byteCount;
      writePosition += 8 * byteCount;
      while (readPosition < end) writeBit(this.getBit(readPosition++));
    };

    for (const { start, end, digits } of this.replacements) {
      copyUntil(start);
      for (const digit of digits) writeBit(Number(digit));
      readPosition = end;
    }
    copyUntil(stopBitEnd);
    return addEmulationPrevention(output);
  }

  private getBit(position: number): number {
    return (this.bytes[position >> 3] >> (7 - (position & 7))) & 1;
  }

  private countAddedBits(): number {
    return this.replacements.reduce(
      (count, { start, end, digits }) => count + digits.length - (end - start),
      0,
    );
  }
}
