import { causeOf, type FailedAttempt } from '@/discovery/checks/causes';
import { isOnSubnet } from '@/discovery/subnet';
import { t } from '@/i18n';
import type { CauseText } from '@/i18n/en/explanation';
import { useEnvironment } from '@/stores/environment.store';

export function useCauseText({ target, fault }: FailedAttempt, hostIsThere = false): CauseText {
  const wifi = useEnvironment((environment) => environment.wifi);
  const phoneElsewhere = wifi && !isOnSubnet(target.host, wifi) ? wifi.address : null;
  return t.explanation.causes[causeOf(fault, hostIsThere)]({
    target,
    fault,
    phoneElsewhere,
    hasWifi: wifi !== null,
  });
}
