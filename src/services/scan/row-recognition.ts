import { recogniseListed } from '@/discovery/identify/recognise-listed';
import { updateScanJob, useScanJob, type DatedResult } from '@/stores/scan.store';
import { pool, withinEpoch } from '../app/network.service';
import { isMapTakenOff } from '../device/recognition.service';

const AT_ONCE = 4;

async function recogniseRow(result: DatedResult, signal: AbortSignal): Promise<void> {
  const { target } = result;
  if (result.inspection.kind !== 'modbus' || isMapTakenOff(target)) return;
  const inspection = await recogniseListed(pool, target, result.inspection, signal).finally(() =>
    pool.release(target)
  );
  if (inspection && !signal.aborted && useScanJob.getState().results.includes(result)) {
    updateScanJob({ results: [{ ...result, inspection }] });
  }
}

/** Tries the built-in maps on a finished scan's generic rows. One that fails stays as it is. */
export async function recogniseRows(results: DatedResult[], signal: AbortSignal): Promise<void> {
  const waiting = [...results];
  await withinEpoch(signal, (working) => {
    const work = async (): Promise<void> => {
      for (let next = waiting.shift(); next && !working.aborted; next = waiting.shift()) {
        await recogniseRow(next, working).catch(() => {});
      }
    };
    return Promise.all(Array.from({ length: AT_ONCE }, work));
  });
}
