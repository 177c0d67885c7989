import type { ComponentType } from "react";
import type { View } from "react-native";

import type { FilePath, ImageFormat, OutputFile } from "./files";
import type { Size } from "./geometry";
import type { PrintPage } from "./print";
import type { DeviceLocale } from "./scene";

// Cancellation is a result; every failure is a rejection. A method that writes to a `FilePath`
// creates its parent directories and replaces an existing file.

export type SqlValue = string | number | null;

/** One SQLite connection. The caller serializes access and manages transactions. */
export type Database = {
  /** Runs one or more statements that have no parameters. */
  executeScript: (sql: string) => Promise<void>;
  runStatement: (sql: string, parameters: SqlValue[]) => Promise<void>;
  queryRows: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
};

export type ByteRange = { offset: number; length: number };

export type FileStore = {
  /** Returns a URI that `Image` can load. */
  getUri: (path: FilePath) => string;
  /** Resolves to `null` when the file does not exist. */
  getFileSize: (path: FilePath) => Promise<number | null>;
  getAvailableBytes: () => Promise<number>;
  /** `directory` must have no subdirectories. A missing directory has no files. */
  listFileNames: (directory: FilePath) => Promise<string[]>;
  readBytes: (path: FilePath, range?: ByteRange) => Promise<Uint8Array>;
  writeBytes: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  copyFile: (sourcePath: FilePath, destinationPath: FilePath) => Promise<void>;
  moveFile: (sourcePath: FilePath, destinationPath: FilePath) => Promise<void>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath: (path: FilePath) => Promise<void>;
};

/** "unknown" follows a share sheet, which reports neither completion nor cancellation. */
export type SaveResult = "saved" | "cancelled" | "unknown";

export type ShareSheet = {
  saveCopy: (file: OutputFile) => Promise<SaveResult>;
  openFile: (file: OutputFile) => Promise<void>;
  shareFile: (file: OutputFile) => Promise<void>;
};

/** A directory outside the app's private storage. */
export type ExternalDirectory = {
  listFileNames: () => Promise<string[]>;
  createFile: (fileName: string, source: OutputFile) => Promise<void>;
};

export type DirectoryPicker = { pickDirectory: () => Promise<ExternalDirectory | null> };

/** `path` is a temporary copy in the cache directory, which the caller deletes. */
export type PickedPhoto = { path: FilePath; mimeType: string | null };

export type PhotoPicker = {
  pickPhoto: () => Promise<PickedPhoto | null>;
  /** Returns the selection that was pending when Android destroyed the app's activity. */
  getPendingPhoto: () => Promise<PickedPhoto | null>;
};

export type EncodeImageOptions = {
  sourcePath: FilePath;
  outputPath: FilePath;
  format: ImageFormat;
  maxLongEdge: number;
};

export type ImageEncoder = {
  /** Writes an upright copy without metadata, never enlarged, and resolves to its pixel size. */
  encodeImage: (options: EncodeImageOptions) => Promise<Size>;
  /** Rejects when the file cannot be decoded. Its bytes do not pass through JavaScript. */
  readImageSize: (path: FilePath) => Promise<Size>;
};

export type DocumentPicker = {
  /** Copies the chosen file to `outputPath`. */
  pickDocument: (outputPath: FilePath) => Promise<"picked" | "cancelled">;
};

export type ArchiveEntry = { name: string; uncompressedSize: number; isDirectory: boolean };

export type Extraction = { entryName: string; outputPath: FilePath };

export type Archiver = {
  /** The contents of `directory` become the root of the archive. */
  zipDirectory: (directory: FilePath, outputPath: FilePath) => Promise<void>;
  listEntries: (archivePath: FilePath) => Promise<ArchiveEntry[]>;
  extractEntries: (archivePath: FilePath, extractions: Extraction[]) => Promise<void>;
};

export type CaptureOptions = { pixelSize: Size; format: ImageFormat; outputPath: FilePath };

export type ViewCapture = {
  /** `view` must be laid out at `pixelSize` ÷ `PixelRatio.get()`. */
  captureView: (view: View, options: CaptureOptions) => Promise<void>;
};

export type PdfRenderer = {
  /** The content of each placement is a JPEG file. */
  renderPdf: (page: PrintPage<FilePath>, outputPath: FilePath) => Promise<void>;
  /** Opens the system print dialog. Resolves also when the user cancels it. */
  printPdf: (path: FilePath) => Promise<void>;
};

export type SettingKey =
  | "editorSafeMargin"
  | "previewSafeMargin"
  | "lastBackupAt"
  | "lastBackupResult"
  | "photoPickerCardId";

export type SettingsStore = {
  getItem: (key: SettingKey) => Promise<string | null>;
  setItem: (key: SettingKey, value: string) => Promise<void>;
};

/** The picker is open for as long as it is mounted. Dates are in the device's time zone. */
export type DateTimePickerProps = {
  mode: "date" | "time";
  initialValue: Date;
  uses24HourClock: boolean | null;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};

export type Adapters = {
  openDatabase: () => Promise<Database>;
  fileStore: FileStore;
  shareSheet: ShareSheet;
  directoryPicker: DirectoryPicker;
  photoPicker: PhotoPicker;
  imageEncoder: ImageEncoder;
  documentPicker: DocumentPicker;
  archiver: Archiver;
  viewCapture: ViewCapture;
  pdfRenderer: PdfRenderer;
  settingsStore: SettingsStore;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Returns a version 4 UUID. */
  createId: () => string;
  getDeviceLocale: () => DeviceLocale;
  playHaptic: () => void;
  /** Returns a function that lets the screen lock again. */
  keepScreenAwake: () => () => void;
  hideSplashScreen: () => void;
};
