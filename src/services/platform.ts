import type { Unsubscribe } from '../utils/emitter';

export interface AppConfig {
  apiUrl: string;
  appVersion: string;
  sentryDsn: string | null;
  /** False on Android without a Google Maps key, where mounting a map crashes. */
  isMapAvailable: boolean;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface KeychainService {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectivityService {
  /** True when the state is unknown. */
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** "inactive" is iOS's state in the app switcher, during a call and behind a system dialog. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export type HapticKind =
  | 'selection'
  | 'impactMedium'
  | 'notificationSuccess'
  | 'notificationError';

export interface HapticsService {
  trigger(kind: HapticKind): void;
}

export interface LinkService {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface ClipboardService {
  readText(): Promise<string>;
  writeText(text: string): void;
}

/** Each method opens the share sheet, and resolves also when the user cancels it. */
export interface ShareService {
  shareText(text: string): Promise<void>;
  shareFile(file: {
    fileName: string;
    mime: string;
    content: string;
  }): Promise<void>;
  /** The renderer runs scripts: escape all text in `html`. `fileName` ends in ".pdf". */
  sharePdf(document: { fileName: string; html: string }): Promise<void>;
  /** Deletes the temporary copies of shared files. */
  removeSharedFiles(): Promise<void>;
}
