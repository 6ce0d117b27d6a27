import { RenderError, throwIfAborted } from '@/pipeline/render-error';
import { emptyDirectory, findUnusedVideoPath } from '@/services/file-operations';
import { DIRECTORIES } from '@/services/file-paths';
import type { VideoRenderer } from '@/services/renderer';
import type { FileStorage } from '@/services/storage';

const STEP_COUNT = 20;

export interface FakeRendererOptions {
  /** How many renders fail half-way before one succeeds. */
  failureCount?: number;
  durationMs?: number;
}

/** Reports timed progress, and then copies the first segment as the output. */
export function createFakeRenderer(
  fileStorage: FileStorage,
  { failureCount = 0, durationMs = 2000 }: FakeRendererOptions = {},
): VideoRenderer {
  let remainingFailureCount = failureCount;
  return {
    async render(edit, onProgress, signal) {
      for (let step = 1; step <= STEP_COUNT; step++) {
        await new Promise((resolve) => setTimeout(resolve, durationMs / STEP_COUNT));
        throwIfAborted(signal);
        if (step === STEP_COUNT / 2 && remainingFailureCount-- > 0) {
          throw new RenderError('engineFailed', 'Simulated render failure');
        }
        onProgress(step / STEP_COUNT);
      }
      const outputUri = await findUnusedVideoPath(fileStorage, DIRECTORIES.renders, new Date());
      await fileStorage.copyFile(edit.segments[0].fileUri, outputUri);
      return { outputUri, videoMode: 'copy', audioMode: 'copy', encodedFrameCount: 0 };
    },
    prepareAudio: async () => undefined,
    prepareVideo: async () => undefined,
    clearCache: () => emptyDirectory(fileStorage, DIRECTORIES.temporary),
  };
}
