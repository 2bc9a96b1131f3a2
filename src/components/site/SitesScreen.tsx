import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { deleteSiteAfterAsking, useDeviceCounts } from '@/hooks/site/siteActions';
import { useGoBack } from '@/hooks/useGoBack';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { renameSite, siteName, switchSite } from '@/services/site/sites.service';
import { useSites, type Site } from '@/stores/sites.store';
import { space } from '@/theme';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { Menu } from '../Menu';
import { Screen } from '../Screen';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { AddSite } from './AddSite';
import { SiteNameForm } from './SiteNameForm';

interface RowProps {
  site: Site;
  devices?: number;
  onOpen(id: string): void;
}

function SiteRow({ site, devices, onOpen }: RowProps): ReactNode {
  const isCurrent = useSites(({ current }) => current.id === site.id);
  const isOnly = useSites(({ sites }) => sites.length === 1);
  const [isRenaming, setRenaming] = useState(false);
  const name = siteName(site);
  if (isRenaming) {
    return (
      <View style={styles.form}>
        <SiteNameForm
          initialName={site.name ?? ''}
          save={(typed) => renameSite(site.id, typed)}
          onSaved={() => setRenaming(false)}
          onCancel={() => setRenaming(false)}
        />
      </View>
    );
  }
  const contents = devices === undefined ? ' ' : t.sites.devices(devices);
  return (
    <Row gap="none" style={styles.row}>
      <Touchable
        role="radio"
        aria-label={name}
        accessibilityHint={contents}
        aria-checked={isCurrent}
        onPress={() => onOpen(site.id)}
        style={styles.choice}
      >
        <Icon
          name={isCurrent ? 'check-circle' : 'radio-button-unchecked'}
          tone={isCurrent ? 'primary' : 'muted'}
        />
        <Column fill gap="none">
          <Text variant={isCurrent ? 'headline' : 'body'}>{name}</Text>
          <Text variant="caption" tone="muted">
            {contents}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="drive-file-rename-outline"
        label={t.sites.rename(name)}
        onPress={() => setRenaming(true)}
      />
      {!isOnly && (
        <IconButton
          icon="delete-outline"
          tone="error"
          label={t.sites.delete(name)}
          onPress={() => void deleteSiteAfterAsking(site).catch(reportError)}
        />
      )}
    </Row>
  );
}

export function SitesScreen(): ReactNode {
  const sites = useSites((state) => state.sites);
  const counts = useDeviceCounts(sites);
  const close = useGoBack();
  const open = (id: string): void => void switchSite(id).then(close, reportError);
  return (
    <Screen title={t.sites.title}>
      <View role="radiogroup" aria-label={t.sites.title}>
        <Menu>
          {sites.map((site) => (
            <SiteRow key={site.id} site={site} devices={counts.get(site.id)} onOpen={open} />
          ))}
        </Menu>
      </View>
      <AddSite onAdded={open} />
      <Text variant="caption" tone="muted" centered>
        {t.sites.hint}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingVertical: space.md,
  },
  form: { padding: space.lg },
});
