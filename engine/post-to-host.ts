declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

/** The host is a WebView on phones and the parent page of an iframe elsewhere. */
export function postToHost(message: string): void {
  if (window.parent === window) window.ReactNativeWebView?.postMessage(message);
  else window.parent.postMessage(message, '*');
}
