import { type ParsedGif, parseGIF } from 'gifuct-js';

import type { AnimatedImage, AnimationFrame } from './animated-image';

type ParsedFrame = Extract<ParsedGif['frames'][number], { image: unknown }>;
type ColorTable = ParsedGif['gct'];
type GraphicControl = ParsedFrame['gce'];
/** The declarations of gifuct-js omit the local colour table. */
type GifImage = ParsedFrame['image'] & { lct?: ColorTable };

/** Browsers also read 4 as `restore`, which some encoders write. */
const DISPOSALS: Record<number, AnimationFrame['disposal']> = {
  2: 'clear',
  3: 'restore',
  4: 'restore',
};
const SIGNATURE = Array.from('GIF89a', (character) => character.charCodeAt(0));
const EXTENSION_INTRODUCER = 0x21;
const GRAPHIC_CONTROL_LABEL = 0xf9;
const COMMENT_LABEL = 0xfe;
const GRAPHIC_CONTROL_HEADER = [EXTENSION_INTRODUCER, GRAPHIC_CONTROL_LABEL, 4];
const IMAGE_SEPARATOR = 0x2c;
const TRAILER = 0x3b;
const COLOR_TABLE_FLAG = 0x80;
const COLOR_TABLE_SIZE_MASK = 0x07;
const INTERLACE_FLAG = 0x40;
const SCREEN_FLAGS_OFFSET = 10;
const FILE_HEADER_BYTE_COUNT = 13;
/** From the separator to the flags. */
const IMAGE_DESCRIPTOR_BYTE_COUNT = 10;
const MAX_SUB_BLOCK_BYTE_COUNT = 255;

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

/** Returns `data` as sub-blocks, each after its length, and a terminating empty one. */
function encodeSubBlocks(data: number[]): Uint8Array<ArrayBuffer> {
  const blockCount = Math.ceil(data.length / MAX_SUB_BLOCK_BYTE_COUNT);
  const bytes = new Uint8Array(data.length + blockCount + 1);
  for (let index = 0; index < blockCount; index++) {
    const start = index * MAX_SUB_BLOCK_BYTE_COUNT;
    const block = data.slice(start, start + MAX_SUB_BLOCK_BYTE_COUNT);
    bytes[start + index] = block.length;
    bytes.set(block, start + index + 1);
  }
  return bytes;
}

/** The browser decodes the pixels. The decoder of gifuct-js never returns on some invalid codes. */
function createFrame(
  { descriptor, data }: GifImage,
  colorTable: ColorTable,
  control: GraphicControl | undefined,
): AnimationFrame {
  const { left, top, width, height, lct } = descriptor;
  // `colorTable` and `control` have views of the whole file, which `createStill` must not retain.
  const palette = Uint8Array.from(colorTable.flatMap((color) => [...color]));
  const screenFlags = colorTable.length && COLOR_TABLE_FLAG | (Math.log2(colorTable.length) - 1);
  const hasTransparency = control?.extras.transparentColorGiven ?? false;
  const transparentIndex = control?.transparentColorIndex ?? 0;
  return {
    x: left,
    y: top,
    width,
    height,
    delayMs: 10 * (control?.delay ?? 0),
    disposal: DISPOSALS[control?.extras.disposal ?? 0] ?? 'keep',
    isBlended: hasTransparency,
    createStill(rowCount) {
      const size = [width, lct.interlaced ? height : rowCount].flatMap(encodeUint16);
      const header = [
        [...SIGNATURE, ...size, screenFlags, 0, 0, ...palette],
        [...GRAPHIC_CONTROL_HEADER, Number(hasTransparency), 0, 0, transparentIndex, 0],
        [IMAGE_SEPARATOR, 0, 0, 0, 0, ...size, lct.interlaced ? INTERLACE_FLAG : 0],
        [data.minCodeSize],
      ];
      return new Blob(
        [Uint8Array.from(header.flat()), encodeSubBlocks(data.blocks), Uint8Array.of(TRAILER)],
        { type: 'image/gif' },
      );
    },
  };
}

function getColorTableByteCount(flags: number): number {
  return flags & COLOR_TABLE_FLAG ? 3 * 2 ** ((flags & COLOR_TABLE_SIZE_MASK) + 1) : 0;
}

/**
 * Returns a copy of `file` in which every extension but the graphic controls is a comment.
 * gifuct-js stops at an unknown label, where a browser skips the block.
 */
function relabelExtensions(file: Uint8Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(file);
  let offset = FILE_HEADER_BYTE_COUNT + getColorTableByteCount(bytes[SCREEN_FLAGS_OFFSET]);
  while (bytes[offset] === EXTENSION_INTRODUCER || bytes[offset] === IMAGE_SEPARATOR) {
    if (bytes[offset] === IMAGE_SEPARATOR) {
      offset += IMAGE_DESCRIPTOR_BYTE_COUNT;
      offset += getColorTableByteCount(bytes[offset - 1]);
    } else {
      offset++;
      if (bytes[offset] !== GRAPHIC_CONTROL_LABEL) bytes[offset] = COMMENT_LABEL;
    }
    // Sub-blocks follow an extension's label and an image's code size, up to an empty one.
    offset++;
    while (bytes[offset] > 0) offset += 1 + bytes[offset];
    offset++;
  }
  return bytes;
}

/** Returns the frames up to the first block that cannot be read, as a browser does. */
export function parseGif(bytes: Uint8Array): AnimatedImage {
  const gif = parseGIF(relabelExtensions(bytes).buffer);
  const frames: AnimationFrame[] = [];
  let pendingControl: GraphicControl | undefined;
  // Other extensions between a control block and its image put them into separate entries.
  for (const { gce, image } of gif.frames as { gce?: GraphicControl; image?: GifImage }[]) {
    const control = gce ?? pendingControl;
    pendingControl = image ? undefined : control;
    if (!image?.descriptor.width || !image.descriptor.height) continue;
    frames.push(createFrame(image, image.lct ?? gif.gct ?? [], control));
  }
  if (frames.length === 0) throw new RangeError('The file has no frame');
  // Browsers enlarge the picture to hold the first frame, and clip the later ones.
  const [{ x, y, width, height }] = frames;
  return {
    width: Math.max(gif.lsd.width, x + width),
    height: Math.max(gif.lsd.height, y + height),
    frames,
  };
}
