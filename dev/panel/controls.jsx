import { useSyncExternalStore } from 'react';

export const useKnob = (knob) => useSyncExternalStore(knob.subscribe, knob.get);

export function Group({ title, open, children }) {
  return (
    <details open={open}>
      <summary>{title}</summary>
      {children}
    </details>
  );
}

/** Sets a knob to one of `values`. */
export function Choice({ label, knob, values }) {
  return (
    <label>
      {label}
      <select value={values.indexOf(useKnob(knob))} onChange={({ target }) => knob.set(values[target.value])}>
        {values.map((value, index) => (
          <option key={index} value={index}>
            {String(value)}
          </option>
        ))}
      </select>
    </label>
  );
}

export function Toggle({ label, knob }) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={useKnob(knob)} onChange={({ target }) => knob.set(target.checked)} />
    </label>
  );
}
