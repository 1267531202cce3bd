interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

export function TextField({ label, value, onChange }: FieldProps<string>) {
  return (
    <label className="field">
      {label}
      <input type="text" value={value} onChange={event => onChange(event.target.value)} />
    </label>
  );
}

interface SelectFieldProps<Value extends string> extends FieldProps<Value> {
  optionLabels: Record<Value, string>;
}

export function SelectField<Value extends string>(props: SelectFieldProps<Value>) {
  const { label, optionLabels, value, onChange } = props;

  return (
    <label className="field">
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
