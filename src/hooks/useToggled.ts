import { useDeferredState } from './useDeferredState';

/** The keys that have been toggled an odd number of times. */
export function useToggled(): [toggled: ReadonlySet<string>, toggle: (key: string) => void] {
  const [toggled, setToggled] = useDeferredState<ReadonlySet<string>>(new Set());
  const toggle = (key: string): void =>
    setToggled((before) => {
      const next = new Set(before);
      if (!next.delete(key)) next.add(key);
      return next;
    });
  return [toggled, toggle];
}
