import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { Progress } from '@/utils/loops';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function ReadingProgress({
  progress: { done, total },
  onStop,
}: {
  progress: Progress;
  onStop(): void;
}): ReactNode {
  return (
    <Row gap="lg">
      <Column fill gap="xs">
        <Row wrap spread>
          <Text variant="caption">{t.reading.running}</Text>
          <Text variant="caption" tone="muted">{`${done}/${total}`}</Text>
        </Row>
        <ProgressBar label={t.reading.progress} done={done} total={total} />
      </Column>
      <Button kind="plain" icon="stop" label={t.reading.stop} onPress={onStop} />
    </Row>
  );
}
