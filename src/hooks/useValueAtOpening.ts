import { useState } from 'react';

/**
 * Returns `value` as it was when `isOpen` last changed. A change of `isFullHeight` remounts a
 * sheet's children, so a form's sheet must hold it constant to keep the input.
 */
export function useValueAtOpening<Value>(isOpen: boolean, value: Value): Value {
  const [snapshot, setSnapshot] = useState({ isOpen, value });
  if (snapshot.isOpen !== isOpen) {
    setSnapshot({ isOpen, value });
    return value;
  }
  return snapshot.value;
}
