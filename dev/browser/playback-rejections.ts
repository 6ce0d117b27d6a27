import { logError } from '@/utils/log-error';

/**
 * expo-video's web player discards the promise of `play()`. A browser rejects it before the first
 * touch after a reload, and when a pause follows at once. Neither is a failure of the app.
 */
export function handlePlaybackRejections(): void {
  window.addEventListener('unhandledrejection', (event) => {
    if (!(event.reason instanceof DOMException) || !event.reason.message.includes('play()')) return;
    event.preventDefault();
    logError('Starting playback', event.reason);
  });
}
