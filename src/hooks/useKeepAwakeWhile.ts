import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';

/** A locked screen is the background, which would end the work that the user is watching. */
export function useKeepAwakeWhile(isOn: boolean): void {
  const tag = useId();
  useEffect(() => {
    if (!isOn) return;
    // A browser may refuse the lock, and Android has none once its activity is gone.
    const locking = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void locking.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [isOn, tag]);
}
