/** What the page and a span worker call on each other, through Comlink. */
import { type TransferHandler, transferHandlers } from 'comlink';

import type { SourceRange } from '@/pipeline/plan';
import { deserializeError, type SerializedError, serializeError } from '@/pipeline/render-error';
import type { SpanRequest } from '@/pipeline/spans';

import type { AppLink } from '../app-bridge';
import type { EncoderCheck } from './check-encoder';
import type { Encoding } from './picture-encoder';
import type { RasterizeSvg } from '../compositor/svg-rasterizer';

export interface PageApi extends AppLink {
  rasterizeSvg: RasterizeSvg;
  displayImage(image: ImageData): void;
}

export interface WorkerApi {
  /** Precedes every other call. */
  connectToPage(page: PageApi): void;
  checkEncoder(encoding: Encoding): Promise<EncoderCheck>;
  preloadSource(range: SourceRange): void;
  /** Returns the span's MP4. */
  renderSpan(request: SpanRequest, onProgress: (fraction: number) => void): Promise<Uint8Array>;
}

type ThrowHandler = TransferHandler<{ value: unknown }, SerializedError>;

/** Makes a rejected call keep its `RenderError`. Comlink alone keeps only the message. */
export function registerErrorTransfer(): void {
  transferHandlers.set('throw', {
    canHandle: (transferHandlers.get('throw') as ThrowHandler).canHandle,
    serialize: ({ value }) => [serializeError(value), []],
    deserialize(error) {
      throw deserializeError(error);
    },
  } satisfies ThrowHandler);
}
