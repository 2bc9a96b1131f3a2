import { useEffect, useRef, useState } from 'react';

/** Counted from the action, so that a slow one leaves the control lit until it is done. */
const LIT_MS = 150;

interface Tap {
  isTaken: boolean;
  /** Shows the tap, and then acts on it once, unless the control has gone by then. */
  take(action: () => void): void;
}

export function useTap(): Tap {
  const [isTaken, setTaken] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const take = (action: () => void): void => {
    setTaken(true);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => {
      timer.current = setTimeout(() => setTaken(false), LIT_MS);
      action();
    });
  };
  return { isTaken, take };
}
