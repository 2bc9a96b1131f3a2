import { router, useFocusEffect } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useOpenRow } from '@/hooks/scan/useOpenRow';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { useNow } from '@/hooks/useNow';
import { useSavedWhileShown } from '@/hooks/scan/useSavedWhileShown';
import { t } from '@/i18n';
import { isOnPort } from '@/services/device/matching';
import { inUnitOrder, listDevices } from '@/services/scan/survey-rows';
import { stopSweep } from '@/services/scan/sweep.service';
import { useSurvey } from '@/stores/survey.store';
import { useSweepJob, type SweepJob } from '@/stores/sweep.store';
import { EmptyCard, SectionTitle } from '../Card';
import { NetworkNotice } from '../NetworkNotice';
import { Notice } from '../Notice';
import { FoundRow } from '../scan/FoundRows';
import { SaveAll } from '../scan/SaveAll';
import { ListScreen } from '../Screen';
import { SweepCard } from './SweepCard';

function Outcome({
  job: { status, progress },
  isEmpty,
}: {
  job: SweepJob;
  isEmpty: boolean;
}): ReactNode {
  if (status.state === 'failed')
    return <Notice text={t.sweep.failed(t.problems.fault(status.fault))} />;
  if (status.state === 'interrupted') return <Notice text={t.sweep.interrupted} />;
  if (progress.ignoresUnitId) {
    const more = status.state === 'running' ? [t.sweep.mayDiffer] : [];
    return <Notice tone="primary" text={[t.sweep.ignoresUnitId, ...more].join(' ')} />;
  }
  return status.state === 'done' && isEmpty && <EmptyCard text={t.sweep.nothingFound} />;
}

function Units({ job }: { job: SweepJob }): ReactNode {
  const { state } = job.status;
  const found = useSurvey((survey) => survey.devices).filter(({ target }) =>
    isOnPort({ connection: target }, job.target)
  );
  const saved = useSavedWhileShown();
  const { openFound, stageOf } = useOpenRow();
  const now = useNow(30000);
  const [heading, isEmpty] = [t.scan.found(found.length), found.length === 0];
  useKeepAwakeWhile(state === 'running');
  useAnnouncement(state === 'done' ? `${t.sweep.states.done}. ${heading}` : null);
  useEffect(() => stopSweep, []);

  return (
    <ListScreen
      title={t.sweep.title}
      subtitle={t.sweep.where(job.target)}
      data={inUnitOrder(listDevices(found, saved))}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <FoundRow
          isBehindHost
          device={item}
          now={now}
          isFirst={index === 0}
          isLast={index === found.length - 1}
          stage={stageOf(item.id)}
          onPress={() => openFound(item)}
        />
      )}
      docked={<SaveAll devices={found} />}
    >
      <NetworkNotice />
      <SweepCard job={job} isEmpty={isEmpty} />
      <Outcome job={job} isEmpty={isEmpty} />
      {!isEmpty && <SectionTitle isFlush text={heading} />}
    </ListScreen>
  );
}

/** The job stays behind when Save all ends in "This is a new site", whose Home is next. */
export function SweepScreen(): ReactNode {
  const job = useSweepJob((state) => state.job);
  useFocusEffect(() => void (job ?? router.dismissTo('/')));
  return job && <Units job={job} />;
}
