import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScanSettings } from '@/discovery/range';
import type { ScanResult } from '@/discovery/scan';
import { useGuideChoice } from '@/hooks/connect/useGuideChoice';
import { useScanForm, type ScanForm } from '@/hooks/scan/useScanForm';
import { openScanResult, useScanRows, type ScanRow } from '@/hooks/scan/useScanRows';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { isScanning, useScanJob } from '@/stores/scan.store';
import { SectionTitle } from '../Card';
import { CauseCard } from '../explanation/CauseCard';
import { GuideCard } from '../explanation/GuideCard';
import { NetworkNotice } from '../NetworkNotice';
import { ListScreen } from '../Screen';
import { ProgressCard } from './ProgressCard';
import { RangeCard } from './RangeCard';
import { RefusalsCard, RefusedRow, ResultRow } from './ResultRows';

/** How many results it takes before the list can scroll as far as the progress. */
const SCREENFUL = 4;
const START_CLEARANCE = 140;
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
  const { rows, foundCount } = useScanRows(showsRefused);
  const { run } = useTask();
  const list = useRef<FlashListRef<ScanRow>>(null);
  const progressTop = useRef(0);
  const isRunning = useScanJob(({ state }) => state === 'running');
  const screenfulCount = Math.min(foundCount, SCREENFUL);
  // The form fills a small screen, so a scan brings its progress and first results into view.
  useEffect(() => {
    if (!isRunning) return;
    const offset = progressTop.current - START_CLEARANCE;
    const timer = setTimeout(
      () => list.current?.scrollToOffset({ offset, animated: true }),
      LAYOUT_MS
    );
    return () => clearTimeout(timer);
  }, [isRunning, screenfulCount]);
  const noteProgressTop = (top: number): void => {
    progressTop.current = top;
  };
  const open = (result: ScanResult): void => run(() => openScanResult(result));

  const renderRow = ({ item }: { item: ScanRow }): ReactElement => {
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
        return <ResultRow result={item.result} onOpen={open} />;
      case 'refused':
        return <RefusedRow target={item.target} />;
    }
  };

  return (
    <ListScreen
      ref={list}
      isTab
      title={t.scan.title}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
    >
      <Controls hasFound={foundCount > 0} onProgressAt={noteProgressTop} />
    </ListScreen>
  );
}
