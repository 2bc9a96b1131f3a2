import { causeOf, type FailedAttempt } from '@/discovery/checks/causes';
import { isOnSubnet } from '@/discovery/subnet';
import { t } from '@/i18n';
import type { CauseText, ModbusAnswer } from '@/i18n/en/causes';
import { answersIn } from '@/modbus/traffic';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { trafficWith, useTrafficLog } from '@/stores/traffic.store';
import { roughTimeAgo } from '@/utils/time';
import { useNow } from '../useNow';

/** About one visit. Between two visits, a firmware update can switch Modbus off again. */
export const RECENT_ANSWER_MS = 60 * 60 * 1000;

/** Where the host has lately answered Modbus: at the target itself if it has, or else the latest. */
function useRecentAnswer({ host, port, unitId }: FailedAttempt['target']): ModbusAnswer | null {
  const now = useNow(30000);
  const traffic = useTrafficLog((log) => trafficWith(host, log));
  const saved = useDevices((store) => store.devices)
    .filter(({ connection }) => connection.host === host)
    .map(({ connection, lastSeen }) => ({ ...connection, at: lastSeen }));
  const recent = [...answersIn(traffic), ...saved]
    .filter(({ at }) => now - at < RECENT_ANSWER_MS)
    .sort((a, b) => b.at - a.at);
  const answer = recent.find((each) => each.port === port && each.unitId === unitId) ?? recent[0];
  return answer
    ? { port: answer.port, unitId: answer.unitId, when: roughTimeAgo(answer.at, now) }
    : null;
}

export function useCauseText({ target, fault }: FailedAttempt, hostIsThere = false): CauseText {
  const wifi = useEnvironment((environment) => environment.wifi);
  const phoneElsewhere = wifi && !isOnSubnet(target.host, wifi) ? wifi.address : null;
  const context = { target, fault, phoneElsewhere, hasWifi: wifi !== null };
  return t.explanation.cause(causeOf(fault, hostIsThere), context, useRecentAnswer(target));
}
