import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import type { DeviceListRow } from '@/hooks/site/homeRows';
import { t } from '@/i18n';
import { describeFinding, describeNoteBriefly } from '@/i18n/describe-findings';
import { describeLimitBriefly } from '@/i18n/describe-limit';
import { describeSummary } from '@/i18n/describe-summary';
import { equipmentOf } from '@/overview/equipment';
import { isRecent } from '@/overview/freshness';
import { nameOf } from '@/services/device/devices.service';
import type { SiteGlance } from '@/services/site/glance';
import { roughTimeAgo } from '@/utils/time';
import { DeviceRow, EQUIPMENT_ICONS, type DeviceRowProps } from '../DeviceRow';
import { HEALTH_TONES } from '../overview/health';

type Words = Omit<DeviceRowProps, 'onPress' | 'isFirst' | 'isLast'>;

const joined = (words: unknown[], separator = ' · '): string =>
  words.filter(Boolean).join(separator);

function wordsOf({ glance, finding }: DeviceListRow, { at, roundAt }: SiteGlance): Words {
  const { device, summary, failure, limit } = glance;
  const own = describeSummary(summary, failure, at);
  const trouble = finding && describeFinding(finding);
  const limitWords = limit && describeLimitBriefly(limit);
  const status = (finding?.id === 'limited' && limitWords) || (trouble ?? own).status;
  const { health } = trouble ?? own;
  const [name, unit] = [nameOf(device), ` ${t.device.onUnit(device.connection.unitId)}`];
  const [address, badge] = [
    t.common.address(device.connection),
    t.device.kinds[device.listing.kind],
  ];
  const reason = trouble?.detail && joined([trouble.detail, roughTimeAgo(roundAt, at)]);
  const note = joined([
    limitWords !== status && limitWords,
    !failure && summary?.note && describeNoteBriefly(summary.note),
  ]);
  const seenAt = Math.max(device.lastSeen, summary?.readAt ?? 0);
  const seen = t.device.seen(roughTimeAgo(seenAt, at));
  // One age serves both, unless the device has been seen long after it was last read.
  const age =
    summary &&
    !isRecent(summary.readAt, seenAt) &&
    t.polling.read(roughTimeAgo(summary.readAt, at));
  const ages = joined([seen, age]);
  return {
    icon: EQUIPMENT_ICONS[summary?.role ?? equipmentOf(device)],
    tone: health ? HEALTH_TONES[glance.isOld && health === 'good' ? 'idle' : health] : 'primary',
    // The address below says which unit it is.
    title: name.endsWith(unit) ? name.slice(0, -unit.length) : name,
    figure: own.figure,
    isOld: own.isOld || glance.isOld,
    status,
    detail: trouble ? reason || ages : address,
    badge,
    footnote: trouble ? address : ages,
    note,
    isBrief: !!trouble,
    label: joined([name, own.figure, status, reason, note, age, address, badge, seen], ', '),
  };
}

/** All its props are plain, so a row is drawn again only when its words change. */
const LinkedRow = memo(function LinkedRow({
  href,
  ...row
}: Omit<DeviceRowProps, 'onPress'> & { href: string }): ReactNode {
  return <DeviceRow {...row} onPress={() => router.navigate(href)} />;
});

/** It opens the evidence: for a low inverter its peer beside it, and else the device's own screen. */
export function SavedDeviceRow({ row, site }: { row: DeviceListRow; site: SiteGlance }): ReactNode {
  const href = `/device/${row.glance.id}${row.finding?.id === 'below-peers' ? '/peers' : ''}`;
  return (
    <LinkedRow {...wordsOf(row, site)} href={href} isFirst={row.isFirst} isLast={row.isLast} />
  );
}
