import type { DeviceGlance, SiteGlance } from '@/services/site/glance';
import type { SiteFinding } from '@/overview/site/findings';

export interface DeviceListRow {
  glance: DeviceGlance;
  finding?: SiteFinding;
  isFirst: boolean;
  isLast: boolean;
}

/** A heading stands as its name. */
export type HomeRow = 'findings' | 'others' | DeviceListRow;

const asCard = (rows: Pick<DeviceListRow, 'glance' | 'finding'>[]): DeviceListRow[] =>
  rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 }));

/** Those that need attention, the most urgent first, and then the others by address. */
export function homeRows({ devices, findings }: SiteGlance): HomeRow[] {
  if (devices.length === 0) return [];
  const others = new Map(devices.map((glance) => [glance.id, { glance }]));
  const troubled = findings.flatMap((finding) => {
    const row = others.get(finding.deviceId);
    others.delete(finding.deviceId);
    return row ? { ...row, finding } : [];
  });
  const rest: HomeRow[] = ['others', ...asCard([...others.values()])];
  return troubled.length === 0 ? rest : ['findings', ...asCard(troubled), ...rest];
}
