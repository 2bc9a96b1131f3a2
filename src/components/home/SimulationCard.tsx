import { useState, type ReactNode } from 'react';
import type { PreviewNotice } from '@/platform/preview';
import { t } from '@/i18n';
import { Button } from '../Button';
import { Notice } from '../Notice';

export function SimulationCard({
  notice,
  onPick,
}: {
  notice: PreviewNotice;
  onPick(address: string): void;
}): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const pick = (address: string): void => {
    setOpen(false);
    onPick(address);
  };
  return (
    <Notice
      tone="primary"
      title={notice.title}
      text={notice.summary}
      action={{
        label: isOpen ? t.home.hideAddresses : t.home.showAddresses,
        onPress: () => setOpen(!isOpen),
      }}
    >
      {isOpen &&
        notice.hosts.map(({ address, label }) => (
          <Button
            key={address}
            kind="plain"
            label={`${address} · ${label}`}
            onPress={() => pick(address)}
          />
        ))}
    </Notice>
  );
}
