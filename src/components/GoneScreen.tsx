import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { Button } from './Button';
import { EmptyCard } from './Card';
import { Screen } from './Screen';

/** For a link to something that has been deleted, has moved or never was. */
export function GoneScreen({ text = t.common.notFound }: { text?: string }): ReactNode {
  return (
    <Screen title={t.common.appName}>
      <EmptyCard text={text} />
      <Button kind="secondary" label={t.common.home} onPress={() => router.dismissTo('/')} />
    </Screen>
  );
}
