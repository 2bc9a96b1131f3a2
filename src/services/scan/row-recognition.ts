import { unitReader } from '@/discovery/probe';
import { recognise } from '@/maps/recognise';
import type { ReadWords } from '@/modbus/tables';
import { useDevices } from '@/stores/devices.store';
import { updateScanJob, useScanJob, type DatedResult } from '@/stores/scan.store';
import { pool, withinEpoch } from '../app/network.service';
import { isSavedAt } from '../device/matching';

const AT_ONCE = 4;

async function recogniseRow(result: DatedResult, signal: AbortSignal): Promise<void> {
  const { target, inspection } = result;
  const isOff = useDevices
    .getState()
    .devices.some((device) => isSavedAt(device, target) && device.recognition === 'off');
  if (inspection.kind !== 'modbus' || isOff) return;
  // Each request is a job of its own, so that a tap on the row waits for one at most.
  const read: ReadWords = (...request) =>
    pool.run(target, { signal, isBackground: true }, (client) =>
      unitReader(client, target.unitId)(...request)
    );
  const recognised = await recognise(read).finally(() => pool.release(target));
  if (recognised && !signal.aborted && useScanJob.getState().results.includes(result)) {
    updateScanJob({ results: [{ ...result, inspection: { ...inspection, recognised } }] });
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
