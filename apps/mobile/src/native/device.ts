import type { View } from 'react-native';

/** The part of async-storage that the app uses. Each call is atomic. */
export interface KeyValueStore {
  getMany: (keys: string[]) => Promise<Record<string, string | null>>;
  setMany: (entries: Record<string, string>) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  getAllKeys: () => Promise<string[]>;
}

export interface Connectivity {
  /** False only when the device is known to be offline. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}

export interface ClipboardService {
  copy: (text: string) => Promise<void>;
}

export interface ImageSharing {
  /**
   * Captures a view as a PNG of the given size in pixels and opens the system's share sheet.
   * Resolves when the user shares or cancels.
   */
  shareView: (view: View, size: { width: number; height: number }) => Promise<void>;
}

export interface DeviceLocale {
  /** BCP-47 tags, the preferred one first. */
  languageTags: () => string[];
  uses24HourClock: () => boolean;
}

export interface AppInfo {
  version: string;
  /** Decides which export steps and which store's name are shown. */
  platform: 'ios' | 'android';
  termsUrl: string;
  privacyUrl: string;
}
