import { useState, type ReactNode } from 'react';
import { usePointsPoll } from '@/hooks/device/usePoll';
import { useRememberedPolling } from '@/hooks/device/useModelView';
import { t } from '@/i18n';
import type { RegisterMap } from '@/maps/family';
import { meaningfulSource } from '@/maps/map-source';
import type { PointReading } from '@/points/decode';
import type { Slot } from '@/points/slot';
import { nameOf } from '@/services/device/devices.service';
import type { Device } from '@/types/device.types';
import { Fact } from '../Fact';
import { Field } from '../Field';
import { PointTable } from '../points/PointTable';
import { PollControls } from '../Polling';
import { Column } from '../Stack';

interface Props {
  title: string;
  device: Device;
  map: RegisterMap;
  renderMore?(reading: PointReading): ReactNode;
  children?: ReactNode;
}

function RowFacts({ slot: { table, offset } }: { slot: Slot }): ReactNode {
  return (
    <Column gap="xs">
      {offset && <Fact variant="mono" label={t.maps.form.offset} value={offset} />}
      <Fact variant="mono" label={t.registers.table} value={t.registers.tables[table]} />
    </Column>
  );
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
      renderMore={(reading) => (
        <>
          <RowFacts slot={reading.slot} />
          {renderMore?.(reading)}
        </>
      )}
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
