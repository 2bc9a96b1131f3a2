import type { ReactNode } from 'react';
import { useConnectionForm } from '@/hooks/device/useConnectionForm';
import { t } from '@/i18n';
import { FRAMINGS, type FramingName } from '@/modbus/target';
import { nameOf } from '@/services/device/devices.service';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { Card } from '../Card';
import { Choices } from '../Choices';
import { NumberField } from '../Field';
import { Screen } from '../Screen';
import { Column } from '../Stack';
import { TargetFields } from '../TargetFields';
import { Text } from '../Text';

function Hinted({ hint, children }: { hint: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {children}
      <Text variant="caption" tone="muted">
        {hint}
      </Text>
    </Column>
  );
}

export function ConnectionScreen({ device }: { device: Device }): ReactNode {
  const { bind, tidy, save } = useConnectionForm(device);
  const words = t.connection;
  const framing = bind('framing');
  const writeFunction = bind('writeFunction');
  return (
    <Screen title={words.title}>
      <Card title={nameOf(device)}>
        <NumberField
          label={t.fields.host}
          keyboardType="decimal-pad"
          onBlur={tidy}
          {...bind('host')}
        />
        <TargetFields bind={bind} />
        <Hinted hint={words.pauseHint}>
          <NumberField label={words.pause} {...bind('pauseMs')} />
        </Hinted>
        <Hinted hint={words.framingHint}>
          <Choices<FramingName>
            label={words.framing}
            options={FRAMINGS}
            chosen={framing.value as FramingName}
            labelOf={(name) => words.framings[name]}
            onChoose={framing.onChangeText}
          />
        </Hinted>
        <Choices
          label={words.writeFunction}
          options={['6', '16']}
          chosen={writeFunction.value}
          labelOf={words.function}
          onChoose={writeFunction.onChangeText}
        />
      </Card>
      <Button label={t.common.save} onPress={save} />
    </Screen>
  );
}
