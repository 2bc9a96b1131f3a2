import type { ReactNode } from 'react';
import type { ConnectForm } from '@/hooks/connect/useConnectForm';
import { t } from '@/i18n';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { NumberField } from '../Field';
import { TargetFields } from '../TargetFields';

export function ConnectCard({ form }: { form: ConnectForm }): ReactNode {
  const { bind, submit, stage } = form;
  return (
    <Card title={t.home.connectTitle}>
      <NumberField
        label={t.fields.host}
        placeholder={t.fields.hostExample}
        keyboardType="decimal-pad"
        returnKeyType="go"
        onSubmitEditing={submit}
        onBlur={form.tidy}
        {...bind('host')}
      />
      <TargetFields bind={bind} />
      {stage ? (
        <ConnectProgress stage={stage} cancel={form.cancel} />
      ) : (
        <Button label={t.home.connect} icon="cable" disabled={!form.canConnect} onPress={submit} />
      )}
    </Card>
  );
}
