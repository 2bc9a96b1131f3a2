import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScanSettings } from '@/discovery/scan/range';
import { useGuideChoice } from '@/hooks/connect/useGuideChoice';
import { useOpenRow } from '@/hooks/scan/useOpenRow';
import { useScanForm, type ScanForm } from '@/hooks/scan/useScanForm';
import { useScanRows, type ScanItem } from '@/hooks/scan/useScanRows';
import { t } from '@/i18n';
import { isScanning, useScanJob } from '@/stores/scan.store';
import { SectionTitle } from '../Card';
import { CauseCard } from '../explanation/CauseCard';
import { GuideCard } from '../explanation/GuideCard';
import { NetworkNotice } from '../NetworkNotice';
import { ListScreen } from '../Screen';
import { ProgressCard } from './ProgressCard';
import { RangeCard } from './RangeCard';
import { RefusalsCard, RefusedCard, ResultCard } from './ResultRows';

/** Keeps Start in view above the progress. */
const START_CLEARANCE = 140;
/** What must lie below the progress for a small phone to scroll as far as that. */
const ROOM_BELOW_PROGRESS = 280;
const MIN_ITEM_HEIGHT = 40;
const LAYOUT_MS = 50;

function NothingFound({
  settings,
  onScan,
}: {
  settings: ScanSettings;
  onScan: ScanForm['start'];
}): ReactNode {
  const choice = useGuideChoice(settings.unitId);
  const text = t.explanation.emptyScan(`${settings.start}–${settings.end}`, settings.port);
  return (
    <>
      <CauseCard title={text.title} text={text} />
      <GuideCard
        choice={choice}
        onUse={({ port, unitId, timeoutMs = 0 }) =>
          onScan({
            port: String(port),
            unitId: String(unitId),
            timeoutMs: String(Math.max(timeoutMs, settings.timeoutMs)),
          })
        }
      />
    </>
  );
}

/** Holds the form's state, so that typing does not draw the results again. */
function Controls({
  hasFound,
  onProgressAt,
}: {
  hasFound: boolean;
  onProgressAt(top: number): void;
}): ReactNode {
  const form = useScanForm();
  const isBusy = useScanJob(isScanning);
  const finished = useScanJob(({ state, settings }) => (state === 'done' ? settings : null));
  return (
    <>
      <NetworkNotice />
      <RangeCard form={form} isScanning={isBusy} />
      <View onLayout={({ nativeEvent }) => onProgressAt(nativeEvent.layout.y)}>
        <ProgressCard />
      </View>
      {finished && !hasFound && <NothingFound settings={finished} onScan={form.start} />}
    </>
  );
}

export function ScanScreen(): ReactNode {
  const [showsRefused, setShowsRefused] = useState(false);
  const { items, foundCount } = useScanRows(showsRefused);
  const { open, stageOf } = useOpenRow();
  const list = useRef<FlashListRef<ScanItem>>(null);
  const progressTop = useRef(0);
  const isRunning = useScanJob(isScanning);
  // The form fills a small screen, so Start brings the progress into view. Results never scroll.
  useEffect(() => {
    if (!isRunning) return;
    const timer = setTimeout(() => {
      const offset = progressTop.current - START_CLEARANCE;
      list.current?.scrollToOffset({ offset, animated: true });
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);
  const roomToScroll =
    isRunning || foundCount > 0
      ? Math.max(0, ROOM_BELOW_PROGRESS - items.length * MIN_ITEM_HEIGHT)
      : 0;
  const noteProgressTop = (top: number): void => {
    progressTop.current = top;
  };

  const renderRow = ({ item }: { item: ScanItem }): ReactElement => {
    switch (item.type) {
      case 'found':
        return <SectionTitle text={t.scan.found(item.count)} />;
      case 'mute':
        return <SectionTitle text={t.scan.mute} />;
      case 'refusals':
        return (
          <RefusalsCard
            count={item.count}
            isOpen={showsRefused}
            onToggle={() => setShowsRefused(!showsRefused)}
          />
        );
      case 'result':
        return <ResultCard row={item.row} stage={stageOf(item.key)} onOpen={open} />;
      case 'refused':
        return <RefusedCard target={item.target} />;
    }
  };

  return (
    <ListScreen
      ref={list}
      isTab
      title={t.scan.title}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      footer={<View style={{ height: roomToScroll }} />}
    >
      <Controls hasFound={foundCount > 0} onProgressAt={noteProgressTop} />
    </ListScreen>
  );
}
