import type { ReactNode } from 'react';
import { usePurchase } from '@/hooks/settings/usePurchase';
import { useReturnAfterUpgrade } from '@/hooks/settings/useReturnAfterUpgrade';
import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/i18n';
import { useEntitlement } from '@/stores/settings.store';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../Icon';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

export function UpgradeScreen(): ReactNode {
  const goBack = useGoBack();
  const hasPlus = useEntitlement(({ plus }) => plus);
  const { isBusy, unlock } = usePurchase();
  useReturnAfterUpgrade(hasPlus);
  return (
    <Screen title={t.upgrade.title}>
      <Card title={t.upgrade.name}>
        {t.upgrade.features.map(({ title, hint }) => (
          <Row key={title} gap="md">
            <IconTile
              name={hasPlus ? 'check' : 'lock-outline'}
              tone={hasPlus ? 'success' : 'primary'}
              size={32}
            />
            <Column fill gap="none">
              <Text>{title}</Text>
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      <Notice tone="primary" text={t.upgrade.noPayment} />
      {hasPlus ? (
        <Button icon="check" label={t.upgrade.proceed} onPress={goBack} />
      ) : (
        <Button label={t.upgrade.buy} isBusy={isBusy} onPress={() => unlock('buyPlus')} />
      )}
      <Button kind="secondary" label={t.upgrade.restore} onPress={() => unlock('restore')} />
    </Screen>
  );
}
