import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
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
function Controls({ hasFound }: { hasFound: boolean }): ReactNode {
  const form = useScanForm();
  const isBusy = useScanJob(isScanning);
  const finished = useScanJob(({ state, settings }) => (state === 'done' ? settings : null));
  return (
    <>
      <NetworkNotice />
      <RangeCard form={form} isScanning={isBusy} />
      <ProgressCard />
      {finished && !hasFound && <NothingFound settings={finished} onScan={form.start} />}
    </>
  );
}

export function ScanScreen(): ReactNode {
  const [showsRefused, setShowsRefused] = useState(false);
  const { rows, foundCount } = useScanRows(showsRefused);
  const { run } = useTask();
  const open = useCallback((result: ScanResult) => run(() => openScanResult(result)), [run]);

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
      isTab
      title={t.scan.title}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
    >
      <Controls hasFound={foundCount > 0} />
    </ListScreen>
  );
}
