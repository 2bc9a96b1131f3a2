import type { PointReading } from '@/points/decode';
import type { ModelDefinition, ModelRef } from '@/sunspec/definition';
import { ModelMoved } from '@/sunspec/header';
import { ModelReader } from '@/sunspec/model-reader';
import { OtherDevice } from '@/types/device.types';
import { withDevice } from './access.service';
import { refreshDevice } from './connect.service';
import type { Reader } from './poll.service';
import { presenceOf } from './presence';

function isUnchanged(before: PointReading, now: PointReading): boolean {
  return (
    before.slot === now.slot &&
    before.sf === now.sf &&
    before.value.kind === now.value.kind &&
    String(before.words) === String(now.words)
  );
}

/** Readings that have not changed stay the same objects, so that their rows are not drawn again. */
export function modelReader(
  deviceId: string,
  model: ModelRef,
  definition: ModelDefinition | null
): Reader<PointReading[]> {
  let reader: ModelReader | undefined;
  let previous: PointReading[] = [];
  return async (signal, isManual) => {
    // A refresh by hand gives points that were unreadable another chance.
    const hadHoles = previous.some(({ value }) => value.kind === 'unreadable');
    if (!reader || (isManual && hadHoles))
      reader = new ModelReader(model, definition, presenceOf(deviceId).limit);
    const current = reader;
    try {
      const readings = await withDevice(deviceId, { signal }, ({ read }) => current.read(read));
      previous = readings.map((now, index) => {
        const before = previous[index];
        return before && isUnchanged(before, now) ? before : now;
      });
      return previous;
    } catch (error) {
      if (!(error instanceof ModelMoved)) throw error;
      const refresh = await refreshDevice(deviceId, signal, model);
      throw refresh.kind === 'displaced' ? new OtherDevice() : error;
    }
  };
}
