/**
 * A file has three clocks. Track time is that of its packets. Playback time is that of a player,
 * which applies the edit list. Trim points are playback times counted from a segment's origin.
 */
import type { Segment, TimeRange } from '@/domain/edit';
import { OUTPUT_FRAME_RATE, type SegmentTiming, TIMESTAMP_TOLERANCE_MS } from '@/pipeline/plan';
import type { TrackRange } from '@/pipeline/protocol';

/** Less sound than this before or after the picture is encoder delay or padding. */
const MIN_AUDIO_OVERHANG_MS = 100;
/** The shortest range of track time that selects a frame. */
const HELD_RANGE_MS = 2 * TIMESTAMP_TOLERANCE_MS;
/** One AAC packet at 44.1 kHz, which is the precision of copying. */
const STORED_AUDIO_TOLERANCE_MS = 24;

/** Times are playback times, and durations are whole ms. */
export interface SourceTimeline {
  /** Where the picture or the sound starts, whichever is first. */
  originMs: number;
  /** From `originMs` to the end of the picture or the sound, whichever is last. */
  durationMs: number;
  /** The origin of a segment whose `timeOrigin` is `firstFrame`. */
  firstFrameMs: number;
  /** From `firstFrameMs` to the end of the last frame. */
  pictureDurationMs: number;
  /** Not empty. Before, between and after these ranges a frame is held. */
  videoRanges: TrackRange[];
  /** Null without sound. */
  audioStartMs: number | null;
  /** Where the sound is that of one track, whose time equals playback time. */
  storedAudioRange: TimeRange | null;
}

/** A track's edit list, and the track times at which its packets start and end. */
export interface TrackExtent extends TimeRange {
  ranges: readonly TrackRange[];
}

export function convertToTrackTime(range: TrackRange, playbackTimeMs: number): number {
  return range.trackStartMs + (playbackTimeMs - range.startMs) * range.rate;
}

/** `range.rate` must not be 0. */
export function convertToPlaybackTime(range: TrackRange, trackTimeMs: number): number {
  return range.startMs + (trackTimeMs - range.trackStartMs) / range.rate;
}

/** Returns the parts of `ranges` that are within the playback times of `bounds`. */
export function clipRanges(ranges: readonly TrackRange[], bounds: TimeRange): TrackRange[] {
  return ranges.flatMap((range) => {
    const startMs = Math.max(range.startMs, bounds.startMs);
    const endMs = Math.min(range.endMs, bounds.endMs);
    const trackStartMs = convertToTrackTime(range, startMs);
    return startMs < endMs ? [{ ...range, startMs, endMs, trackStartMs }] : [];
  });
}

/** Returns the parts of an edit list for which the track has packets. */
export function listPlayableRanges({ ranges, startMs, endMs }: TrackExtent): TrackRange[] {
  return ranges.flatMap((range) =>
    clipRanges(
      [range],
      range.rate === 0
        ? range
        : {
            startMs: convertToPlaybackTime(range, startMs),
            endMs: convertToPlaybackTime(range, endMs),
          },
    ),
  );
}

export function createSourceTimeline(
  video: TrackExtent,
  audioTracks: readonly TrackExtent[],
): SourceTimeline {
  const videoRanges = listPlayableRanges(video);
  if (videoRanges.length === 0) throw new RangeError('The video track shows no frame');
  const pictureStartMs = videoRanges[0].startMs;
  const pictureEndMs = videoRanges[videoRanges.length - 1].endMs;
  const audioRanges = audioTracks.flatMap(listPlayableRanges);
  const audioStartMs = audioRanges.reduce((min, { startMs }) => Math.min(min, startMs), Infinity);
  const audioEndMs = audioRanges.reduce((max, { endMs }) => Math.max(max, endMs), 0);

  const originMs =
    pictureStartMs - audioStartMs < MIN_AUDIO_OVERHANG_MS ? pictureStartMs : audioStartMs;
  const endMs = audioEndMs - pictureEndMs < MIN_AUDIO_OVERHANG_MS ? pictureEndMs : audioEndMs;
  const firstFrameMs = Math.min(pictureStartMs, Math.max(0, video.startMs));
  const firstAudioRange = audioTracks.length === 1 ? audioTracks[0].ranges.at(0) : undefined;
  return {
    originMs,
    durationMs: Math.round(endMs - originMs),
    firstFrameMs,
    pictureDurationMs: Math.round(pictureEndMs - firstFrameMs),
    videoRanges,
    audioStartMs: audioRanges.length > 0 ? audioStartMs : null,
    storedAudioRange: firstAudioRange?.rate === 1 ? firstAudioRange : null,
  };
}

/** Returns the playback time of trim point 0. */
export function getOriginMs(source: SourceTimeline, timeOrigin?: Segment['timeOrigin']): number {
  return timeOrigin === 'firstFrame' ? source.firstFrameMs : source.originMs;
}

/** Returns the times of the frame that is shown, or held, at `playbackTimeMs`. */
export function locateFrame(
  { videoRanges }: SourceTimeline,
  playbackTimeMs: number,
): { playbackTimeMs: number; trackTimeMs: number } {
  const range = videoRanges.findLast(({ startMs }) => startMs <= playbackTimeMs) ?? videoRanges[0];
  const timeMs = Math.max(range.startMs, Math.min(playbackTimeMs, range.endMs - HELD_RANGE_MS));
  return { playbackTimeMs: timeMs, trackTimeMs: convertToTrackTime(range, timeMs) };
}

/** Returns ranges that cover `bounds` without a gap. Those that hold a frame have rate 0. */
function listShownRanges(source: SourceTimeline, bounds: TimeRange): TrackRange[] {
  const ranges: TrackRange[] = [];
  function holdFrameUntil(endMs: number): void {
    const startMs = ranges.at(-1)?.endMs ?? bounds.startMs;
    if (startMs >= endMs) return;
    const { trackTimeMs } = locateFrame(source, startMs);
    ranges.push({ startMs, endMs, trackStartMs: trackTimeMs, rate: 0 });
  }
  for (const range of clipRanges(source.videoRanges, bounds)) {
    holdFrameUntil(range.startMs);
    ranges.push(range);
  }
  holdFrameUntil(bounds.endMs);
  return ranges;
}

/**
 * Converts `timing` from playback time to pieces in track time, which cover the same output range.
 * A piece shorter than an output frame leaves its time to a neighbour.
 */
export function mapToVideoTrack(
  source: SourceTimeline,
  timing: SegmentTiming,
): (SegmentTiming & { isHeld: boolean })[] {
  const { fileId, sourceStartMs, sourceEndMs, speedFactor } = timing;
  const pieces: ReturnType<typeof mapToVideoTrack> = [];
  for (const range of listShownRanges(source, { startMs: sourceStartMs, endMs: sourceEndMs })) {
    const outputStartMs = pieces.at(-1)?.outputEndMs ?? timing.outputStartMs;
    const endMs = timing.outputStartMs + Math.round((range.endMs - sourceStartMs) / speedFactor);
    const isLast = timing.outputEndMs - endMs < 1000 / OUTPUT_FRAME_RATE;
    if (!isLast && endMs - outputStartMs < 1000 / OUTPUT_FRAME_RATE) continue;
    const outputEndMs = isLast ? timing.outputEndMs : endMs;
    const isHeld = range.rate === 0;
    pieces.push({
      fileId,
      sourceStartMs: range.trackStartMs,
      sourceEndMs: convertToTrackTime(range, range.endMs) + (isHeld ? HELD_RANGE_MS : 0),
      outputStartMs,
      outputEndMs,
      speedFactor: isHeld
        ? HELD_RANGE_MS / (outputEndMs - outputStartMs)
        : speedFactor * range.rate,
      isHeld,
    });
    if (isLast) break;
  }
  return pieces;
}

/** Tells whether the sound of `segment` is one track's packets at their own timestamps. */
export function isStoredAudioRange(
  { storedAudioRange: range }: SourceTimeline,
  segment: SegmentTiming,
): boolean {
  return (
    range !== null &&
    segment.sourceStartMs >= range.startMs - STORED_AUDIO_TOLERANCE_MS &&
    segment.sourceEndMs <= range.endMs + STORED_AUDIO_TOLERANCE_MS
  );
}
