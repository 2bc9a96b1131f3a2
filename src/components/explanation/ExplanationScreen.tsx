import { useState, type ReactNode } from 'react';
import { causeOf } from '@/discovery/causes';
import { useCauseText } from '@/hooks/connect/useCauseText';
import { useExplanation, type Explanation } from '@/hooks/connect/useExplanation';
import { useGuideChoice } from '@/hooks/connect/useGuideChoice';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import type { Guide } from '@/i18n/en/guides';
import { isDenial } from '@/modbus/errors';
import { troubleReport } from '@/services/device/checks.service';
import { copyText } from '@/services/app/clipboard.service';
import { findDevice } from '@/stores/devices.store';
import { useDrafts, type Trouble } from '@/stores/drafts.store';
import { useEnvironment } from '@/stores/environment.store';
import { roughTimeAgo } from '@/utils/time';
import { Button } from '../Button';
import { ConnectProgress } from '../ConnectProgress';
import { GoneScreen } from '../GoneScreen';
import { OPEN_SETTINGS } from '../NetworkNotice';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Row } from '../Stack';
import { CauseCard } from './CauseCard';
import { ChecksCard } from './ChecksCard';
import { GuideCard } from './GuideCard';

function KeepTrying({
  explanation,
  guide,
}: {
  explanation: Explanation;
  guide: Guide | null;
}): ReactNode {
  const online = useEnvironment((environment) => environment.online);
  const { retrying, hasGivenUp, startRetrying, stopRetrying } = explanation;
  if (!retrying) {
    return (
      <>
        {hasGivenUp && <Notice text={t.explanation.keepTryingEnded} />}
        <Button
          icon="autorenew"
          label={t.explanation.keepTrying}
          onPress={() => startRetrying(guide?.settings ?? [])}
        />
      </>
    );
  }
  const text = online
    ? t.explanation.keepTryingOn(retrying.map(t.explanation.settings))
    : t.explanation.keepTryingPaused;
  return (
    <>
      <Button isBusy label={t.explanation.trying} />
      <Notice
        tone="primary"
        text={text}
        action={{ label: t.common.cancel, onPress: stopRetrying }}
      />
    </>
  );
}

function Explained({ trouble }: { trouble: Trouble }): ReactNode {
  const { target, fault, deviceId } = trouble;
  const [device] = useState(() => findDevice(deviceId ?? ''));
  const [openedAt] = useState(Date.now);
  const online = useEnvironment((environment) => environment.online);
  const explanation = useExplanation(trouble);
  const { report, connecting, connectWith } = explanation;
  const text = useCauseText(trouble, report?.hostIsThere);
  const choice = useGuideChoice(target.unitId, device?.identity.manufacturer, (guide) => {
    if (explanation.retrying) explanation.startRetrying(guide.settings);
  });
  const isBlocked = isDenial(fault);
  // The phone can report a lost network seconds after the connect that failed for it.
  const isExcused = !online && causeOf(fault, report?.hostIsThere) === 'unreachable';
  const lead =
    device && !isBlocked
      ? t.explanation.lastAnswered(roughTimeAgo(device.lastSeen, openedAt))
      : undefined;

  return (
    <Screen title={isExcused ? t.network.offlineTitle : text.title}>
      {!online && <Notice text={t.network.offline} />}
      {!isExcused && <CauseCard text={text} lead={lead} />}
      {report && !isBlocked && !isExcused && (
        <ChecksCard
          report={report}
          before={target}
          headings={t.explanation.checksState}
          onTake={(offer) => connectWith(offer.target)}
          onStop={explanation.stopChecks}
        />
      )}
      {isBlocked ? (
        <Button {...OPEN_SETTINGS} />
      ) : (
        <GuideCard choice={choice} onUse={connectWith} />
      )}
      <ConnectProgress {...connecting} />
      {!isBlocked && !connecting.stage && (
        <KeepTrying explanation={explanation} guide={choice.guide} />
      )}
      <Row wrap gap="md">
        <Button
          grows
          kind="secondary"
          label={t.common.tryAgain}
          disabled={!online}
          onPress={() => connectWith(target)}
        />
        <Button
          grows
          kind="secondary"
          label={t.explanation.copyDetails}
          onPress={() =>
            void copyText(troubleReport(trouble, text.seen, report)).catch(reportError)
          }
        />
      </Row>
    </Screen>
  );
}

export function ExplanationScreen(): ReactNode {
  const trouble = useDrafts((drafts) => drafts.trouble);
  return trouble ? <Explained trouble={trouble} /> : <GoneScreen />;
}
