import type { ComponentProps, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

type InputProps = ComponentProps<'input'> & { label: string };

export function InputField({ label, ...props }: InputProps): ReactNode {
  return (
    <label className="field">
      {label}
      <input {...props} />
    </label>
  );
}

export function SwitchField(props: InputProps): ReactNode {
  return <InputField type="checkbox" role="switch" {...props} />;
}

interface SelectProps<Value extends string> {
  label: string;
  name?: string;
  /** Labels by value. */
  options: Record<Value, string>;
  defaultValue: NoInfer<Value>;
  onChange?: (value: NoInfer<Value>) => void;
}

export function SelectField<Value extends string>({
  label,
  options,
  onChange,
  ...props
}: SelectProps<Value>): ReactNode {
  return (
    <label className="field">
      {label}
      <select onChange={(event) => onChange?.(event.target.value as Value)} {...props}>
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
