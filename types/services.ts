import type { ComponentType, Ref } from 'react';

import type { CalendarDate, RelativePath } from './report';

export type SqlValue = string | number | null;

export interface SqlExecutor {
  executeScript(sql: string): Promise<void>;
  runStatement(sql: string, parameters?: SqlValue[]): Promise<void>;
  queryRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** A raw connection. `storage/` sets the pragmas, serialises access and runs transactions. */
export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** The document directory. Writes create parent directories; deleting a missing path succeeds. */
export interface FileStore {
  /** Absolute URI of `path`, valid for this launch only. The file need not exist. */
  getUri(path: RelativePath): string;
  /** Size in bytes, or null if the file does not exist. */
  getFileSize(path: RelativePath): Promise<number | null>;
  /** Free space in bytes, or null if the system does not report it. */
  getFreeBytes(): Promise<number | null>;
  /** Paths of all files at any depth below `directory`; empty if it does not exist. */
  listFiles(directory: RelativePath): Promise<RelativePath[]>;
  readBase64(path: RelativePath): Promise<string>;
  writeText(path: RelativePath, text: string): Promise<void>;
  /** Moves a temporary file to `path`, replacing an existing file. */
  importFile(temporaryUri: string, path: RelativePath): Promise<void>;
  deleteFile(path: RelativePath): Promise<void>;
  deleteDirectory(directory: RelativePath): Promise<void>;
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary JPEG. */
  capturePhoto(): Promise<string>;
}

/** The viewfinder fills its parent, which has the aspect ratio 3:4. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface ImagePicker {
  /** Resolves with the URI of a temporary copy, or null if the user cancels. */
  pickImage(): Promise<string | null>;
}

export interface ResizeOptions {
  /** An image that is already smaller keeps its size. */
  maxLongEdgePx: number;
  format: 'jpeg' | 'png';
  /** From 0 to 1. PNG ignores it. */
  quality: number;
}

export interface ImageSize {
  widthPx: number;
  heightPx: number;
}

export interface ImageResizer {
  /** Writes the result to a temporary file. */
  resizeToFile(uri: string, options: ResizeOptions): Promise<ImageSize & { uri: string }>;
  /** Returns the result as base64 text and leaves no file behind. */
  resizeToBase64(uri: string, options: ResizeOptions): Promise<string>;
}

export interface PdfPrinter {
  /** Prints A4 pages without margins and resolves with the URI of a temporary PDF. */
  printHtml(html: string): Promise<string>;
}

/** The viewer fills its parent, fits the 794 px wide pages to it, and zooms. */
export interface HtmlViewerProps {
  uri: string;
  accessibilityLabel: string;
  onError(): void;
}

/** The picker is open while it is mounted, and calls exactly one callback. */
export interface DatePickerProps {
  title: string;
  initialDate: CalendarDate;
  /** BCP 47 tag for month and weekday names. */
  locale: string;
  onConfirm(date: CalendarDate): void;
  /** Absent for a required date. */
  onClear?: () => void;
  onDismiss(): void;
}

export interface MailDraft {
  recipients: string[];
  subject: string;
  body: string;
  attachmentUri: string;
}

export interface MailComposer {
  isAvailable(): Promise<boolean>;
  composeMail(draft: MailDraft): Promise<void>;
}

/** Both functions resolve normally when the user cancels. */
export interface Sharing {
  sharePdf(uri: string): Promise<void>;
  /** Resolves true only if the file is known to have been saved. */
  savePdf(uri: string): Promise<boolean>;
}

export interface Haptics {
  signalSelection(): void;
  signalSuccess(): void;
  signalWarning(): void;
}

export interface DeviceLocale {
  /** The phone's preferred languages as ISO 639 codes, first choice first. */
  languageCodes: string[];
  regionCode: string | null;
  decimalSeparator: string;
}

export interface Services {
  openDatabase(): Promise<SqlConnection>;
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  camera: Camera;
  imagePicker: ImagePicker;
  imageResizer: ImageResizer;
  pdfPrinter: PdfPrinter;
  HtmlViewer: ComponentType<HtmlViewerProps>;
  DatePicker: ComponentType<DatePickerProps>;
  mailComposer: MailComposer;
  sharing: Sharing;
  haptics: Haptics;
  getDeviceLocale(): DeviceLocale;
  generateId(): string;
}
