export interface KeyValueStorage {
  /** Resolves to null for a missing key. A rejection is a failed read, never an empty value. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export type ShareOutcome = 'opened' | 'unavailable';

export interface TextFile {
  fileName: string;
  mimeType: 'text/plain' | 'application/json';
  text: string;
}

export interface PdfDocument {
  fileName: string;
  html: string;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface FileService {
  shareTextFile(file: TextFile): Promise<ShareOutcome>;
  sharePdf(document: PdfDocument): Promise<ShareOutcome>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  deleteTemporaryFiles(): Promise<void>;
}

export interface HapticsService {
  playTick(): void;
  playImpact(): void;
}

/** Everything that the app needs from the device. An entry point passes one to `App`. */
export interface Services {
  storage: KeyValueStorage;
  files: FileService;
  haptics: HapticsService;
  copyText(text: string): Promise<void>;
  createId(): string;
  /** The current time as an ISO 8601 string in UTC. */
  getTimestamp(): string;
  hideSplashScreen(): void;
  appVersion: string;
}
