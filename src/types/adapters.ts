import type { ComponentType, ReactNode, Ref } from 'react';

/** The device capabilities that an entry point hands to the app. */
export interface Adapters {
  tokenStorage: TokenStorage;
  haptics: Haptics;
  camera: Camera;
  images: Images;
  files: Files;
  notifications: Notifications;
  DateInput: ComponentType<DateInputProps>;
}

export interface TokenStorage {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Haptics {
  signalSuccess(): void;
  signalWarning(): void;
}

/** `denied` can be requested again; `blocked` changes only in the phone's settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface CameraHandle {
  /** Resolves to the URI of the full-size photo. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady?: () => void;
  /** The camera could not start, for example because another app holds it. */
  onError?: () => void;
  /** Fires repeatedly while a code is in view. Omit it to stop scanning. */
  onCodeScanned?: (code: string) => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  Preview: ComponentType<CameraPreviewProps>;
}

export interface Images {
  /** Resolves to the URIs of the chosen images, or to none if the user cancels. */
  pickImages(maxCount: number): Promise<string[]>;
  /** Writes a JPEG whose long edge is at most `maxEdgePixels`. */
  compressImage(uri: string, maxEdgePixels: number): Promise<{ uri: string; byteCount: number }>;
}

export interface PickedFile {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DownloadedFile {
  name: string;
  mimeType: string;
  content: ArrayBuffer;
}

export interface Files {
  /** Resolves to a value that `FormData.append` accepts. */
  openFile(uri: string): Promise<Blob>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: DownloadedFile): Promise<void>;
  printPdf(file: DownloadedFile): Promise<void>;
}

export interface LocalNotification {
  title: string;
  body: string;
  /** The `wardfix://` link that a tap opens. A later notification with the same link replaces it. */
  url: string;
}

export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  dismissAllNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes the listener. */
  addTapListener(listener: (url: string) => void): () => void;
}

/** Dates are `YYYY-MM-DD`. */
export interface DateInputProps {
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  onChange: (date: string) => void;
  /** The formatted value, for a platform whose picker draws no control of its own. */
  children: ReactNode;
}
