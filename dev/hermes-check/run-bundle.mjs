// `node --jitless run-bundle.mjs BUNDLE VIDEO MUSIC OUTPUT` runs the Metro bundle of entry.ts in an
// empty context that lacks what Hermes lacks, and has only the globals that a phone has.
import { Buffer } from 'node:buffer';
import { readFileSync, writeFileSync } from 'node:fs';
import vm from 'node:vm';

const [bundlePath, videoPath, musicPath, outputPath] = process.argv.slice(2);

const context = vm.createContext({
  ...{ console, setTimeout, clearTimeout, queueMicrotask, performance },
  ...{ AbortController, atob, btoa },
  encodeUtf8: (text) => Buffer.from(text),
});
vm.runInContext(
  `
  delete globalThis.WebAssembly;
  delete globalThis.FinalizationRegistry;
  delete globalThis.SharedArrayBuffer;
  delete Array.prototype.toSorted;
  for (const name of ['resize', 'resizable', 'maxByteLength', 'transfer']) {
    delete ArrayBuffer.prototype[name];
  }
  globalThis.HermesInternal = {};
  globalThis.window = globalThis.self = globalThis;
  globalThis.navigator = { product: 'ReactNative' };
  globalThis.TextEncoder = class {
    encode(text) {
      return new Uint8Array(encodeUtf8(text));
    }
  };
  `,
  context,
);
vm.runInContext(readFileSync(bundlePath, 'utf8'), context);

const { outputBytes, ...result } = await context.runMediaCheck(
  readFileSync(videoPath),
  readFileSync(musicPath),
);
writeFileSync(outputPath, outputBytes);
console.log(JSON.stringify(result));
