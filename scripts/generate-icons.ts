/** Draws the app icon, the Android adaptive icon, the splash image and the favicon. */
import sharp from 'sharp';

import { DARK_PALETTE, SPEED_COLORS } from '@/constants/theme';

import { writeProjectFile } from './project-files';

const RING_RADIUS = 300;
/** The mark is a record button whose ring is three clips, one in each speed's colour. */
const RING_ARCS = [
  { startDegrees: 11, endDegrees: 151, color: SPEED_COLORS.medium },
  { startDegrees: 173, endDegrees: 273, color: SPEED_COLORS.slow },
  { startDegrees: 295, endDegrees: 349, color: SPEED_COLORS.fast },
];

const IMAGES = [
  { name: 'icon', size: 1024, scale: 1, isOpaque: true },
  { name: 'adaptive-icon', size: 1024, scale: 0.7, isOpaque: false },
  { name: 'splash-icon', size: 512, scale: 1.45, isOpaque: false },
  { name: 'favicon', size: 48, scale: 1.45, isOpaque: false },
];

function formatRingPoint(degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${RING_RADIUS * Math.sin(radians)} ${-RING_RADIUS * Math.cos(radians)}`;
}

function createSvg(size: number, scale: number): string {
  const arcs = RING_ARCS.map(({ startDegrees, endDegrees, color }) => {
    const arc = `A ${RING_RADIUS} ${RING_RADIUS} 0 0 1 ${formatRingPoint(endDegrees)}`;
    return `<path d="M ${formatRingPoint(startDegrees)} ${arc}" stroke="${color}"/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
    <g transform="scale(${scale})" fill="none" stroke-width="76" stroke-linecap="round">
      ${arcs.join('')}<circle r="190" fill="${DARK_PALETTE.accent}"/>
    </g>
  </svg>`;
}

for (const { name, size, scale, isOpaque } of IMAGES) {
  void sharp(Buffer.from(createSvg(size, scale)))
    .flatten(isOpaque && { background: DARK_PALETTE.black })
    .png()
    .toBuffer()
    .then((bytes) => writeProjectFile(`assets/images/${name}.png`, bytes));
}
