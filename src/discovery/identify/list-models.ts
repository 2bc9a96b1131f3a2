import type { ReadWords } from '@/modbus/tables';
import type { ReadLimit } from '@/points/read-limit';
import { ownCommonModel } from '@/sunspec/model-sets';
import { readIdentity } from '@/sunspec/identity';
import { partialReasonOf, walkModels, type ModelList } from '@/sunspec/walk';
import { watchForBreaks, type Connected } from './breaks';

const MAX_WALKS = 3;
const UNSETTLED: ModelList = { models: [], identity: null, partial: { kind: 'unsettled' } };

async function walkAndConfirm(
  read: ReadWords,
  client: Connected,
  base: number,
  limit: ReadLimit
): Promise<ModelList> {
  const watched = watchForBreaks(read, client);
  const list = await walkModels(watched.read, base, { limit });
  const { models, identity } = list;
  const common = ownCommonModel(models);
  // An inverter that is waking up answers zeros for its serial number.
  if (!common || !identity || (identity.serial !== null && !watched.spansBreak())) return list;
  try {
    const again = await readIdentity(read, common, limit);
    return JSON.stringify(again) === JSON.stringify(identity) ? list : UNSETTLED;
  } catch (error) {
    const partial = partialReasonOf(error);
    const upToCommon = models.slice(0, models.indexOf(common) + 1);
    return watched.spansBreak() ? { models: upToCommon, identity, partial } : list;
  }
}

/** A walk whose models are those of the device that it names. It starts again if another took over. */
export async function listModels(
  read: ReadWords,
  client: Connected,
  base: number,
  limit: ReadLimit
): Promise<ModelList> {
  for (let walks = 1; ; walks++) {
    const list = await walkAndConfirm(read, client, base, limit);
    if (list.partial?.kind !== 'unsettled' || walks === MAX_WALKS) return list;
  }
}
