import type { ReactNode } from 'react';
import type { Explanation } from '@/hooks/connect/useExplanation';
import { t } from '@/i18n';
import type { Guide } from '@/i18n/en/guides';
import { useEnvironment } from '@/stores/environment.store';
import { Button } from '../Button';
import { Notice } from '../Notice';

interface Props {
  explanation: Explanation;
  guide: Guide | null;
  /** Whether it is the likeliest way on. */
  isMain: boolean;
}

export function KeepTrying({ explanation, guide, isMain }: Props): ReactNode {
  const online = useEnvironment((environment) => environment.online);
  const { retrying, hasGivenUp, startRetrying, stopRetrying } = explanation;
  if (!retrying) {
    return (
      <>
        {hasGivenUp && <Notice text={t.explanation.keepTryingEnded} />}
        <Button
          kind={isMain ? 'primary' : 'secondary'}
          icon="autorenew"
          label={t.explanation.keepTrying}
          onPress={() => startRetrying(guide?.settings ?? [])}
        />
      </>
    );
  }
  return (
    <>
      <Button isBusy label={t.explanation.trying} />
      <Notice
        tone="primary"
        text={online ? t.explanation.keepTryingOn(retrying) : t.explanation.keepTryingPaused}
        action={{ label: t.common.cancel, onPress: stopRetrying }}
      />
    </>
  );
}
