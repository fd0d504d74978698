import type { ReactElement } from 'react';

interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SelectRowProps<Value>): ReactElement {
  function selectOption(index: number): void {
    const option = options[index];
    if (option) onChange(option.value);
  }

  return (
    <label className="row">
      {label}
      <select value={value} onChange={(event) => selectOption(event.target.selectedIndex)}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}
