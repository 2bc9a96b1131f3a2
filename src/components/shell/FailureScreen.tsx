import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Text } from '../Text';

interface Props {
  title: string;
  text: string;
  detail: string;
  onRetry(): void;
  /** Another way on. */
  children?: ReactNode;
}

/** Takes the app's place when it cannot go on. */
export function FailureScreen({ title, text, detail, onRetry, children }: Props): ReactNode {
  return (
    <Screen isTab title={t.common.appName}>
      <Notice tone="error" title={title} text={text} />
      <Button label={t.common.tryAgain} onPress={onRetry} />
      {children}
      <Text variant="caption" tone="muted" selectable>
        {detail}
      </Text>
    </Screen>
  );
}
