/**
 * expo-media-library's native module, as its Swift and Kotlin source behaves. Import this file
 * before the package. `remainingPromptCount` is how often the system will still ask.
 */
export const nativeLibrary = {};

export function resetNativeLibrary(state = {}) {
  Object.assign(
    nativeLibrary,
    { needsPermission: true, status: 'undetermined', remainingPromptCount: 1, answers: [] },
    { canAskAgain: true, promptCount: 0, savedUris: [], readFile: jest.fn() },
    state,
  );
}

async function getPermissionsAsync(isWriteOnly) {
  if (isWriteOnly !== true) throw new Error(`writeOnly (${isWriteOnly}) asks for read access`);
  const status = nativeLibrary.needsPermission ? nativeLibrary.status : 'granted';
  const canAskAgain = status !== 'denied' || nativeLibrary.canAskAgain;
  return { status, granted: status === 'granted', canAskAgain, expires: 'never' };
}

/** An answer is `allow`, `deny`, or `dismiss` for closing Android's prompt with Back. */
async function requestPermissionsAsync(isWriteOnly) {
  const { granted } = await getPermissionsAsync(isWriteOnly);
  if (!granted && nativeLibrary.remainingPromptCount > 0) {
    const answer = nativeLibrary.answers[nativeLibrary.promptCount++];
    nativeLibrary.status = answer === 'allow' ? 'granted' : 'denied';
    if (answer === 'deny') nativeLibrary.remainingPromptCount--;
    // Expo takes a dismissed prompt for a permanent refusal, although the system asks again.
    nativeLibrary.canAskAgain = answer !== 'dismiss' && nativeLibrary.remainingPromptCount > 0;
  }
  return getPermissionsAsync(isWriteOnly);
}

async function saveToLibraryAsync(uri) {
  if (!(await getPermissionsAsync(true)).granted) throw new Error('Missing write permission');
  if (!/^file:\/\/.+\.\w+$/.test(uri)) throw new Error(`${uri} lacks a scheme or an extension`);
  await nativeLibrary.readFile(uri);
  nativeLibrary.savedUris.push(uri);
}

resetNativeLibrary();
globalThis.expo.modules.ExpoMediaLibrary = {
  getPermissionsAsync,
  requestPermissionsAsync,
  saveToLibraryAsync,
};
