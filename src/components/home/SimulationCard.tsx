import { useState, type ReactNode } from 'react';
import type { PreviewNotice } from '@/platform/preview';
import { t } from '@/i18n';
import { radius, space, themedStyles } from '@/theme';
import { Button } from '../Button';
import { cardSurface } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

/** One line until it is opened, so that the preview's Home is laid out as a phone's is. */
export function SimulationCard({
  notice,
  isCompact,
  onPick,
}: {
  notice: PreviewNotice;
  isCompact: boolean;
  onPick(address: string): void;
}): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  const pick = (address: string): void => {
    setOpen(false);
    onPick(address);
  };
  return (
    <Column gap="none" style={isCompact && !isOpen ? styles.bare : styles.card}>
      <Row wrap spread gap="none">
        <Row gap="xs" style={styles.title}>
          <Icon name="info-outline" size={18} />
          <Text variant="small">{notice.title}</Text>
        </Row>
        <Button
          kind="plain"
          label={isOpen ? t.home.hideAddresses : t.home.showAddresses}
          onPress={() => setOpen(!isOpen)}
        />
      </Row>
      {isOpen && (
        <>
          <Text variant="small" tone="muted">
            {notice.summary}
          </Text>
          {notice.hosts.map(({ address, label }) => (
            <Button
              key={address}
              kind="plain"
              label={`${address} · ${label}`}
              onPress={() => pick(address)}
            />
          ))}
        </>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), borderRadius: radius.control, paddingHorizontal: space.md },
  bare: { marginVertical: -space.md, paddingHorizontal: space.xs },
  title: { paddingVertical: space.xs },
}));
