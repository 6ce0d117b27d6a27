/** Reads of `file:` URLs, which Android's WebView allows through a deprecated setting. */

/** Resolves with null unless the WebView returns exactly that range. `fetch` does not work there. */
export function readUrlRange(url: string, start: number, end: number): Promise<Uint8Array | null> {
  return new Promise((resolve) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.setRequestHeader('Range', `bytes=${start}-${end - 1}`);
    // A WebView that ignores `Range` would load the whole file.
    request.onprogress = ({ loaded }) => loaded > end - start && request.abort();
    request.onloadend = () => {
      const buffer: ArrayBuffer | null = request.response;
      resolve(buffer?.byteLength === end - start ? new Uint8Array(buffer) : null);
    };
    request.send();
  });
}
