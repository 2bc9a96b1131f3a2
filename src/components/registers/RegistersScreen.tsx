import { type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRegisterBrowser, type RegisterBrowser } from '@/hooks/device/useRegisterBrowser';
import { openWrite } from '@/hooks/routes';
import { useToggled } from '@/hooks/useToggled';
import { t } from '@/i18n';
import { FORMATS } from '@/points/range-source';
import { holdsBits, TABLES } from '@/modbus/tables';
import type { PointReading } from '@/points/decode';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { Card, EmptyCard } from '../Card';
import { Choices } from '../Choices';
import { FieldRow, NumberField } from '../Field';
import { PointRow } from '../model/PointRow';
import { PollControls, ReadProblem, TableCaption, useIsOld } from '../Polling';
import { ListScreen } from '../Screen';
import { Column } from '../Stack';

function RequestCard({ browser }: { browser: RegisterBrowser }): ReactNode {
  const { table, format, bind, read, poll } = browser;
  const isBusy = useStore(poll.store, ({ isReading, state }) => isReading && state !== 'running');
  return (
    <Card>
      <Choices
        label={t.registers.table}
        options={TABLES}
        labelOf={(each) => t.registers.tables[each]}
        chosen={table}
        onChoose={browser.setTable}
      />
      <FieldRow minWidths={[170, 70]}>
        <NumberField label={t.registers.address} {...bind('address')} />
        <NumberField label={t.registers.count} {...bind('count')} />
      </FieldRow>
      {!holdsBits(table) && (
        <Choices
          label={t.registers.format}
          options={FORMATS}
          chosen={format}
          onChoose={browser.setFormat}
        />
      )}
      <Column gap="xs">
        <Button label={t.registers.read} isBusy={isBusy} onPress={read} />
        <PollControls poll={poll} onToggle={(isOn) => poll.setPolling(isOn && read())} />
      </Column>
    </Card>
  );
}

export function RegistersScreen({ device }: { device: Device }): ReactNode {
  const browser = useRegisterBrowser(device);
  const { poll, requested, source } = browser;
  const rows = useStore(poll.store, (now) => now.lastValue) ?? [];
  const isOld = useIsOld(poll);
  const [toggled, toggle] = useToggled();

  const write = (reading: PointReading): void => {
    if (source) openWrite({ deviceId: device.id, source, reading, model: null });
  };

  const renderRow = ({ item, index }: { item: PointReading; index: number }): ReactElement => (
    <PointRow
      reading={item}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      isOld={isOld}
      isOpen={toggled.has(item.slot.path)}
      isWritable={item.slot.isWritable}
      onToggle={toggle}
      onWrite={write}
    />
  );

  return (
    <ListScreen
      title={t.registers.title}
      data={rows}
      keyExtractor={({ slot }) => slot.path}
      renderItem={renderRow}
    >
      <RequestCard browser={browser} />
      <ReadProblem poll={poll} />
      {requested && (
        <TableCaption
          title={t.registers.caption(t.registers.tables[requested.table])}
          poll={poll}
        />
      )}
      {!requested && <EmptyCard text={t.registers.empty} />}
    </ListScreen>
  );
}
