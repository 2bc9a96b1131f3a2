import { useCallback, useState } from 'react';

/** The keys that have been toggled an odd number of times. */
export function useToggled(): [toggled: ReadonlySet<string>, toggle: (key: string) => void] {
  const [toggled, setToggled] = useState<ReadonlySet<string>>(new Set());
  const toggle = useCallback(
    (key: string) =>
      setToggled((before) => {
        const next = new Set(before);
        if (!next.delete(key)) next.add(key);
        return next;
      }),
    []
  );
  return [toggled, toggle];
}
