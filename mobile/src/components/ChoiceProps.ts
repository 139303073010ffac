export type ChoiceOption<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  options: readonly ChoiceOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};
