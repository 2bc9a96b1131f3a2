import { Fragment, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { t } from '@/i18n';
import { describeFailure, describePartTitle } from '@/i18n/describe-overview';
import { useOverview } from '@/services/device/monitors.service';
import { Card, SectionTitle } from '../Card';
import { Notice } from '../Notice';
import { SkeletonRows } from '../Pulse';
import { Column } from '../Stack';
import { Alarms } from './Alarms';
import { PartCard } from './PartCard';

/** What the device is doing: its alarms, and then each of its parts. */
export function OverviewCards({ live }: { live: LiveOverview }): ReactNode {
  const { deviceId } = live.poll;
  const parts = useOverview(
    deviceId,
    useShallow((overview) => overview.parts)
  );
  const failures = useOverview(deviceId, ({ failures }) =>
    failures.map(describeFailure).join('\n')
  );
  if (parts.length === 0 && !live.hasTried) {
    return (
      <Card>
        <SkeletonRows rows={5} />
      </Card>
    );
  }
  return (
    <>
      <Alarms parts={parts} />
      {failures !== '' && <Notice text={failures} />}
      {parts.some((part) => part.hasUnreadAlarms) && <Notice text={t.overview.alarmsUnread} />}
      {parts.length > 0 && (
        <Column gap="none">
          {parts.map((part, index) => (
            <Fragment key={part.key}>
              {index > 0 && <SectionTitle text={describePartTitle(part)} />}
              <PartCard deviceId={deviceId} part={part} live={index === 0 ? live : undefined} />
            </Fragment>
          ))}
        </Column>
      )}
    </>
  );
}
