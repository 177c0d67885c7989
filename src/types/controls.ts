export type ChoiceOption<Value> = { value: Value; label: string };

/** The props of a control that selects one of several options. `label` names the group. */
export type ChoiceProps<Value> = {
  label: string;
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export type NoticeTone = "notice" | "error" | "success";

export type ToastMessage = { text: string; action?: { label: string; onPress: () => void } };

export type AsyncState<Value> =
  { status: "loading" } | { status: "failed" } | { status: "ready"; value: Value };

export type AsyncValue<Value> = AsyncState<Value> & { reload: () => void };
