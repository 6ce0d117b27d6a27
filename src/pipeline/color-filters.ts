/** Modes that both canvas `globalCompositeOperation` and React Native `mixBlendMode` support. */
export type BlendMode =
  | 'multiply'
  | 'screen'
  | 'overlay'
  | 'soft-light'
  | 'color'
  | 'saturation'
  | 'lighten'
  | 'darken'
  | 'color-burn'
  | 'color-dodge';

export interface FilterLayer {
  color: string;
  /** 0 to 1. */
  opacity: number;
  blendMode: BlendMode;
}

/**
 * Layers of each catalogue filter, bottom first. A layer is one pass over the frame, and
 * `soft-light` and `color` cost three times as much as the other modes. `saturation` cannot raise
 * saturation: it turns the noise in near-greys into patches of colour.
 */
const COLOR_FILTERS: Record<string, readonly FilterLayer[]> = {
  warm: [{ color: '#FF8A3C', opacity: 0.25, blendMode: 'overlay' }],
  cool: [{ color: '#508CFF', opacity: 0.24, blendMode: 'overlay' }],
  // A grey burn and dodge stretch the tonal range, which raises chroma and keeps hue.
  vivid: [
    { color: '#C8C8C8', opacity: 0.55, blendMode: 'color-burn' },
    { color: '#303030', opacity: 0.7, blendMode: 'color-dodge' },
  ],
  fade: [
    { color: '#D8CFC0', opacity: 0.45, blendMode: 'multiply' },
    { color: '#706E78', opacity: 0.45, blendMode: 'screen' },
  ],
  golden: [
    { color: '#503810', opacity: 0.5, blendMode: 'color-dodge' },
    { color: '#FFD48C', opacity: 0.42, blendMode: 'multiply' },
  ],
  rose: [
    { color: '#FFB8D0', opacity: 0.28, blendMode: 'multiply' },
    { color: '#FF6496', opacity: 0.17, blendMode: 'screen' },
  ],
  mint: [
    { color: '#88F0E8', opacity: 0.2, blendMode: 'overlay' },
    { color: '#D0FFEE', opacity: 0.28, blendMode: 'multiply' },
  ],
  dusk: [
    { color: '#D8A094', opacity: 0.5, blendMode: 'multiply' },
    { color: '#3020B0', opacity: 0.26, blendMode: 'screen' },
  ],
  ocean: [
    { color: '#CCEAF8', opacity: 0.62, blendMode: 'color-burn' },
    { color: '#A8D8F0', opacity: 0.3, blendMode: 'multiply' },
  ],
  sepia: [{ color: '#86704F', opacity: 0.92, blendMode: 'color' }],
  mono: [{ color: '#808080', opacity: 1, blendMode: 'color' }],
  noir: [
    { color: '#808080', opacity: 1, blendMode: 'color' },
    { color: '#ACACAC', opacity: 0.5, blendMode: 'color-burn' },
  ],
};

export function getFilterLayers(colorFilterId: string | null): readonly FilterLayer[] {
  return colorFilterId === null ? [] : (COLOR_FILTERS[colorFilterId] ?? []);
}

const VIGNETTE_INNER_RADIUS = 0.3;
const VIGNETTE_CORNER_OPACITY = 0.75;
const VIGNETTE_STOP_COUNT = 17;

/** Stops of a black elliptical gradient. Offset 0 is the picture's centre and 1 its corners. */
export const VIGNETTE_STOPS: readonly { offset: number; opacity: number }[] = Array.from(
  { length: VIGNETTE_STOP_COUNT },
  (_, index) => {
    const progress = index / (VIGNETTE_STOP_COUNT - 1);
    return {
      offset: 1 - (1 - VIGNETTE_INNER_RADIUS) * (1 - progress),
      opacity: VIGNETTE_CORNER_OPACITY * Math.sin((progress ** 1.25 * Math.PI) / 2) ** 2,
    };
  },
);
