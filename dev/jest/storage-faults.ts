import { createFakeServices } from '../fakes/fake-services';

const TEST_ONLY_METHODS = ['addCachedFile'];

function wrapMethods(target, onCall) {
  for (const [name, method] of Object.entries(target)) {
    // A reader's `close` is synchronous and cannot fail.
    const isReaderClose = name === 'close' && 'readBytes' in target;
    if (typeof method !== 'function' || isReaderClose || TEST_ONLY_METHODS.includes(name)) continue;
    target[name] = async (...args) => {
      onCall(`${name}(${typeof args[0] === 'string' ? args[0] : ''})`);
      const result = await method(...args);
      return name.startsWith('open') ? wrapMethods(result, onCall) : result;
    };
  }
  return target;
}

/** Calls `onCall` before every key-value and file operation. If it throws, the operation fails. */
export function interceptStorageCalls({ keyValueStore, fileStorage }, onCall) {
  wrapMethods(keyValueStore, onCall);
  wrapMethods(fileStorage, onCall);
}

/** Returns new services with a copy of the stored state, as after a kill at this instant. */
export function cloneDevice({ keyValueStore, fileStorage }) {
  const clone = createFakeServices();
  keyValueStore.values.forEach((value, key) => clone.keyValueStore.values.set(key, value));
  for (const name of ['files', 'cachedFiles']) {
    fileStorage[name].forEach((bytes, path) => clone.fileStorage[name].set(path, bytes));
  }
  return clone;
}
