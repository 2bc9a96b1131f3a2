import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useDevices } from '@/stores/devices.store';
import { needsAttention, useSummaries } from '@/stores/summaries.store';
import { SectionTitle } from '../Card';

/** Heads the saved devices with their number, and how many of them are in trouble. */
export function SiteHeading(): ReactNode {
  const devices = useDevices((state) => state.devices);
  const troubled = useSummaries(
    (all) => devices.filter((device) => needsAttention(device, all)).length
  );
  const text = devices.length === 0 ? t.home.saved : t.overview.site(devices.length, troubled);
  return <SectionTitle text={text} isFlush />;
}
