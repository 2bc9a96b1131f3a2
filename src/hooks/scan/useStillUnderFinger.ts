import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';

/** Leaves time to aim the next tap. */
const AFTER_TOUCH_MS = 1000;
/** A row that scrolls out of the list never reports that its touch has ended. */
const LONGEST_TOUCH_MS = 10000;

export type TouchHandlers = Pick<ViewProps, 'onTouchStart' | 'onTouchEnd' | 'onTouchCancel'>;

/** `live`, except that it stays as it was while a view with these handlers is touched. */
export function useStillUnderFinger<Value>(live: Value): [shown: Value, handlers: TouchHandlers] {
  const [held, setHeld] = useState<{ value: Value; forMs: number } | null>(null);
  useEffect(() => {
    if (!held) return;
    const timer = setTimeout(() => setHeld(null), held.forMs);
    return () => clearTimeout(timer);
  }, [held]);

  const shown = held ? held.value : live;
  const release = (): void => setHeld({ value: shown, forMs: AFTER_TOUCH_MS });
  const onTouchStart = (): void => setHeld({ value: shown, forMs: LONGEST_TOUCH_MS });
  return [shown, { onTouchStart, onTouchEnd: release, onTouchCancel: release }];
}
