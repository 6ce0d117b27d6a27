import { lightFormat } from 'date-fns/lightFormat';

/** The flat directories of app storage, relative to the document directory. */
export const DIRECTORIES = {
  recordings: 'recordings',
  imports: 'imports',
  thumbnails: 'thumbnails',
  media: 'media',
  avatars: 'avatars',
  renders: 'renders',
  /** Each post's thumbnail, named like its video. Posts of schemaVersion 1 have the video here. */
  posts: 'posts',
  /** Empty markers, named like the recordings that the camera is writing. */
  started: 'started',
  /** Empty markers, named like the recordings that the user removed. */
  removed: 'removed',
  /** The cache of encoded spans. Any of its files can be deleted between renders. */
  spans: 'spans',
  /** Intermediates and incomplete files. Emptied at start-up. */
  temporary: 'temporary',
  /** Copies of videos under the filename that they leave the app with. Emptied at start-up. */
  outgoing: 'outgoing',
} as const;

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the lower-case extension with its dot, or an empty string. */
export function getExtension(path: string): string {
  return /\.[a-z0-9]{1,5}$/i.exec(path)?.[0].toLowerCase() ?? '';
}

/** Returns the path that the file at `path` would have in `directory`. */
export function replaceDirectory(path: string, directory: string): string {
  return `${directory}/${getFileName(path)}`;
}

/** Returns the path of a post's thumbnail, whose existence tells recovery that the video is posted. */
export function getPostThumbnailPath(videoUri: string): string {
  return `${replaceDirectory(videoUri, DIRECTORIES.posts)}.jpg`;
}

/** Returns a finished video's filename in local time, such as `Takelet-2027-01-07-181502.mp4`. */
export function formatVideoFileName(date: Date): string {
  return `Takelet-${lightFormat(date, 'yyyy-MM-dd-HHmmss')}.mp4`;
}

/** Returns the date that `formatVideoFileName` put in `path`; null for any other name. */
export function parseVideoDate(path: string): Date | null {
  const match = /(\d{4}-\d\d-\d\d)-(\d\d)(\d\d)(\d\d)\.mp4$/.exec(path);
  return match && new Date(`${match[1]}T${match.slice(2).join(':')}`);
}
