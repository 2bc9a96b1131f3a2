import { useState, type ReactNode } from 'react';
import { usePointsPoll } from '@/hooks/device/usePoll';
import { useRememberedPolling } from '@/hooks/device/useModelView';
import { t } from '@/i18n';
import type { RegisterMap } from '@/maps/family';
import { meaningfulSource } from '@/maps/map-source';
import type { PointReading } from '@/points/decode';
import { nameOf } from '@/services/device/devices.service';
import type { Device } from '@/types/device.types';
import { Field } from '../Field';
import { PointTable } from '../points/PointTable';
import { PollControls } from '../Polling';

interface Props {
  title: string;
  device: Device;
  map: RegisterMap;
  renderMore?(reading: PointReading): ReactNode;
  children?: ReactNode;
}

/** Every row of a map, built in or the user's own. */
export function MapTable({ title, device, map, renderMore, children }: Props): ReactNode {
  const source = meaningfulSource(map);
  const poll = usePointsPoll(device.id, source);
  const setPolling = useRememberedPolling(poll);
  const [search, setSearch] = useState('');
  return (
    <PointTable
      title={title}
      subtitle={nameOf(device)}
      source={source}
      poll={poll}
      filter={{ search }}
      renderMore={renderMore}
    >
      {children}
      <PollControls
        poll={poll}
        onToggle={setPolling}
        lead={
          <Field
            isBare
            label={t.maps.search}
            placeholder={t.model.searchBriefly}
            returnKeyType="search"
            clearButtonMode="always"
            value={search}
            onChangeText={setSearch}
          />
        }
      />
    </PointTable>
  );
}
