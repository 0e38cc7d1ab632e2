export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown by `Select` and `RadioList`. */
  description?: string;
}

/** Props of every control that picks one of several options. */
export interface ChoiceProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}
