import { useState, type ReactNode } from 'react';
import { causeOf } from '@/discovery/checks/causes';
import { useCauseText } from '@/hooks/connect/useCauseText';
import { useExplanation } from '@/hooks/connect/useExplanation';
import { useGuideChoice } from '@/hooks/connect/useGuideChoice';
import { lookFor } from '@/hooks/scan/openSurvey';
import { openSweep } from '@/hooks/sweep/openSweep';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { copyText } from '@/services/app/clipboard.service';
import { failureReport, isCure } from '@/services/device/checks.service';
import { findDevice } from '@/stores/devices.store';
import { useDrafts, type FailedConnect } from '@/stores/drafts.store';
import { useEnvironment } from '@/stores/environment.store';
import { roughTimeAgo } from '@/utils/time';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { Fact } from '../Fact';
import { GoneScreen } from '../GoneScreen';
import { OPEN_SETTINGS } from '../NetworkNotice';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { CauseCard } from './CauseCard';
import { ChecksCard, ChecksStatus } from './ChecksCard';
import { GuideCard } from './GuideCard';
import { KeepTrying } from './KeepTrying';
import { NeighbourNotice } from './NeighbourNotice';
import { OfferCard } from './OfferCard';
import { OtherWays } from './OtherWays';

function Explained({ failure }: { failure: FailedConnect }): ReactNode {
  const { target, deviceId } = failure;
  const [device] = useState(() => findDevice(deviceId ?? ''));
  const [openedAt] = useState(Date.now);
  const online = useEnvironment((environment) => environment.online);
  const explanation = useExplanation(failure);
  const { report, connecting, connectTo } = explanation;
  // A slow gateway's refusal comes only after Connect has timed out.
  const fault = report?.gatewayRefusal ?? failure.fault;
  const cause = causeOf(fault, report?.hostIsThere);
  const text = useCauseText({ target, fault }, report?.hostIsThere);
  const choice = useGuideChoice(target.unitId, device?.identity.manufacturer, (guide) => {
    if (explanation.retrying) explanation.startRetrying(guide.settings);
  });
  const isBlocked = cause === 'denied';
  const answers = isBlocked ? [] : (report?.offers ?? []);
  const offers = answers.filter((answer) => isCure(answer, deviceId));
  const neighbour = offers.length === 0 ? answers[0] : undefined;
  const isCured = offers.length > 0;
  // The phone can report a lost network seconds after the connect that failed for it.
  const isExcused = !online && cause === 'unreachable';
  const checks = isBlocked || isExcused ? null : report;
  const lead =
    device && !isBlocked
      ? t.explanation.lastAnswered(roughTimeAgo(device.lastSeen, openedAt))
      : undefined;
  const title = isCured ? t.explanation.found : isExcused ? t.network.offlineTitle : text.title;
  useAnnouncement(offers[0] && t.explanation.offer(offers[0], target));
  const findUnits = (): void => openSweep(offers[0]?.target ?? target, device);
  const isGateway = cause === 'no-unit';
  // An offer for another unit may be another device than the one that the user is after.
  const needsMore = !isBlocked && !offers.some((offer) => offer.target.unitId === target.unitId);

  return (
    // The key scrolls an offer into view.
    <Screen key={String(isCured)} title={title}>
      {!online && <Notice text={t.network.offline} />}
      {offers.map((offer) => (
        <OfferCard
          key={JSON.stringify(offer.target)}
          offer={offer}
          before={target}
          onTake={() => connectTo(offer.target, offer.finding)}
        />
      ))}
      {isCured && <ConnectProgress {...connecting} />}
      {isCured && (
        <Card>
          <Column gap="xs">
            <Fact variant="strong" label={t.explanation.ownSettings} value={text.title} />
            <Text variant="small" tone="muted">
              {text.seen}
            </Text>
          </Column>
        </Card>
      )}
      {!isCured && !isExcused && (
        <CauseCard text={text} lead={lead}>
          {device && neighbour && <NeighbourNotice neighbour={neighbour} missing={device} />}
          {checks && !neighbour && <ChecksStatus report={checks} onStop={explanation.stopChecks} />}
        </CauseCard>
      )}
      {isGateway && (
        <Button
          kind={answers.length > 0 ? 'secondary' : 'primary'}
          icon="account-tree"
          label={t.sweep.open}
          onPress={findUnits}
        />
      )}
      {isBlocked && <Button {...OPEN_SETTINGS} />}
      {needsMore && !(isGateway && isCured) && (
        <GuideCard choice={choice} onUse={explanation.connectWith} />
      )}
      {!isCured && <ConnectProgress {...connecting} />}
      {needsMore && !connecting.stage && (
        <KeepTrying
          explanation={explanation}
          guide={choice.guide}
          isMain={!isCured && !isGateway}
        />
      )}
      {!isBlocked && (
        <OtherWays
          target={target}
          deviceId={device?.id}
          onFindUnits={cause === 'no-reply' && needsMore ? findUnits : undefined}
          onLookFor={device && answers.length === 0 ? () => lookFor(device) : undefined}
        />
      )}
      {checks && <ChecksCard report={checks} before={target} />}
      <Row wrap gap="md">
        <Button
          grows
          kind="secondary"
          label={t.common.tryAgain}
          disabled={!online}
          onPress={() => connectTo(target)}
        />
        <Button
          grows
          kind="secondary"
          label={t.explanation.copyDetails}
          onPress={() =>
            void copyText(failureReport(failure, text.seen, report)).catch(reportError)
          }
        />
      </Row>
    </Screen>
  );
}

export function ExplanationScreen(): ReactNode {
  const failure = useDrafts((drafts) => drafts.failedConnect);
  return failure ? <Explained failure={failure} /> : <GoneScreen />;
}
