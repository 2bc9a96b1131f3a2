import { useEffect, useState } from 'react';
import { PollSession } from '@/services/device/poll.service';
import { useSettings } from '@/stores/settings.store';
import { useLiveEpoch } from '../useTask';

/** A session that runs while its screen is live, reads anew on another network, and ends with it. */
export function usePollSession<Value>(deviceId: string): PollSession<Value> {
  const [session] = useState(
    () => new PollSession<Value>(deviceId, useSettings.getState().pollIntervalMs)
  );
  const epoch = useLiveEpoch();
  useEffect(() => (epoch === null ? undefined : session.activate()), [epoch, session]);
  return session;
}
