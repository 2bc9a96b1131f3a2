import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ConnectForm } from '@/hooks/connect/useConnectForm';
import { t } from '@/i18n';
import { space, themedStyles } from '@/theme';
import { Button } from '../Button';
import { cardSurface } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { FieldError, NumberField } from '../Field';
import { Column, Row } from '../Stack';
import { TargetFields } from '../TargetFields';

/** Holds the longest address. */
const ADDRESS_WIDTH = 160;

export function ConnectCard({ form }: { form: ConnectForm }): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { bind, submit, stage } = form;
  const host = bind('host');
  return (
    <Column gap="sm" role="group" aria-label={t.home.connectTitle} style={styles.card}>
      <Row wrap top>
        <View style={[styles.address, { flexBasis: ADDRESS_WIDTH * fontScale }]}>
          <NumberField
            isInset
            isNarrow
            label={t.fields.host}
            placeholder={t.fields.hostExample}
            keyboardType="decimal-pad"
            returnKeyType="go"
            onSubmitEditing={submit}
            onBlur={form.tidy}
            {...host}
          />
        </View>
        <Button
          grows
          label={t.home.connect}
          disabled={!form.canConnect || !!stage}
          onPress={submit}
        />
      </Row>
      {host.problem && <FieldError text={t.problems.input(host.problem)} />}
      <TargetFields isInset bind={bind} />
      <ConnectProgress stage={stage} cancel={form.cancel} />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.md },
  address: { flexGrow: 2, flexShrink: 1 },
}));
