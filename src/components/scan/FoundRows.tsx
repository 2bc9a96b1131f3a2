import type { ReactNode } from 'react';
import type { Stage } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import { describeFinding, wattsText } from '@/i18n/describe-findings';
import { describeSummary, type SummaryText } from '@/i18n/describe-summary';
import { describePlace, describeTroubles } from '@/i18n/describe-survey';
import type { Endpoint } from '@/modbus/socket';
import { equipmentOf } from '@/overview/equipment';
import { summaryOf } from '@/overview/health';
import { totalsOf } from '@/overview/site/totals';
import { isSavedHere, type ListedDevice } from '@/services/scan/survey-rows';
import { factsFrom } from '@/session/facts';
import { titleOf } from '@/sunspec/identity';
import type { SurveyedHost } from '@/survey/report';
import { DeviceRow, EQUIPMENT_ICONS, type DeviceRowProps } from '../DeviceRow';
import { HEALTH_TONES } from '../overview/health';

export type RowFrame = Pick<
  DeviceRowProps,
  'isFirst' | 'isLast' | 'isInner' | 'isOpen' | 'onPress' | 'children'
>;

const readingOf = ({ parts, found }: ListedDevice, now: number): SummaryText =>
  describeSummary(summaryOf(parts, found.overview?.readAt ?? found.seenAt), null, now);

interface FoundProps extends RowFrame {
  device: ListedDevice;
  now: number;
  /** Its host is named above it. */
  isBehindHost?: boolean;
  /** Set while the device is being asked again. */
  stage: Stage | null;
}

export function FoundRow({ device, now, isBehindHost, stage, ...frame }: FoundProps): ReactNode {
  const { found, saved, identity, parts } = device;
  const reading = readingOf(device, now);
  const trouble = device.trouble && describeFinding(device.trouble);
  const { status, health } = trouble ?? reading;
  const place = isBehindHost
    ? [t.sweep.unit(found.target.unitId), identity.serial]
    : [describePlace(found.target)];
  const hasMoved = saved && !isSavedHere(device);
  return (
    <DeviceRow
      {...frame}
      icon={EQUIPMENT_ICONS[parts[0]?.role ?? equipmentOf(factsFrom(found.finding))]}
      tone={health ? HEALTH_TONES[health] : 'primary'}
      title={saved?.name ?? (titleOf(identity) || t.explanation.who(found.finding))}
      detail={[...place, isSavedHere(device) && t.scan.isSaved].filter(Boolean).join(' · ')}
      figure={reading.figure}
      isOld={reading.isOld}
      status={stage ? t.home.stages[stage] : (status ?? t.scan.reading[found.state])}
      note={hasMoved ? t.scan.movedFrom(describePlace(saved.connection)) : trouble?.detail}
    />
  );
}

interface GatewayProps extends RowFrame {
  endpoint: Endpoint;
  devices: ListedDevice[];
  search?: SurveyedHost;
  now: number;
}

export function GatewayRow({
  endpoint: { host, port },
  devices,
  search,
  now,
  ...frame
}: GatewayProps): ReactNode {
  const { power, counted, bars } = totalsOf(devices);
  const trouble = describeTroubles(devices.flatMap((device) => device.trouble ?? []));
  const unitsToGo = search?.state === 'searching' ? search.unitsLeft.length : 0;
  const more =
    unitsToGo > 0 ? t.scan.unitsToGo(unitsToGo) : devices.every(isSavedHere) && t.scan.isSaved;
  const lacking = devices.find(({ found }) => found.state !== 'read');
  // A sum that lacks an inverter would pass for the whole.
  const isWhole = power !== null && counted === bars.length && !lacking;
  return (
    <DeviceRow
      {...frame}
      icon="lan"
      tone={trouble ? HEALTH_TONES[trouble.health] : 'primary'}
      title={t.scan.gateway(devices.length)}
      detail={[describePlace({ host, port }), more].filter(Boolean).join(' · ')}
      figure={isWhole ? wattsText(Number(power)) : null}
      isOld={devices.some((device) => readingOf(device, now).isOld)}
      status={trouble?.status}
    />
  );
}
