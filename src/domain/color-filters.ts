/** Modes that both canvas `globalCompositeOperation` and React Native `mixBlendMode` support. */
export type BlendMode =
  'multiply' | 'screen' | 'overlay' | 'soft-light' | 'color' | 'saturation' | 'lighten' | 'darken';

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
  warm: [{ color: '#FF8F3C', opacity: 0.3, blendMode: 'overlay' }],
  cool: [{ color: '#3C88FF', opacity: 0.3, blendMode: 'overlay' }],
  vivid: [
    { color: '#FFFFFF', opacity: 0.48, blendMode: 'overlay' },
    { color: '#000000', opacity: 1, blendMode: 'soft-light' },
  ],
  fade: [
    { color: '#D8CFC0', opacity: 0.5, blendMode: 'multiply' },
    { color: '#706E78', opacity: 0.55, blendMode: 'screen' },
  ],
  golden: [
    { color: '#FFD460', opacity: 0.4, blendMode: 'overlay' },
    { color: '#FFD470', opacity: 0.42, blendMode: 'multiply' },
  ],
  rose: [
    { color: '#FFB8D0', opacity: 0.35, blendMode: 'multiply' },
    { color: '#FF6496', opacity: 0.22, blendMode: 'screen' },
  ],
  mint: [
    { color: '#58E0B4', opacity: 0.22, blendMode: 'overlay' },
    { color: '#28B496', opacity: 0.18, blendMode: 'screen' },
  ],
  dusk: [
    { color: '#E09A9A', opacity: 0.6, blendMode: 'multiply' },
    { color: '#4020C0', opacity: 0.4, blendMode: 'screen' },
  ],
  ocean: [
    { color: '#88C4D0', opacity: 0.42, blendMode: 'multiply' },
    { color: '#006890', opacity: 0.32, blendMode: 'screen' },
  ],
  sepia: [{ color: '#8A6E4C', opacity: 0.95, blendMode: 'color' }],
  mono: [{ color: '#808080', opacity: 1, blendMode: 'color' }],
  noir: [
    { color: '#808080', opacity: 1, blendMode: 'color' },
    { color: '#000000', opacity: 1, blendMode: 'soft-light' },
    { color: '#FFFFFF', opacity: 0.35, blendMode: 'overlay' },
  ],
};

export function getFilterLayers(colorFilterId: string | null): readonly FilterLayer[] {
  return colorFilterId === null ? [] : (COLOR_FILTERS[colorFilterId] ?? []);
}
