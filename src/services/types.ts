import type {ComponentType} from 'react';

export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

export interface SqliteConnection {
  /** Runs one statement and returns its rows. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface SqliteService {
  open(name: string): Promise<SqliteConnection>;
}

export interface NetworkService {
  /** Reports whether the device has a network, now and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface PrintableDocument {
  /** Without an extension. */
  fileName: string;
  html: string;
  /** The page size and its margin, in points. */
  width: number;
  height: number;
  margin: number;
}

/** A share sheet or print dialog that the user cancels resolves normally. */
export interface PrintService {
  print(document: PrintableDocument): Promise<void>;
  sharePdf(document: PrintableDocument): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  base64: string;
}

export interface FileService {
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface CameraScannerProps {
  onScan(code: string): void;
  onUnavailable(reason: 'permissionDenied' | 'noCamera'): void;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  onSelect(date: Date): void;
  onCancel(): void;
}

export interface FirebaseSettings {
  apiKey: string;
  projectId: string;
  functionsRegion: string;
  /** Set in a development build that uses the emulators. */
  emulator?: {host: string; ports: {auth: number; firestore: number; functions: number}};
}

/** What the sync layer needs; it runs without a user interface. */
export interface DataServices {
  sqlite: SqliteService;
  network: NetworkService;
}

/** The device's capabilities, which the entry point passes to the app. */
export interface Services extends DataServices {
  printer: PrintService;
  files: FileService;
  /** Fills its parent with the camera preview. */
  CameraScanner: ComponentType<CameraScannerProps>;
  /** Asks for a date from the moment that it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
