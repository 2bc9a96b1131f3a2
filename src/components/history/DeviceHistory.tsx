import type { ReactNode } from 'react';
import { useLookBack } from '@/hooks/history/useLookBack';
import { t } from '@/i18n';
import type { RecordingChart } from '@/overview/history/recording';
import type { LoggedEvent } from '@/overview/history/timeline';
import { loadCharts, loadEventLog } from '@/services/history/look-back.service';
import type { Device } from '@/types/device.types';
import { SectionTitle } from '../Card';
import { Menu } from '../Menu';
import { Column } from '../Stack';
import { EventRow } from './EventRow';
import { LinkedTitle } from './LinkedTitle';
import { LossNotice } from './LossNotice';
import { RecordingCard } from './RecordingCard';

const SHOWN_EVENTS = 3;
const BARS = 60;

async function loadHistory([id = '']: string[]): Promise<{
  events: LoggedEvent[];
  chart?: RecordingChart;
}> {
  const log = await loadEventLog([id]);
  return {
    events: log.events.slice(0, SHOWN_EVENTS),
    chart: (await loadCharts(log, BARS)).get(id)?.[0],
  };
}

/** A device's latest events and its recording, where it has any. */
export function DeviceHistory({ device }: { device: Device }): ReactNode {
  const loaded = useLookBack(loadHistory, [device]);
  if (!loaded) return null;
  const { events, chart } = loaded.value;
  return (
    <>
      <LossNotice />
      {events.length > 0 && (
        <Column gap="none">
          <LinkedTitle
            text={t.events.title}
            words={t.events}
            href={`/device/${device.id}/events`}
          />
          <Menu>
            {events.map((event) => (
              <EventRow key={event.id} event={event} now={loaded.at} />
            ))}
          </Menu>
        </Column>
      )}
      {chart && (
        <Column gap="none">
          <SectionTitle isFlush text={t.recording.title} />
          <RecordingCard chart={chart} now={loaded.at} />
        </Column>
      )}
    </>
  );
}
