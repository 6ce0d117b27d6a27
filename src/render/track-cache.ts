import { tryDeleteFile, writeFile } from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { FileStorage, FileWriter } from '@/services/storage';
import { hashTree } from '@/utils/hash';

let temporaryFileCount = 0;

export function createTemporaryPath(label: string): string {
  return `${DIRECTORIES.temporary}/${label}-${Date.now()}-${temporaryFileCount++}.mp4`;
}

/** Keeps the file of the most recently transcoded track, keyed by a hash of its plan. */
export class TrackCache {
  private entry: { hash: string; path: string } | null = null;

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly label: string,
  ) {}

  /** Returns the path of the track for `plan`, calling `writeTrack` only if it is not cached. */
  async getTrackPath(
    plan: object,
    writeTrack: (writer: FileWriter) => Promise<unknown>,
  ): Promise<string> {
    const hash = hashTree(plan);
    const cached = this.entry;
    if (cached?.hash === hash && (await this.fileStorage.getByteCount(cached.path)) !== null) {
      return cached.path;
    }
    await this.replaceEntry(null);
    const path = createTemporaryPath(this.label);
    await writeFile(this.fileStorage, path, writeTrack);
    await this.replaceEntry({ hash, path });
    return path;
  }

  /** Deletes the cached file if it is the one at `path`. Returns whether it was. */
  async evictPath(path: string | null): Promise<boolean> {
    if (this.entry?.path !== path) return false;
    await this.replaceEntry(null);
    return true;
  }

  private async replaceEntry(entry: TrackCache['entry']): Promise<void> {
    const superseded = this.entry;
    this.entry = entry;
    if (superseded) await tryDeleteFile(this.fileStorage, superseded.path);
  }
}
