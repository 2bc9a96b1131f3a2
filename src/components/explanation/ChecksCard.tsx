import { useState, type ReactNode } from 'react';
import type { CheckReport, Offer } from '@/discovery/checks';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { Button } from '../Button';
import { Card } from '../Card';
import { Fact } from '../Fact';
import { BusyDots } from '../Pulse';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { OfferCard } from './OfferCard';

const LATEST_SHOWN = 3;

interface Props {
  report: CheckReport;
  before: Target;
  headings: Record<CheckReport['state'] | 'found', string>;
  onTake(offer: Offer): void;
  onStop(): void;
}

/** Each check as it runs and ends, and what the checks have to offer. */
export function ChecksCard({ report, before, headings, onTake, onStop }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const { checks, offers, state } = report;
  const isRunning = state === 'running';
  const shown = showsAll ? checks : checks.slice(-LATEST_SHOWN);
  return (
    <Card>
      <Row aria-live="polite">
        {isRunning && <BusyDots />}
        <Column fill>
          <Text variant="headline">
            {headings[offers.length > 0 && !isRunning ? 'found' : state]}
          </Text>
        </Column>
      </Row>
      {offers.map((offer) => (
        <OfferCard
          key={JSON.stringify(offer.target)}
          offer={offer}
          before={before}
          onTake={onTake}
        />
      ))}
      <Column gap="xs">
        {shown.map((check) => (
          <Fact
            key={JSON.stringify(check.target)}
            variant="strong"
            label={t.explanation.check(check, before)}
            value={t.explanation.outcome(check.outcome)}
          />
        ))}
        <Row wrap spread>
          {shown.length < checks.length && (
            <Button
              kind="plain"
              label={t.explanation.allChecks(checks.length)}
              onPress={() => setShowsAll(true)}
            />
          )}
          {isRunning && <Button kind="plain" label={t.explanation.cancelChecks} onPress={onStop} />}
        </Row>
      </Column>
    </Card>
  );
}
