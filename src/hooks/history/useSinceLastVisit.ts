import { describeSince, type SinceText } from '@/i18n/describe-history';
import { loadSinceLastVisit } from '@/services/history/look-back.service';
import { useDevices } from '@/stores/devices.store';
import { useLookBack } from './useLookBack';

/** Null on a first visit, and until a device has been read today. */
export function useSinceLastVisit(): SinceText | null {
  const loaded = useLookBack(
    loadSinceLastVisit,
    useDevices((state) => state.devices)
  );
  return loaded?.value ? describeSince(loaded.value, loaded.at) : null;
}
