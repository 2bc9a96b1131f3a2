import { Fragment, type ReactNode } from 'react';
import { useShallow } from 'zustand/shallow';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { t } from '@/i18n';
import { describeFlow } from '@/i18n/describe-flow';
import { describeFailure, describePartTitle } from '@/i18n/describe-overview';
import { useOverview } from '@/services/device/monitors.service';
import { hasOtherInverter } from '@/services/site/other-inverters';
import { useDevices } from '@/stores/devices.store';
import { Card, SectionTitle } from '../Card';
import { Notice } from '../Notice';
import { SkeletonRows } from '../Pulse';
import { Column } from '../Stack';
import { Alarms } from './Alarms';
import { PartCard } from './PartCard';

interface Props {
  live: LiveOverview;
  /** Stands under the trend of the card that leads. */
  footer?: ReactNode;
}

/** What the device is doing: its alarms, and then each of its parts. */
export function OverviewCards({ live, footer }: Props): ReactNode {
  const { deviceId } = live.poll;
  const parts = useOverview(
    deviceId,
    useShallow((overview) => overview.parts)
  );
  const failures = useOverview(deviceId, ({ failures }) =>
    failures.map(describeFailure).join('\n')
  );
  const isOneOfSeveral = useDevices((saved) => hasOtherInverter(deviceId, saved));
  const flow = describeFlow(parts, { hasOtherInverter: isOneOfSeveral });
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
              <PartCard
                deviceId={deviceId}
                part={part}
                {...(index === 0 && { live, footer, flow: flow.length > 0 ? flow : undefined })}
              />
            </Fragment>
          ))}
        </Column>
      )}
    </>
  );
}
