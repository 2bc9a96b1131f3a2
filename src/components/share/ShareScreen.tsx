import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShare, type ShareForm } from '@/hooks/share/useShare';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import { MAX_NOTE_LENGTH } from '@/services/history/visit-note.service';
import type { ExportKind } from '@/services/share/missing';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { useSites } from '@/stores/sites.store';
import { space } from '@/theme';
import type { Device } from '@/types/device.types';
import { Button } from '../Button';
import { Card, EmptyCard } from '../Card';
import { FolderAdvice } from '../FolderAdvice';
import { Field } from '../Field';
import { Icon, IconTile, type IconName } from '../Icon';
import { Menu } from '../Menu';
import { NetworkNotice } from '../NetworkNotice';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ReadingProgress } from '../site/ReadingProgress';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Toggle } from '../Toggle';
import { Touchable } from '../Touchable';

const ICONS: Record<ExportKind, IconName> = {
  report: 'description',
  list: 'table-chart',
  recording: 'show-chart',
  snapshot: 'data-object',
};

function KindRow({ kind, form }: { kind: ExportKind; form: ShareForm }): ReactNode {
  const isChosen = kind === form.kind;
  return (
    <Touchable
      role="radio"
      aria-label={t.share.kinds[kind]}
      accessibilityHint={t.share.hints[kind]}
      aria-checked={isChosen}
      disabled={form.isBusy}
      onPress={() => form.choose(kind)}
      style={styles.row}
    >
      <IconTile name={ICONS[kind]} />
      <Column fill gap="none">
        <Text variant="headline">{t.share.kinds[kind]}</Text>
        <Text variant="caption" tone="muted">
          {t.share.hints[kind]}
        </Text>
      </Column>
      <Icon
        name={isChosen ? 'check-circle' : 'radio-button-unchecked'}
        tone={isChosen ? 'primary' : 'muted'}
      />
    </Touchable>
  );
}

function Destinations({
  form: { kind, isBusy, progress, send, stop },
}: {
  form: ShareForm;
}): ReactNode {
  if (progress) {
    return (
      <Card>
        <ReadingProgress progress={progress} onStop={stop} />
      </Card>
    );
  }
  return (
    <>
      {kind === 'report' && (
        <Button
          icon="picture-as-pdf"
          label={t.share.pdf}
          disabled={isBusy}
          onPress={() => send('pdf')}
        />
      )}
      <Button
        kind={kind === 'report' ? 'secondary' : 'primary'}
        icon="save-alt"
        label={t.share.save}
        disabled={isBusy}
        onPress={() => send('save')}
      />
      <FolderAdvice centered />
      <Button
        kind="secondary"
        icon="mail-outline"
        label={t.share.mail}
        disabled={isBusy}
        onPress={() => send('mail')}
      />
      {kind === 'report' && (
        <Button
          kind="secondary"
          icon="chat-bubble-outline"
          label={t.share.text}
          disabled={isBusy}
          onPress={() => send('text')}
        />
      )}
    </>
  );
}

/** For one device, or without one, for the site. */
export function ShareScreen({ device }: { device?: Device }): ReactNode {
  const form = useShare(device);
  const siteName = useSites(({ current }) => current.name);
  const count = useDevices(({ devices }) => devices.length);
  const online = useEnvironment((environment) => environment.online);
  const subtitle = device
    ? nameOf(device)
    : [siteName, t.sites.devices(count)].filter(Boolean).join(' · ');
  if (count === 0) {
    return (
      <Screen title={t.share.title}>
        <EmptyCard text={t.home.empty} />
      </Screen>
    );
  }
  return (
    <Screen title={t.share.title} subtitle={subtitle}>
      {form.kind !== 'list' && (online ? <NetworkNotice /> : <Notice text={t.share.offline} />)}
      <View role="radiogroup" aria-label={t.share.choose}>
        <Menu>
          {form.kinds.map((kind) => (
            <KindRow key={kind} kind={kind} form={form} />
          ))}
        </Menu>
      </View>
      {form.kind === 'report' && (
        <Field
          {...form.note}
          label={t.share.note}
          placeholder={t.share.noteExample}
          multiline
          autoCapitalize="sentences"
          autoCorrect
          maxLength={MAX_NOTE_LENGTH}
          readOnly={form.isBusy}
        />
      )}
      {form.kind === 'snapshot' && (
        <Card isTight>
          <Toggle
            label={t.share.anonymous}
            isOn={form.isAnonymous}
            disabled={form.isBusy}
            onChange={form.setAnonymous}
          />
        </Card>
      )}
      {form.outcome && <Notice {...form.outcome} />}
      <Destinations form={form} />
      <Text variant="caption" tone="muted" centered>
        {t.share.privacy}
      </Text>
      {!device && siteName === null && (
        <Notice
          tone="primary"
          text={t.share.unnamedSite}
          action={{ label: t.share.nameSite, onPress: () => router.navigate('/sites') }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
});
