import type { CaptureOptions } from "./adapters";
import type { SizeKey } from "./card";
import type { FilePath } from "./files";
import type { PaperKey, PrintLayoutKey } from "./print";
import type { Scene } from "./scene";

export type ExportFormat = "png" | "pdf";

export type PrintOptions = { sizeKey: SizeKey; layoutKey: PrintLayoutKey; paperKey: PaperKey };

/** `layoutKey` is "cardOnly" whenever `format` is "png". */
export type ExportOptions = PrintOptions & { format: ExportFormat; isInsideBlank: boolean };

/** An "image" subject is drawn over white, which removes its transparency. */
export type CaptureSubject = { kind: "scene"; scene: Scene } | { kind: "image"; path: FilePath };

/** Renders `subject` out of sight and writes a verified image file. */
export type CaptureImage = (subject: CaptureSubject, options: CaptureOptions) => Promise<void>;

export type Progress = { completedCount: number; totalCount: number };
