import { clamp } from 'react-native-reanimated';

import type { FrameSize } from '@/components/portrait-frame';
import { MIN_TARGET_SIZE } from '@/constants/theme';
import type { Overlay } from '@/domain/edit';
import { MAX_OVERLAY_SCALE, MIN_OVERLAY_SCALE } from '@/domain/overlay-rules';
import type { OverlaySizes } from '@/features/overlays/use-overlay-requests';
import type { OverlaySize } from '@/pipeline/protocol';

/** An overlay's centre stays this fraction of the frame away from each edge. */
const EDGE_MARGIN = 0.04;
const QUARTER_TURN = Math.PI / 2;
/** A rotation this close to a quarter turn becomes one, so that text is easy to level. */
const ROTATION_SNAP_RADIANS = 0.05;
/** A dragged overlay snaps to a centre line within this many pt. */
const CENTER_SNAP_DISTANCE = 6;
/** The handle is this many pt outside its corner on both axes, so that it covers no picture. */
const HANDLE_OUTSET = 8;
/** The corners that can hold the handle, in order of preference. */
const HANDLE_CORNERS = [
  { x: 1, y: 1 },
  { x: -1, y: 1 },
  { x: 1, y: -1 },
  { x: -1, y: -1 },
];
/** A corner is not used if the frame leaves its handle less of its distance from the centre. */
const MIN_HANDLE_DISTANCE_FRACTION = 0.75;

export const FRAME_CENTER = 0.5;

export type OverlayTransform = Pick<Overlay, 'x' | 'y' | 'scale' | 'rotation'>;

/** In pt, from the top left corner of the preview. */
export interface Point {
  x: number;
  y: number;
}

/** A rectangle around the centre `x`, `y`. */
export interface RotatedBox extends Point, FrameSize {
  rotation: number;
}

/** Keeps an overlay on screen, and within the scale limits. */
export function constrainTransform({ x, y, scale, rotation }: OverlayTransform): OverlayTransform {
  'worklet';
  const levelRotation = Math.round(rotation / QUARTER_TURN) * QUARTER_TURN;
  return {
    x: clamp(x, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clamp(y, EDGE_MARGIN, 1 - EDGE_MARGIN),
    scale: clamp(scale, MIN_OVERLAY_SCALE, MAX_OVERLAY_SCALE),
    rotation: Math.abs(rotation - levelRotation) < ROTATION_SNAP_RADIANS ? levelRotation : rotation,
  };
}

/** Moves `transform` by `offset` from `origin`, and snaps it to the frame's centre lines. */
export function applyMoveDrag(
  transform: OverlayTransform,
  origin: Point,
  frame: FrameSize,
  offset: Point,
): OverlayTransform {
  'worklet';
  const moveAlongAxis = (axis: keyof Point, length: number): number => {
    const position = origin[axis] + offset[axis] / length;
    const distance = Math.abs(position - FRAME_CENTER) * length;
    return distance < CENTER_SNAP_DISTANCE ? FRAME_CENTER : position;
  };
  return constrainTransform({
    ...transform,
    x: moveAlongAxis('x', frame.width),
    y: moveAlongAxis('y', frame.height),
  });
}

function rotatePoint({ x, y }: Point, radians: number): Point {
  'worklet';
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Returns the box of an overlay on the preview, enlarged to a touch target. */
export function getTouchBox(
  { x, y, scale, rotation }: OverlayTransform,
  size: OverlaySize,
  frame: FrameSize,
): RotatedBox {
  'worklet';
  return {
    x: x * frame.width,
    y: y * frame.height,
    width: Math.max(MIN_TARGET_SIZE, size.width * scale * frame.width),
    height: Math.max(MIN_TARGET_SIZE, size.height * scale * frame.width),
    rotation,
  };
}

function containsPoint(box: RotatedBox, point: Point): boolean {
  'worklet';
  const { x, y } = rotatePoint({ x: point.x - box.x, y: point.y - box.y }, -box.rotation);
  return Math.abs(x) <= box.width / 2 && Math.abs(y) <= box.height / 2;
}

/** Returns a corner of `box`, moved inside `frame` as far as a handle needs. */
export function getHandlePosition(box: RotatedBox, frame: FrameSize): Point {
  'worklet';
  const extent = { x: box.width / 2 + HANDLE_OUTSET, y: box.height / 2 + HANDLE_OUTSET };
  const margin = MIN_TARGET_SIZE / 2;
  const positions = HANDLE_CORNERS.map(({ x, y }) => {
    const corner = rotatePoint({ x: x * extent.x, y: y * extent.y }, box.rotation);
    return {
      x: clamp(box.x + corner.x, margin, frame.width - margin),
      y: clamp(box.y + corner.y, margin, frame.height - margin),
    };
  });
  const sufficientDistance = MIN_HANDLE_DISTANCE_FRACTION * Math.hypot(extent.x, extent.y);
  const distances = positions.map(({ x, y }) =>
    Math.min(sufficientDistance, Math.hypot(x - box.x, y - box.y)),
  );
  return positions[distances.indexOf(Math.max(...distances))];
}

/** A touch target around the overlay's centre always belongs to its body. */
export function isOnHandle(
  transform: OverlayTransform,
  size: OverlaySize,
  frame: FrameSize,
  point: Point,
): boolean {
  'worklet';
  const box = getTouchBox(transform, size, frame);
  const target = { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE };
  return (
    containsPoint({ ...getHandlePosition(box, frame), ...target, rotation: 0 }, point) &&
    !containsPoint({ ...box, ...target }, point)
  );
}

/** Scales and rotates `transform` around its centre as its corner handle moves by `offset`. */
export function applyHandleDrag(
  transform: OverlayTransform,
  size: OverlaySize,
  frame: FrameSize,
  offset: Point,
): OverlayTransform {
  'worklet';
  const start = getHandlePosition(getTouchBox(transform, size, frame), frame);
  const end = { x: start.x + offset.x, y: start.y + offset.y };
  const [from, to] = [start, end].map((point) => {
    const x = point.x - transform.x * frame.width;
    const y = point.y - transform.y * frame.height;
    return { distance: Math.max(MIN_TARGET_SIZE / 4, Math.hypot(x, y)), angle: Math.atan2(y, x) };
  });
  return constrainTransform({
    ...transform,
    scale: (transform.scale * to.distance) / from.distance,
    rotation: transform.rotation + to.angle - from.angle,
  });
}

/** The end of the video shows its last frame, so a range that reaches it includes it. */
export function isShownAtPlayhead(
  { startMs, endMs }: Overlay,
  playheadMs: number,
  durationMs: number,
): boolean {
  'worklet';
  return startMs <= playheadMs && Math.min(playheadMs, durationMs - 1) < endMs;
}

/** Returns the front overlay at `point`. */
export function findOverlayAtPoint(
  overlays: readonly Overlay[],
  sizes: OverlaySizes,
  frame: FrameSize,
  point: Point,
): Overlay | undefined {
  'worklet';
  return overlays
    .filter((overlay) => {
      const size = sizes[overlay.id];
      return size !== undefined && containsPoint(getTouchBox(overlay, size, frame), point);
    })
    .at(-1);
}
