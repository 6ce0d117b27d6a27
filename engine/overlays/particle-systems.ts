import {
  CONFETTI,
  FLOWERS,
  HEARTS,
  KISSES,
  PETALS,
  type Shape,
  SNOW_CRYSTALS,
  SNOW_DOTS,
  STREAMERS,
} from './particle-shapes';

/** The values for the farthest and the nearest particle. */
export type Range = readonly [number, number];

/** Lengths are in reference pixels. */
export interface ParticleGroup {
  shapes: readonly Shape[];
  count: number;
  motion: 'fall' | 'rise' | 'stamp';
  radius: Range;
  lifetimeMs: Range;
  opacity: Range;
  /** Amplitude of the sideways oscillation. */
  sway: number;
  /** Largest deviation from upright, in radians. */
  tilt: number;
  /** Largest number of turns per second in the plane of the picture. */
  spinHz: number;
  /** Mean number of turns per second around the particle's own long axis. */
  flipHz: number;
}

const DEFAULTS = {
  motion: 'fall',
  opacity: [1, 1],
  sway: 0,
  tilt: 0,
  spinHz: 0,
  flipHz: 0,
} as const;

/** The particle groups of each catalogue animation, bottom first. */
export const PARTICLE_SYSTEMS: Partial<Record<string, readonly ParticleGroup[]>> = {
  hearts: [
    {
      ...DEFAULTS,
      shapes: HEARTS,
      count: 28,
      motion: 'rise',
      radius: [26, 84],
      lifetimeMs: [8000, 4600],
      opacity: [0.8, 1],
      sway: 44,
      tilt: 0.3,
    },
  ],
  confetti: [
    {
      ...DEFAULTS,
      shapes: CONFETTI,
      count: 72,
      radius: [16, 34],
      lifetimeMs: [6400, 3400],
      sway: 26,
      spinHz: 0.7,
      flipHz: 0.9,
    },
    {
      ...DEFAULTS,
      shapes: STREAMERS,
      count: 10,
      radius: [40, 64],
      lifetimeMs: [5600, 4200],
      sway: 30,
      spinHz: 0.35,
      flipHz: 0.4,
    },
  ],
  snow: [
    {
      ...DEFAULTS,
      shapes: SNOW_DOTS,
      count: 80,
      radius: [6, 19],
      lifetimeMs: [15_000, 7000],
      opacity: [0.7, 1],
      sway: 22,
    },
    {
      ...DEFAULTS,
      shapes: SNOW_CRYSTALS,
      count: 9,
      radius: [24, 52],
      lifetimeMs: [11_000, 7000],
      opacity: [0.8, 1],
      sway: 36,
      spinHz: 0.15,
    },
  ],
  flowers: [
    {
      ...DEFAULTS,
      shapes: FLOWERS,
      count: 18,
      radius: [32, 82],
      lifetimeMs: [11_000, 6400],
      sway: 36,
      spinHz: 0.2,
    },
  ],
  petals: [
    {
      ...DEFAULTS,
      shapes: PETALS,
      count: 36,
      radius: [24, 54],
      lifetimeMs: [10_000, 5400],
      opacity: [0.85, 1],
      sway: 70,
      tilt: 0.7,
      spinHz: 0.2,
      flipHz: 0.3,
    },
  ],
  kisses: [
    {
      ...DEFAULTS,
      shapes: KISSES,
      count: 11,
      motion: 'stamp',
      radius: [58, 128],
      lifetimeMs: [2200, 2900],
      tilt: 0.55,
    },
  ],
};
