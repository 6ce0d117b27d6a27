import { randomUUID } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { writeNativeFile } from './native-file-system';

/** Contexts and images whose bitmaps are still in native memory. */
export const unreleasedImages = new Set();

/** An image file holds its size as JSON. */
class Image {
  constructor({ width, height }) {
    Object.assign(this, { width, height });
    unreleasedImages.add(this);
  }

  async saveAsync() {
    if (!unreleasedImages.has(this)) throw new Error('Cannot use a released Image');
    const path = `ImageManipulator/${randomUUID()}.jpg`;
    return { uri: writeNativeFile(Paths.cache, path, JSON.stringify(this)) };
  }

  release() {
    unreleasedImages.delete(this);
  }
}

class Context extends Image {
  resize({ width, height }) {
    const scale = width ? width / this.width : height / this.height;
    this.width = Math.round(this.width * scale);
    this.height = Math.round(this.height * scale);
    return this;
  }

  async renderAsync() {
    if (!this.width) throw new Error('Could not load the image');
    return new Image(this);
  }
}

/** Import this file before expo-image-manipulator is loaded. */
export const nativeImageManipulator = {
  Context,
  Image,
  manipulate: (source) =>
    new Context(typeof source === 'string' ? JSON.parse(new File(source).textSync()) : source),
};

globalThis.expo.modules.ExpoImageManipulator = nativeImageManipulator;
