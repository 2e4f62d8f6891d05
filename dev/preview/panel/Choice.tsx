interface ChoiceProps<Value extends string> {
  label: string;
  labelsByValue: Partial<Record<Value, string>>;
  value: Value;
  onChange(value: Value): void;
}

export function Choice<Value extends string>(props: ChoiceProps<Value>) {
  const { label, labelsByValue, value, onChange } = props;
  return (
    <div className="choice" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {(Object.keys(labelsByValue) as Value[]).map(option => (
          <button
            key={option}
            aria-pressed={option === value}
            onClick={() => onChange(option)}
          >
            {labelsByValue[option]}
          </button>
        ))}
      </div>
    </div>
  );
}
