import { useState, type ReactNode } from 'react';
import type { CheckReport } from '@/discovery/checks/checks';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { space, themedStyles, TOUCH_SIZE } from '@/theme';
import { Button } from '../Button';
import { Card, Disclosure } from '../Card';
import { Fact } from '../Fact';
import { BusyDots } from '../Pulse';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface Props {
  report: CheckReport;
  /** The settings that the checks differ from. */
  before: Target;
}

/** One line of a steady height, so that the buttons below it stay under the thumb. */
export function ChecksStatus({
  report,
  onStop,
}: {
  report: CheckReport;
  onStop(): void;
}): ReactNode {
  const styles = useStyles();
  const isRunning = report.state === 'running';
  return (
    <Row spread style={styles.status}>
      <Row aria-live="polite" style={styles.state}>
        {isRunning && <BusyDots />}
        <Text variant="strong" style={styles.state}>
          {t.explanation.checksState[report.state]}
        </Text>
      </Row>
      {isRunning && <Button kind="plain" label={t.explanation.stopChecks} onPress={onStop} />}
    </Row>
  );
}

/** Each check with its result, for whoever wants the detail. */
export function ChecksCard({ report: { checks }, before }: Props): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (checks.length === 0) return null;
  return (
    <Card isTight={!isOpen}>
      <Disclosure label={t.explanation.tried} isOpen={isOpen} onPress={() => setOpen(!isOpen)}>
        <Text variant="value" tone="muted">
          {checks.length}
        </Text>
      </Disclosure>
      {isOpen && (
        <Column gap="xs">
          {checks.map((check, index) => (
            <Fact
              key={index}
              variant="strong"
              label={t.explanation.check(check, before)}
              value={t.explanation.result(check.result)}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  status: {
    minHeight: TOUCH_SIZE + space.sm + 1,
    marginBottom: -space.sm,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  state: { flexShrink: 1 },
}));
