import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { RegisterBrowser } from '@/hooks/device/useRegisterBrowser';
import { t } from '@/i18n';
import { holdsBits } from '@/modbus/tables';
import { FORMATS, sizeOfFormat } from '@/points/range-source';
import { WORD_ORDERS } from '@/points/slot';
import { Button } from '../Button';
import { Card } from '../Card';
import { Choices } from '../Choices';
import { Icon } from '../Icon';
import { Notice } from '../Notice';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { RangeFields } from './RangeFields';

interface Props {
  browser: RegisterBrowser;
}

function ManualAddressOffer({ browser: { request, manualAddress, read } }: Props): ReactNode {
  if (!manualAddress) return null;
  const { table, address } = manualAddress;
  const meant = t.registers.place(table, address).toLowerCase();
  const onPress = (): void => void read({ table, address: String(address) });
  return (
    <Notice
      tone="primary"
      text={t.registers.manual(request.address.trim(), meant)}
      action={{ label: t.registers.readManual(meant), onPress }}
    />
  );
}

function RequestForm({ browser }: Props): ReactNode {
  const { request, change, read, poll } = browser;
  const isBusy = useStore(poll.store, ({ isReading, state }) => isReading && state !== 'running');
  const isBits = holdsBits(request.table);
  return (
    <Card>
      <RangeFields text={request} onChange={change} />
      <ManualAddressOffer browser={browser} />
      {!isBits && (
        <Choices
          label={t.registers.format}
          options={FORMATS}
          chosen={request.format}
          onChoose={(format) => change({ format })}
        />
      )}
      {!isBits && sizeOfFormat(request.format) > 1 && (
        <Choices
          label={t.registers.order}
          options={WORD_ORDERS}
          labelOf={(each) => t.registers.orders[each]}
          chosen={request.wordOrder}
          onChoose={(wordOrder) => change({ wordOrder })}
        />
      )}
      <Button label={t.registers.read} isBusy={isBusy} onPress={read} />
    </Card>
  );
}

/** The form, or after a read the line that it has folded into. */
export function RequestCard({ browser }: Props): ReactNode {
  const { request, range, isFolded, toggleForm } = browser;
  if (!isFolded || !range.ok) return <RequestForm browser={browser} />;
  const { table, address, count } = range.value;
  const { format, wordOrder } = request;
  const order = sizeOfFormat(format) > 1 ? t.registers.orders[wordOrder] : null;
  const place = t.registers.place(table, address);
  const details = t.registers.summary(count, holdsBits(table) ? [] : [format, order]);
  return (
    <Card isTight>
      <Touchable
        aria-label={t.registers.change(`${place}, ${details}`)}
        onPress={toggleForm}
        style={styles.summary}
      >
        <Row>
          <Column fill gap="none">
            <Text variant="strong">{place}</Text>
            <Text variant="caption" tone="muted">
              {details}
            </Text>
          </Column>
          <Icon name="tune" />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: 'center' } });
