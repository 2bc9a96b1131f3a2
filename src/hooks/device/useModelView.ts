import { useEffect, useState } from 'react';
import type { PointReading } from '@/points/decode';
import { saveModelView } from '@/services/app/settings.service';
import type { Poll } from '@/services/device/poll';
import { useModelViewChoices } from '@/stores/settings.store';
import type { ModelViewChoices } from '@/types/settings.types';
import { reportError } from '../useTask';

export interface ModelView {
  search: string;
  hidesUnimplemented: boolean;
  setSearch(search: string): void;
  setHiding(hides: boolean): void;
  setPolling(isOn: boolean): void;
}

const rememberedChoices = useModelViewChoices.getState;
const remember = (change: Partial<ModelViewChoices>): void =>
  void saveModelView(change).catch(reportError);

/** Starts polling if it was left on in any table. Returns the switch. */
export function useRememberedPolling(poll: Poll<PointReading[]>): (isOn: boolean) => void {
  useEffect(() => poll.setPolling(rememberedChoices().isPolling), [poll]);
  return (isPolling) => {
    poll.setPolling(isPolling);
    remember({ isPolling });
  };
}

/** Model View's controls, as they were left. A search could hide the point that it is opened at. */
export function useModelView(
  modelId: number,
  poll: Poll<PointReading[]>,
  isAtPoint: boolean
): ModelView {
  const [left] = useState(rememberedChoices);
  const [search, setSearch] = useState(isAtPoint ? '' : (left.searches[modelId] ?? ''));
  const [hidesUnimplemented, setHiding] = useState(left.hidesUnimplemented);
  const setPolling = useRememberedPolling(poll);

  return {
    search,
    hidesUnimplemented,
    setSearch: (text) => {
      setSearch(text);
      remember({ searches: { ...left.searches, [modelId]: text } });
    },
    setHiding: (hides) => {
      setHiding(hides);
      remember({ hidesUnimplemented: hides });
    },
    setPolling,
  };
}
