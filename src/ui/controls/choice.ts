/** Props of a control that selects exactly one of `options`. */
export type ChoiceProps<Value extends string> = {
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};
