import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenRow } from '@/hooks/scan/useOpenRow';
import { useScanForm } from '@/hooks/scan/useScanForm';
import { useSurveyItems, type SurveyItem } from '@/hooks/scan/useSurveyItems';
import { useNow } from '@/hooks/useNow';
import { t } from '@/i18n';
import { SectionTitle } from '../Card';
import { NetworkNotice } from '../NetworkNotice';
import { ListScreen } from '../Screen';
import { FoundRow, GatewayRow } from './FoundRows';
import { ClosedHostsRow, HostRow, UnitsLeft } from './HostRows';
import { NothingFound } from './NothingFound';
import { ProgressCard } from './ProgressCard';
import { RangeButton, RangeCard } from './RangeCard';
import { SaveSurvey } from './SaveAll';

/** Holds the form's state, so that typing does not draw the results again. */
function Controls(): ReactNode {
  const form = useScanForm();
  return (
    <>
      <NetworkNotice />
      {form.isOpen && <RangeCard form={form} />}
      <ProgressCard form={form} />
      <NothingFound />
    </>
  );
}

export function ScanScreen(): ReactNode {
  const { items, toggle, touchHandlers } = useSurveyItems();
  const { openFound, openHost, stageOf } = useOpenRow();
  const now = useNow(30000);

  const rowOf = (item: SurveyItem): ReactElement => {
    if (item.kind === 'title') return <SectionTitle text={t.scan.sections[item.key]} />;
    const { key, isFirst, isLast, isOpen, search } = item;
    const frame = { isFirst, isLast, children: <UnitsLeft search={search} /> };
    const folding = { ...frame, isOpen, onPress: () => toggle(key) };
    switch (item.kind) {
      case 'device':
        return (
          <FoundRow
            {...frame}
            device={item.device}
            now={now}
            isInner={item.isInner}
            isBehindHost={item.isInner}
            stage={stageOf(key)}
            onPress={() => openFound(item.device)}
          />
        );
      case 'gateway':
        return (
          <GatewayRow
            {...folding}
            endpoint={item.endpoint}
            devices={item.devices}
            search={search}
            now={now}
          />
        );
      case 'host':
        return <HostRow {...frame} host={item.host} onPress={() => openHost(item.host)} />;
      case 'closed':
        return <ClosedHostsRow {...folding} count={item.count} />;
    }
  };

  return (
    <ListScreen
      isTab
      title={t.scan.title}
      action={<RangeButton />}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => <View {...touchHandlers}>{rowOf(item)}</View>}
      docked={<SaveSurvey />}
    >
      <Controls />
    </ListScreen>
  );
}
