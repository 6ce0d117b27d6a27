export interface PermissionState {
  isGranted: boolean;
  /** False when only system settings can grant the permission. */
  canAskAgain: boolean;
}

/** Add-only access to the device's photo library. */
export interface PhotoLibrary {
  getPermission(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
  /** Copies the file at `path` in app storage to the library. */
  saveVideo(path: string): Promise<void>;
}

export interface ShareSheet {
  isAvailable(): Promise<boolean>;
  /** Shares the file at `path` in app storage. Resolves when the sheet closes. */
  shareVideo(path: string): Promise<void>;
}

export interface SystemSettings {
  openSettings(): Promise<void>;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'error';

export interface Haptics {
  playPattern(pattern: HapticPattern): void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquireLock(): () => void;
}
