import { router } from 'expo-router';
import { t } from '@/i18n';
import { siteName } from '@/services/site/sites.service';
import { useSites } from '@/stores/sites.store';

interface SiteTitle {
  title: string;
  titleButton: { label: string; onPress(): void };
}

/** Home keeps the app's name for someone who has neither named a site nor added one. */
export function useSiteTitle(): SiteTitle {
  const title = useSites(({ sites, current }) =>
    sites.length === 1 && current.name === null ? t.common.appName : siteName(current)
  );
  return {
    title,
    titleButton: { label: t.sites.switchFrom(title), onPress: () => router.navigate('/sites') },
  };
}
