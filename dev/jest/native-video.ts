/** Every player created in this test file, oldest first. */
export const videoPlayers = [];

/** expo-video's native player. Like the real one, it throws when it is called after release. */
class VideoPlayer extends globalThis.expo.SharedObject {
  playing = false;
  currentTime = 0;
  isReleased = false;
  hasItem = false;

  constructor(source) {
    super();
    this.attachItem(source);
    videoPlayers.push(this);
  }

  /** iOS attaches the item later. Android can emit before the JS object exists, losing the event. */
  attachItem(source) {
    this.source = source;
    if (process.env.EXPO_OS === 'android') {
      this.hasItem = source !== null;
      return;
    }
    setTimeout(() => {
      this.hasItem = source !== null;
      this.emit('sourceChange', { source });
    });
  }

  get playbackRate() {
    return this.rate ?? 1;
  }

  /** Starts playback, as on iOS. */
  set playbackRate(rate) {
    this.rate = rate;
    this.play();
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
    this.attachItem(source);
  }

  async generateThumbnailsAsync(times, { maxHeight }) {
    this.requireUnreleased();
    this.thumbnails = (this.hasItem ? times : []).map((requestedTime) => ({
      requestedTime,
      width: (maxHeight * 9) / 16,
      height: maxHeight,
      release: jest.fn(),
    }));
    return this.thumbnails;
  }

  release() {
    this.isReleased = true;
  }
}

export const nativeVideoModule = { VideoPlayer };
