import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { connect } from '@/services/device/connect.service';
import { requireDevice } from '@/services/device/session.service';
import { settled } from '../connect/askAboutConflict';
import { openDevice } from '../routes';
import { useTask } from '../useTask';

/**
 * Asks what to do about the other device at a saved one's address, and opens that one if it is
 * kept. `onStay` runs when the saved device is still the one to show.
 */
export function useOtherDeviceReview(
  id: string,
  onStay: () => void,
  asksAtOnce = false
): () => void {
  const { run } = useTask();
  const review = (isByUser: boolean): void =>
    run(async (signal) => {
      const found = await connect(requireDevice(id).connection, { signal });
      // A newcomer that is saved already is opened on request, not unasked.
      if (!isByUser && found.kind !== 'conflict') return;
      const outcome = await settled(found);
      if (outcome.kind === 'failed' || outcome.device.id === id) return onStay();
      router.dismissAll();
      openDevice(outcome.device.id);
    });
  const askUnprompted = useEffectEvent(() => review(false));
  useEffect(() => void (asksAtOnce && askUnprompted()), [asksAtOnce]);
  return () => review(true);
}
