import type { Frame } from "../types/catalog";

export const frames: readonly Frame[] = [{ id: "double-line", name: "Double line" }];
