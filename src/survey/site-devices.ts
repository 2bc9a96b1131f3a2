import { identityIn } from '@/discovery/identify/inspect';
import { equipmentOf } from '@/overview/equipment';
import { isRecent } from '@/overview/freshness';
import { invertersOf, type SiteDevice } from '@/overview/site/site-device';
import { factsFrom } from '@/session/facts';
import { NO_IDENTITY } from '@/sunspec/identity';
import type { SurveyedDevice } from './report';

/** For the total and the findings. A search that is taken up later makes the earlier figures old. */
export function siteDevicesOf(
  devices: readonly SurveyedDevice[]
): (SiteDevice & { found: SurveyedDevice })[] {
  const latest = Math.max(...devices.map(({ overview }) => overview?.readAt ?? 0));
  return devices.map((found) => {
    const { parts = [], readAt } = found.overview ?? {};
    return {
      found,
      id: found.key,
      identity: identityIn(found.finding) ?? NO_IDENTITY,
      parts,
      isOld: !isRecent(readAt ?? latest, latest),
      isInverter:
        invertersOf(parts).length > 0 || equipmentOf(factsFrom(found.finding)) === 'inverter',
    };
  });
}
