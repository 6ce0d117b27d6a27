import { logError } from '@/utils/log-error';

/**
 * expo-video's web player discards the promise of `play()`. A browser rejects it before the first
 * touch after a reload, and when a pause follows at once. Neither is a failure of the app.
 */
export function handlePlaybackRejections(): void {
  function handleRejection(event: PromiseRejectionEvent): void {
    if (!(event.reason instanceof DOMException) || !event.reason.message.includes('play()')) return;
    event.preventDefault();
    if (event.reason.name === 'AbortError') event.stopImmediatePropagation();
    else logError('Starting playback', event.reason);
  }
  addEventListener('unhandledrejection', handleRejection, { capture: true });
}
