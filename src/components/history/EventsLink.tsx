import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from '../Button';

export function EventsLink(): ReactNode {
  return <Button kind="plain" label={t.events.title} onPress={() => router.navigate('/events')} />;
}
