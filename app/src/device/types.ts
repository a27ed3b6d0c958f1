/** Everything the screens need from a phone or a browser. Each entry point hands in its own implementation. */
import type { ComponentType, Ref } from 'react';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: either every entry is written or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Keystore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Paths are relative to the app's own directory, whose absolute location can change between launches. */
export interface FileService {
  /** Copies the content of a `file:`, `blob:` or base64 `data:` URI. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array, contentType: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns a URI for `Image` and `PdfView`. */
  getUri(path: string): Promise<string>;
  /** Returns a multipart body whose `file` field is the file. */
  createUploadBody(path: string, contentType: string): Promise<FormData>;
  /** Removes a file or a whole directory. A missing path is not an error. */
  remove(path: string): Promise<void>;
}

/** A temporary file. Import it before relying on it. */
export interface PickedFile {
  uri: string;
  contentType: string;
  name: string;
  byteCount: number | null;
}

export interface PickerService {
  /** Returns upright pictures resized for upload, or none if the user cancels. */
  pickPhotos(source: 'camera' | 'library', maxCount: number): Promise<PickedFile[]>;
  pickDocument(kind: 'pdf' | 'csv'): Promise<PickedFile | null>;
}

export interface SharedFile {
  filename: string;
  contentType: string;
  bytes: Uint8Array;
}

export interface ShareService {
  /**
   * Opens the share sheet with the file alone, because iOS drops a file that is sent with text.
   * Resolves with `unknown` where the platform cannot distinguish sharing from cancelling.
   */
  shareFile(file: SharedFile): Promise<'shared' | 'downloaded' | 'cancelled' | 'unknown'>;
  saveFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Opens a web, `tel:`, `mailto:` or WhatsApp link outside the app. */
  openUrl(url: string): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` when the network changes or the app returns to the foreground. Returns an unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type TabEvent = 'queueChanged' | 'sessionChanged';

/** Coordinates the tabs of one browser, which share its storage, files and keystore. */
export interface TabService {
  /** Waits until no other tab holds the lock `name`, and resolves with a function that releases it. */
  acquireLock(name: string, signal?: AbortSignal): Promise<() => void>;
  /** Reaches every tab but this one. */
  broadcast(event: TabEvent): void;
  /** Returns an unsubscribe function. */
  subscribe(event: TabEvent, listener: () => void): () => void;
}

export interface CrashReporter {
  setCompanyId(companyId: string | null): void;
  reportError(error: unknown): void;
}

export interface PushService {
  /** Asks for permission to show notifications, and resolves with whether it is granted. */
  register(): Promise<boolean>;
  /** Replaces any notification already scheduled under `id`. `when` must be in the future. */
  schedule(id: string, when: Date, title: string, body: string): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Includes notifications scheduled before the app last started. */
  listScheduledIds(): Promise<string[]>;
  /** Also reports the press that launched the app. Returns an unsubscribe function. */
  subscribeToPresses(listener: (id: string) => void): () => void;
}

export type ScannerFailure = 'denied' | 'unavailable';

export interface ScannerViewProps {
  /** Called with a QR code's text for every frame that shows one. */
  onScan(text: string): void;
  onFailure(failure: ScannerFailure): void;
}

export interface ScannerService {
  /** Asks for the camera when it mounts, and fills its parent with the preview. */
  ScannerView: ComponentType<ScannerViewProps>;
  /** Tells the user how to allow the camera on this platform. */
  permissionHelp: string;
  /** Absent where the app cannot open the platform's settings. */
  openSettings?(): Promise<void>;
}

/** TrueType files as base64. */
export interface PdfFonts {
  regular: string;
  bold: string;
}

export interface SignaturePoint {
  x: number;
  y: number;
}

export interface SignaturePadProps {
  width: number;
  height: number;
  /** Called after each stroke with the whole signature. Remount the pad to clear it. */
  onChange(signature: { pngDataUri: string; strokes: SignaturePoint[][] }): void;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`. */
  value: string | null;
  onChange(value: string): void;
}

export interface EmbeddedPageHandle {
  /** The page receives `message` as a `message` event on its `window`. */
  postMessage(message: string): void;
}

export interface EmbeddedPageProps {
  title: string;
  /** A self-contained document. It replies through `window.ReactNativeWebView` or, in a browser, `window.parent`. */
  html: string;
  onMessage(message: string): void;
  onError(): void;
  ref?: Ref<EmbeddedPageHandle>;
}

export interface WheelInputProps {
  /** `factor` is above 1 to zoom in. `point` is the pointer's position within the parent. */
  onZoom(factor: number, point: { x: number; y: number }): void;
}

export interface DeviceServices {
  /** The API's origin, without a trailing slash. */
  serverUrl: string;
  /** Present in a phone's browser: passes a sign-in token to the installed app. */
  openPhoneApp?(signInToken: string): void;
  storage: KeyValueStorage;
  keystore: Keystore;
  files: FileService;
  picker: PickerService;
  share: ShareService;
  connectivity: ConnectivityService;
  /** Absent on a phone. */
  tabs?: TabService;
  crashReporter: CrashReporter;
  push: PushService;
  scanner: ScannerService;
  loadPdfFonts(): Promise<PdfFonts>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Covers its parent invisibly and opens the platform's picker when pressed. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
  PdfView: ComponentType<{ uri: string; onError(): void }>;
  EmbeddedPage: ComponentType<EmbeddedPageProps>;
  /** Covers its parent invisibly and reports wheel and trackpad zooming. Absent on a phone. */
  WheelInput?: ComponentType<WheelInputProps>;
}
