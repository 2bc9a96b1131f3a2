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

/** Model View's controls, as they were left. A search could hide the point that it is opened at. */
export function useModelView(
  modelId: number,
  poll: Poll<PointReading[]>,
  isAtPoint: boolean
): ModelView {
  const [left] = useState(rememberedChoices);
  const [search, setSearch] = useState(isAtPoint ? '' : (left.searches[modelId] ?? ''));
  const [hidesUnimplemented, setHiding] = useState(left.hidesUnimplemented);
  useEffect(() => poll.setPolling(left.isPolling), [poll, left]);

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
    setPolling: (isPolling) => {
      poll.setPolling(isPolling);
      remember({ isPolling });
    },
  };
}
