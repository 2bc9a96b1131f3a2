import { useState } from 'react';
import type { FoundDevice } from '@/discovery/checks/checks';
import { t } from '@/i18n';
import { inspectFromPhone } from '@/services/device/connect.service';
import { matchDevice } from '@/services/device/matching';
import { resolveConflict, saveFinding } from '@/services/device/saving.service';
import { useDevices } from '@/stores/devices.store';
import { ask, toast } from '@/stores/overlays.store';
import { Cancelled } from '@/utils/async';
import { askAboutConflict } from '../connect/askAboutConflict';
import { useTask } from '../useTask';

export interface SaveAll {
  /** Null while nothing is being saved. */
  progress: { done: number; total: number } | null;
  /** The units that no longer answered. */
  missed: number[];
  save(devices: FoundDevice[]): void;
}

const matchOf = ({ target, finding }: FoundDevice): string =>
  matchDevice(useDevices.getState().devices, target, finding).kind;

function savedIdOf({ target, finding }: FoundDevice): string | null {
  const match = matchDevice(useDevices.getState().devices, target, finding);
  return match.kind === 'same' ? match.saved.id : null;
}

/** A gateway that has a new address takes all of its devices along, so that is one question. */
async function askIfAllMoved(devices: FoundDevice[]): Promise<'same' | 'keep-both' | undefined> {
  const [first, ...others] = devices.filter((device) => matchOf(device) === 'moved');
  if (!first || others.length === 0) return undefined;
  const words = t.sweep.moved;
  const answer = await ask({
    title: words.title(others.length + 1),
    body: words.body(first.target.host),
    answers: [
      { value: 'same', label: words.move },
      { value: 'keep-both', label: t.conflict.keepBoth },
    ],
  });
  if (!answer) throw new Cancelled();
  return answer;
}

async function saveEach(devices: FoundDevice[]): Promise<void> {
  const ifMoved = await askIfAllMoved(devices);
  // "This is a new site" must be asked before any device has been saved into the old one.
  const disputed = devices.filter((device) => !['new', 'same'].includes(matchOf(device)));
  for (const { target, finding } of new Set([...disputed, ...devices])) {
    const saving = await saveFinding(target, finding);
    if (saving.kind !== 'conflict') continue;
    const { conflict } = saving;
    if (conflict.kind === 'moved' && ifMoved) await resolveConflict(conflict, ifMoved);
    else await askAboutConflict(conflict);
  }
}

/** Asks each device again, as Connect would, and saves those that still answer. */
export function useSaveAll(): SaveAll {
  const task = useTask();
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const [missed, setMissed] = useState<number[]>([]);

  const save: SaveAll['save'] = (devices) =>
    task.run(async (signal) => {
      const answered: FoundDevice[] = [];
      const silent: number[] = [];
      setMissed([]);
      for (const [index, { target }] of devices.entries()) {
        setProgress({ done: index + 1, total: devices.length });
        const finding = await inspectFromPhone(target, { signal });
        if (finding.kind === 'failed') silent.push(target.unitId);
        else answered.push({ target, finding });
      }
      const earlierIds = new Set(answered.map(savedIdOf));
      await saveEach(answered);
      setMissed(silent);
      const saved = answered.map(savedIdOf).filter((id) => id !== null && !earlierIds.has(id));
      if (saved.length > 0) toast('success', t.sweep.saved(saved.length));
    });

  return { progress: task.isRunning ? progress : null, missed, save };
}
