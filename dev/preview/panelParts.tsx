import {
  useEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import type { FakeServices } from '../fakes';
import type { StoredValue } from '../fakes/environment';

const POLL_INTERVAL_MS = 1000;

export interface ControlsProps {
  fakes: FakeServices;
}

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <fieldset>
      <legend>{title}</legend>
      {children}
    </fieldset>
  );
}

export function Toggle({
  label,
  value,
}: {
  label: string;
  value: StoredValue<boolean>;
}) {
  const isOn = useSyncExternalStore(value.subscribe, value.get);
  return (
    <label>
      <input type="checkbox" checked={isOn} onChange={() => value.set(!isOn)} />{' '}
      {label}
    </label>
  );
}

export function Choice<Value extends string>({
  label,
  value,
  options,
}: {
  label: string;
  value: StoredValue<Value>;
  options: readonly Value[];
}) {
  const selected = useSyncExternalStore(value.subscribe, value.get);
  return (
    <label>
      {label}{' '}
      <select
        value={selected}
        onChange={event => value.set(event.target.value as Value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** `readValue` must be stable between renders. */
export function usePolledValue<Value>(
  readValue: () => Promise<Value>,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    const interval = setInterval(
      () => readValue().then(setValue, () => {}),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, [readValue]);
  return value;
}
