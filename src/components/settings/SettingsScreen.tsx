import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openPlusFeature } from '@/hooks/routes';
import { useDefaultsForm } from '@/hooks/settings/useDefaultsForm';
import { usePurchase } from '@/hooks/settings/usePurchase';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { appInfo } from '@/platform/appInfo';
import { saveSettings } from '@/services/app/settings.service';
import { useEntitlement, useSettings } from '@/stores/settings.store';
import { APPEARANCES, type Defaults } from '@/types/settings.types';
import { Button } from '../Button';
import { Card, SectionTitle } from '../Card';
import { Choices } from '../Choices';
import { FieldRow, NumberField } from '../Field';
import { Menu, MenuRow } from '../Menu';
import { Screen } from '../Screen';
import { Text } from '../Text';

const FIELDS: (keyof Defaults)[] = ['port', 'unitId', 'timeoutMs', 'pollIntervalMs', 'concurrency'];

function DefaultsCard(): ReactNode {
  const form = useDefaultsForm();
  return (
    <Card>
      <FieldRow minWidths={FIELDS.map(() => 150)}>
        {FIELDS.map((field) => (
          <NumberField key={field} label={t.settings.fields[field]} {...form.bind(field)} />
        ))}
      </FieldRow>
      <Button label={t.common.save} disabled={!form.canSave} onPress={form.save} />
    </Card>
  );
}

function Group({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View>
      <SectionTitle text={title} isFlush />
      {children}
    </View>
  );
}

export function SettingsScreen(): ReactNode {
  const appearance = useSettings((settings) => settings.appearance);
  const hasPlus = useEntitlement(({ plus }) => plus);
  const { unlock } = usePurchase();
  return (
    <Screen isTab title={t.settings.title}>
      <Group title={t.settings.defaults}>
        <DefaultsCard />
      </Group>
      <Card>
        <Choices
          label={t.settings.appearance}
          options={APPEARANCES}
          labelOf={(each) => t.settings.appearances[each]}
          chosen={appearance}
          onChoose={(chosen) => void saveSettings({ appearance: chosen }).catch(reportError)}
        />
      </Card>
      <Group title={t.settings.plus}>
        <Menu>
          <MenuRow
            leading="workspace-premium"
            title={t.upgrade.name}
            hint={hasPlus ? t.upgrade.active : t.upgrade.hint}
            onPress={() => router.navigate('/upgrade')}
          />
          <MenuRow
            leading="data-object"
            title={t.models.title}
            hint={t.models.hint}
            onPress={() => openPlusFeature('/models')}
          />
          <MenuRow
            isAction
            leading="restore"
            title={t.upgrade.restore}
            onPress={() => unlock('restore')}
          />
        </Menu>
      </Group>
      <Group title={t.settings.about}>
        <Menu>
          <MenuRow
            leading="mail-outline"
            title={t.feedback.title}
            hint={t.feedback.hint}
            onPress={() => router.navigate('/feedback')}
          />
        </Menu>
      </Group>
      <Text variant="caption" tone="muted" centered>
        {`${t.settings.privacy}\n${t.settings.version(appInfo.version)}`}
      </Text>
    </Screen>
  );
}
