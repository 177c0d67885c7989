import { useSetting } from "./useSetting";

export type SafeMarginSetting = { isVisible: boolean; toggleVisibility: () => void };

const DEFAULT_VALUES = { editorSafeMargin: "hidden", previewSafeMargin: "visible" };

export function useSafeMargin(
  key: keyof typeof DEFAULT_VALUES,
  onWriteError: () => void
): SafeMarginSetting {
  const { value, setValue } = useSetting(key, onWriteError);
  const isVisible = (value === null ? DEFAULT_VALUES[key] : value) === "visible";
  return { isVisible, toggleVisibility: () => setValue(isVisible ? "hidden" : "visible") };
}
