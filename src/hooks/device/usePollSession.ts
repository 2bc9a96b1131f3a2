import { useEffect, useState } from 'react';
import { PollSession } from '@/services/poll.service';
import { useSettings } from '@/stores/settings.store';
import { useIsLive } from '../useTask';

/** A session that runs while its screen is live, and ends with it. */
export function usePollSession<Value>(deviceId: string): PollSession<Value> {
  const [session] = useState(
    () => new PollSession<Value>(deviceId, useSettings.getState().pollIntervalMs)
  );
  const isLive = useIsLive();
  useEffect(() => (isLive ? session.activate() : undefined), [isLive, session]);
  return session;
}
