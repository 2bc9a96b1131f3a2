import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { ConnectForm } from '@/hooks/connect/useConnectForm';
import { t } from '@/i18n';
import { space, themedStyles } from '@/theme';
import { Button } from '../Button';
import { cardSurface } from '../Card';
import { ConnectProgress } from '../ConnectProgress';
import { FieldError, NumberField } from '../Field';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { TargetFields } from '../TargetFields';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** Holds the longest address. */
const ADDRESS_WIDTH = 160;

interface Props {
  form: ConnectForm;
  /** Folds port, unit and timeout into one line, which leaves room for the site below. */
  isCompact: boolean;
}

export function ConnectCard({ form, isCompact }: Props): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { bind, submit, stage } = form;
  const [host, port, unitId] = [bind('host'), bind('port'), bind('unitId')];
  const [isUnfolded, setUnfolded] = useState(false);
  if (!isUnfolded && (port.problem ?? unitId.problem ?? bind('timeoutMs').problem))
    setUnfolded(true);
  const settings = t.home.settings(port.value, unitId.value);
  const scan = (
    <Button
      {...(isCompact ? { kind: 'plain' } : { kind: 'secondary', icon: 'radar' })}
      label={t.home.scan}
      disabled={!form.canConnect}
      onPress={() => router.navigate('/scan')}
    />
  );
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
      {(isUnfolded || !isCompact) && <TargetFields isInset bind={bind} />}
      <ConnectProgress stage={stage} cancel={form.cancel} />
      {isCompact ? (
        <Row wrap spread gap="none" style={styles.foot}>
          <Touchable
            aria-label={settings}
            aria-expanded={isUnfolded}
            onPress={() => setUnfolded(!isUnfolded)}
            style={styles.fold}
          >
            <Text variant="caption" tone="muted">
              {settings}
            </Text>
            <Icon name={isUnfolded ? 'expand-less' : 'expand-more'} size={20} />
          </Touchable>
          {scan}
        </Row>
      ) : (
        scan
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.md },
  // Its touch targets bring their own room.
  foot: { marginTop: -space.sm, marginBottom: -space.md },
  fold: { flexDirection: 'row', alignItems: 'center' },
  address: { flexGrow: 2, flexShrink: 1 },
}));
