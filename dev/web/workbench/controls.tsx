// The form controls that the workbench's panels share.

import { useId, type ReactNode } from 'react';

interface PanelProps {
  title: string;
  children: ReactNode;
}

interface SelectFieldProps<Value extends string> {
  label: string;
  /** The text of each option, by its value. */
  options: Partial<Record<Value, string>>;
  value: Value;
  onChange: (value: Value) => void;
}

interface ToggleFieldProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Panel({ title, children }: PanelProps) {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function SelectField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const id = useId();
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        value={value}
        onChange={event => onChange(event.target.value as Value)}
      >
        {(Object.keys(options) as Value[]).map(option => (
          <option key={option} value={option}>
            {options[option]}
          </option>
        ))}
      </select>
    </div>
  );
}

export function ToggleField({ label, isOn, onChange }: ToggleFieldProps) {
  return (
    <label className="field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
