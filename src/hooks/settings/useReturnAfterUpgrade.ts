import { useEffect, useEffectEvent, useState } from 'react';
import { setAfterUpgrade, useDrafts } from '@/stores/drafts.store';
import { useGoBack } from '../useGoBack';

/** Leaves Upgrade for what the user was about to do, as soon as they have Plus. */
export function useReturnAfterUpgrade(hasPlus: boolean): void {
  const goBack = useGoBack();
  const [proceed] = useState(() => useDrafts.getState().afterUpgrade);
  useEffect(() => setAfterUpgrade(null), []);

  const leave = useEffectEvent(() => {
    if (!proceed) return;
    goBack();
    proceed();
  });
  useEffect(() => void (hasPlus && leave()), [hasPlus]);
}
