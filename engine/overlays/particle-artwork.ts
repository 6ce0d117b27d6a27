import { type Artwork, REFERENCE_SIZE } from './artwork';
import { PARTICLE_SYSTEMS, type ParticleGroup, type Range } from './particle-systems';
import type { CanvasContext } from '../compositor/canvas';
import { FULL_TURN } from '../effects/geometry';

/** Multiples of these irrational numbers, modulo 1, are evenly spread. */
const SEQUENCE_STEPS = { column: Math.SQRT2, row: Math.sqrt(3), age: (1 + Math.sqrt(5)) / 2 };
/** The fraction of its lifetime over which a moving particle fades in, and out. */
const FADE_FRACTION = 0.05;
/** The fraction of its lifetime over which a stamped particle shrinks to scale 1. */
const SCALE_IN_FRACTION = 0.14;

function mixHash(hash: number, value: number): number {
  let mixed = Math.imul(hash ^ value, 0x9e3779b1);
  mixed = Math.imul(mixed ^ (mixed >>> 15), 0x85ebca6b);
  return mixed ^ (mixed >>> 13);
}

/** Returns a generator of numbers in [0, 1) that depend only on `seeds`. */
function createRandom(...seeds: number[]): () => number {
  const hash = seeds.reduce(mixHash, 1);
  let callCount = 0;
  return () => (mixHash(mixHash(hash, callCount++), 1) >>> 0) / 2 ** 32;
}

function interpolateRange([start, end]: Range, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the vertical position as a fraction of the frame, at `age` from 0 to 1. */
function getPose(
  motion: ParticleGroup['motion'],
  age: number,
  restingY: number,
): { y: number; scale: number; opacity: number } {
  const edgeOpacity = Math.min(1, age / FADE_FRACTION, (1 - age) / FADE_FRACTION);
  const fadeOutOpacity = Math.min(edgeOpacity, 4 * (1 - age));
  switch (motion) {
    case 'fall':
      return { y: age, scale: 1, opacity: edgeOpacity };
    case 'rise':
      return { y: 1 - age, scale: 1 - (1 - age) ** 14, opacity: fadeOutOpacity };
    case 'stamp': {
      const scale = 1 + 0.5 * Math.max(0, 1 - age / SCALE_IN_FRACTION) ** 3;
      return { y: restingY - 0.03 * age ** 3, scale, opacity: fadeOutOpacity };
    }
  }
}

/** A particle respawns at the end of its lifetime, with a new position, shape and colour. */
function drawParticle(
  context: CanvasContext,
  group: ParticleGroup,
  seed: number,
  index: number,
  elapsedMs: number,
): void {
  // Later particles are nearer: larger, faster and more opaque.
  const depth = (index / (group.count - 1)) ** 1.6;
  const lifetimeMs = interpolateRange(group.lifetimeMs, depth);
  const offset = createRandom(seed)();
  const elapsedLifetimes = elapsedMs / lifetimeMs + offset + index * SEQUENCE_STEPS.age;
  const generation = Math.floor(elapsedLifetimes);
  const age = elapsedLifetimes - generation;
  const ageSeconds = (age * lifetimeMs) / 1000;

  const getRandom = createRandom(seed, index, generation);
  const getSignedRandom = (): number => 2 * getRandom() - 1;
  const getWave = (frequencyHz: number): number =>
    Math.sin(FULL_TURN * (getRandom() + frequencyHz * (0.6 + 0.8 * getRandom()) * ageSeconds));

  const radius = interpolateRange(group.radius, depth);
  const sway = group.sway * (0.5 + depth / 2);
  const margin = radius + sway;
  const column = (offset + index * SEQUENCE_STEPS.column + 0.15 * getRandom()) % 1;
  const x = interpolateRange([margin, REFERENCE_SIZE.width - margin], column);
  const row = (offset + index * SEQUENCE_STEPS.row + 0.15 * getRandom()) % 1;
  const { y, scale, opacity } = getPose(group.motion, age, 0.09 + 0.84 * row);
  const swayWave = getWave(0.3);
  const tiltWave = group.motion === 'stamp' ? getSignedRandom() : swayWave;
  const spinTurns = group.spinHz && getRandom() + group.spinHz * getSignedRandom() * ageSeconds;
  const flipScale = group.flipHz ? 0.25 + 0.75 * Math.abs(getWave(group.flipHz)) : 1;

  context.save();
  context.globalAlpha = opacity * interpolateRange(group.opacity, depth);
  context.translate(x + sway * swayWave, y * REFERENCE_SIZE.height);
  context.rotate(group.tilt * tiltWave + FULL_TURN * spinTurns);
  context.scale(radius * scale * flipScale, radius * scale);
  for (const { path, color } of group.shapes[Math.floor(getRandom() * group.shapes.length)]) {
    context.fillStyle = color;
    context.fill(path);
  }
  context.restore();
}

/** Returns particles that fill the frame and depend only on `overlayId` and time. */
export function createParticleArtwork(assetId: string): Artwork {
  const groups = PARTICLE_SYSTEMS[assetId];
  if (!groups) throw new RangeError(`assetId (${assetId}) is not an animation`);
  return {
    ...REFERENCE_SIZE,
    frames: null,
    drawContent(context, elapsedMs, overlayId) {
      const seed = Array.from(overlayId, (character) => character.charCodeAt(0)).reduce(mixHash, 1);
      for (const [groupIndex, group] of groups.entries()) {
        for (let index = 0; index < group.count; index++) {
          drawParticle(context, group, seed + groupIndex, index, elapsedMs);
        }
      }
    },
  };
}
