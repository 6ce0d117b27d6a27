import { ENGINE_HTML } from '@/generated/engine-html';

/** Stands in for the object that react-native-webview defines. */
const HOST_SCRIPT = `window.ReactNativeWebView = {
  postMessage: (message) => parent.postMessage(String(message), '*'),
};`;

/**
 * The engine page for an iframe, whose parent receives its messages. `HOST_SCRIPT` precedes the
 * content security policy, which therefore does not apply to it.
 */
export const HOSTED_ENGINE_HTML: string = ENGINE_HTML.replace(
  '<head>',
  `<head><script>${HOST_SCRIPT}</script>`,
);
