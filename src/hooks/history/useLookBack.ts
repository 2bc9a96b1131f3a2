import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useHistory } from '@/stores/history.store';
import type { Device } from '@/types/device.types';
import { reportError } from '../useTask';

/**
 * What `load` gives for these devices, anew whenever more has been stored, with the time of the
 * load. Null until then. A covered screen loads nothing.
 */
export function useLookBack<Value>(
  load: (deviceIds: string[]) => Promise<Value>,
  devices: readonly Device[]
): { value: Value; at: number } | null {
  // Devices change their order and their last-seen time as they are read.
  const ids = JSON.stringify(devices.map(({ id }) => id).sort());
  const isFocused = useIsFocused();
  const revision = useHistory((history) => (isFocused ? history.revision : null));
  const [loaded, setLoaded] = useState<{ ids: string; value: Value; at: number } | null>(null);

  useEffect(() => {
    if (revision === null) return;
    load(JSON.parse(ids)).then((value) => setLoaded({ ids, value, at: Date.now() }), reportError);
  }, [load, ids, revision]);
  return loaded?.ids === ids ? loaded : null;
}
