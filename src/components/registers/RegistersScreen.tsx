import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRegisterBrowser, type RegisterBrowser } from '@/hooks/device/useRegisterBrowser';
import { openWrite } from '@/hooks/routes';
import { useToggled } from '@/hooks/useToggled';
import { t } from '@/i18n';
import { FORMATS } from '@/services/device/registers.service';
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
  const { table, format, bind, read, session } = browser;
  const isBusy = useStore(
    session.store,
    ({ isReading, state }) => isReading && state !== 'running'
  );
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
        <PollControls session={session} onToggle={(isOn) => session.setPolling(isOn && read())} />
      </Column>
    </Card>
  );
}

export function RegistersScreen({ device }: { device: Device }): ReactNode {
  const browser = useRegisterBrowser(device);
  const { session, block, rows } = browser;
  const isOld = useIsOld(session);
  const [toggled, toggle] = useToggled();

  const table = block?.table === 'coil' || block?.table === 'holding' ? block.table : null;
  const deviceId = device.id;
  const { serial } = device.identity;
  const write = useCallback(
    (reading: PointReading) =>
      table && openWrite({ deviceId, serial, table, reading, model: null }),
    [deviceId, serial, table]
  );

  const renderRow = ({ item, index }: { item: PointReading; index: number }): ReactElement => (
    <PointRow
      reading={item}
      isFirst={index === 0}
      isLast={index === rows.length - 1}
      isOld={isOld}
      isOpen={toggled.has(item.slot.path)}
      isWritable={table !== null}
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
      <ReadProblem session={session} />
      {block && (
        <TableCaption
          title={t.registers.caption(t.registers.tables[block.table])}
          session={session}
        />
      )}
      {!block && !isOld && <EmptyCard text={t.registers.empty} />}
    </ListScreen>
  );
}
