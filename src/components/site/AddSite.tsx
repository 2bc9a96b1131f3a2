import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { addSite } from '@/services/site/sites.service';
import { Button } from '../Button';
import { Card } from '../Card';
import { SiteNameForm } from './SiteNameForm';

export function AddSite({ onAdded }: { onAdded(id: string): void }): ReactNode {
  const [isOpen, setOpen] = useState(false);
  if (!isOpen)
    return <Button kind="secondary" icon="add" label={t.sites.add} onPress={() => setOpen(true)} />;
  return (
    <Card>
      <SiteNameForm
        save={addSite}
        onSaved={(id) => {
          setOpen(false);
          onAdded(id);
        }}
        onCancel={() => setOpen(false)}
      />
    </Card>
  );
}
