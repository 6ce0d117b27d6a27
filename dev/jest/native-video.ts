/** Every player created in this test file, oldest first. */
export const videoPlayers = [];

/** expo-video's native player. Like the real one, it throws when it is called after release. */
class VideoPlayer extends globalThis.expo.SharedObject {
  playing = false;
  isReleased = false;

  constructor(source) {
    super();
    this.source = source;
    videoPlayers.push(this);
  }

  requireUnreleased() {
    if (this.isReleased) throw new Error('Cannot use a VideoPlayer that was already released');
  }

  play() {
    this.requireUnreleased();
    this.playing = true;
  }

  pause() {
    this.requireUnreleased();
    this.playing = false;
  }

  async replaceAsync(source) {
    this.requireUnreleased();
    this.source = source;
  }

  release() {
    this.isReleased = true;
  }
}

export const nativeVideoModule = { VideoPlayer };
