import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRegisterBrowser, type RegisterBrowser } from '@/hooks/device/useRegisterBrowser';
import { openWrite } from '@/hooks/routes';
import { t } from '@/i18n';
import { holdsBits } from '@/modbus/tables';
import type { PointReading } from '@/points/decode';
import { nameOf } from '@/services/device/devices.service';
import type { Device } from '@/types/device.types';
import { SaveAsValue } from '../maps/SaveAsValue';
import { PointTable } from '../points/PointTable';
import { PollControls } from '../Polling';
import { Text } from '../Text';
import { UnreadWrite } from '../write/UnreadWrite';
import { RequestCard } from './RequestCard';
import { TypeChooser } from './TypeChooser';

interface RowProps {
  browser: RegisterBrowser;
  reading: PointReading;
}

function OpenedRow({ browser: { poll, request, showAs }, reading }: RowProps): ReactNode {
  const readings = useStore(poll.store, (now) => now.lastValue) ?? [];
  const { table, start } = reading.slot;
  if (holdsBits(table)) return null;
  return (
    <TypeChooser
      words={readings.flatMap(({ slot, words }) => (slot.start >= start && words) || [])}
      format={request.format}
      wordOrder={request.wordOrder}
      onChoose={(format, wordOrder) => showAs(start, format, wordOrder)}
    />
  );
}

export function RegistersScreen({ device }: { device: Device }): ReactNode {
  const browser = useRegisterBrowser(device);
  const { poll, source, read } = browser;
  const deviceId = device.id;
  const write = (reading: PointReading): void => {
    if (source) openWrite({ deviceId, source, reading, model: null });
  };

  return (
    <PointTable
      title={t.registers.title}
      subtitle={nameOf(device)}
      source={source}
      poll={poll}
      onWrite={write}
      renderMore={(reading) => (
        <>
          <SaveAsValue deviceId={deviceId} reading={reading} />
          <OpenedRow browser={browser} reading={reading} />
        </>
      )}
    >
      <RequestCard browser={browser} />
      <UnreadWrite device={device} browser={browser} />
      <PollControls poll={poll} onToggle={(isOn) => poll.setPolling(isOn && read())} />
      {!source && (
        <Text variant="small" tone="muted" centered>
          {t.registers.empty}
        </Text>
      )}
    </PointTable>
  );
}
