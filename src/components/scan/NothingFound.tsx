import type { ReactNode } from 'react';
import { listHosts, type ScanSettings } from '@/discovery/scan/range';
import { RECENT_ANSWER_MS } from '@/hooks/connect/useCauseText';
import { useGuideChoice } from '@/hooks/connect/useGuideChoice';
import { openSurvey } from '@/hooks/scan/openSurvey';
import { t } from '@/i18n';
import { useDevices } from '@/stores/devices.store';
import { useSurvey } from '@/stores/survey.store';
import { CauseCard } from '../explanation/CauseCard';
import { GuideCard } from '../explanation/GuideCard';

function Explained({ settings }: { settings: ScanSettings }): ReactNode {
  const choice = useGuideChoice(settings.unitId);
  const isUnanswered = useSurvey((survey) => survey.isUnanswered);
  const since = useSurvey((survey) => survey.startedAt) - RECENT_ANSWER_MS;
  const hosts = listHosts(settings);
  const hadAnswered = useDevices(({ devices }) =>
    devices.some(({ connection, lastSeen }) => lastSeen > since && hosts.includes(connection.host))
  );
  return (
    <>
      <CauseCard
        text={t.explanation.emptyScan(`${settings.start}–${settings.end}`, {
          isUnanswered,
          hadAnswered,
        })}
      />
      <GuideCard
        choice={choice}
        onUse={({ port, unitId, timeoutMs = 0 }) =>
          openSurvey({
            ...settings,
            port,
            unitId,
            timeoutMs: Math.max(timeoutMs, settings.timeoutMs),
          })
        }
      />
    </>
  );
}

export function NothingFound(): ReactNode {
  const settings = useSurvey(({ state, hosts, devices, settings }) =>
    state === 'done' && devices.length === 0 && !hosts.some(({ speaksModbus }) => speaksModbus)
      ? settings
      : null
  );
  return settings && <Explained settings={settings} />;
}
