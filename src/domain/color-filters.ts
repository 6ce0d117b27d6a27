/** Modes that both canvas `globalCompositeOperation` and React Native `mixBlendMode` support. */
export type BlendMode =
  'multiply' | 'screen' | 'overlay' | 'soft-light' | 'color' | 'saturation' | 'lighten' | 'darken';

export interface FilterLayer {
  color: string;
  /** 0 to 1. */
  opacity: number;
  blendMode: BlendMode;
}

/** Layers of each catalogue filter, bottom first. */
const COLOR_FILTERS: Record<string, readonly FilterLayer[]> = {
  warm: [{ color: '#FF9A3C', opacity: 0.5, blendMode: 'overlay' }],
  cool: [{ color: '#3C8CFF', opacity: 0.5, blendMode: 'overlay' }],
  vivid: [{ color: '#FF0000', opacity: 0.25, blendMode: 'saturation' }],
  fade: [{ color: '#5A5560', opacity: 0.8, blendMode: 'screen' }],
  golden: [{ color: '#FFD24A', opacity: 0.6, blendMode: 'multiply' }],
  rose: [{ color: '#FF4F9A', opacity: 0.35, blendMode: 'screen' }],
  mint: [{ color: '#3CF0B4', opacity: 0.45, blendMode: 'overlay' }],
  dusk: [{ color: '#8A6CE0', opacity: 0.65, blendMode: 'multiply' }],
  ocean: [{ color: '#0A84B8', opacity: 0.65, blendMode: 'color' }],
  sepia: [{ color: '#8A6A42', opacity: 0.95, blendMode: 'color' }],
  mono: [{ color: '#808080', opacity: 1, blendMode: 'color' }],
  noir: [
    { color: '#808080', opacity: 1, blendMode: 'color' },
    { color: '#202020', opacity: 0.8, blendMode: 'overlay' },
  ],
};

export function getFilterLayers(colorFilterId: string | null): readonly FilterLayer[] {
  return colorFilterId === null ? [] : (COLOR_FILTERS[colorFilterId] ?? []);
}
