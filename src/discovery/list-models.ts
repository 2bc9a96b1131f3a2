import type { ModbusClient } from '@/modbus/client';
import { isOwnException } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';
import type { ReadLimit } from '@/points/read-limit';
import { COMMON_MODEL_ID } from '@/sunspec/definition';
import { readIdentity } from '@/sunspec/identity';
import { partialReasonOf, walkModels, type ModelList } from '@/sunspec/walk';

const MAX_WALKS = 3;
const UNSETTLED: ModelList = { models: [], identity: null, partial: { kind: 'unsettled' } };

/** Tells whether a reply followed a reconnect or a gateway's refusal, either of which can hide a swap. */
function watchForBreaks(source: ReadWords, client: ModbusClient) {
  let firstConnectionId: number | undefined;
  let hasFailed = false;
  let spansBreak = false;
  const read: ReadWords = async (...range) => {
    try {
      const words = await source(...range);
      firstConnectionId ??= client.connectionId;
      spansBreak ||= hasFailed || client.connectionId !== firstConnectionId;
      return words;
    } catch (error) {
      hasFailed ||= firstConnectionId !== undefined && !isOwnException(error);
      throw error;
    }
  };
  return { read, spansBreak: () => spansBreak };
}

async function walkAndConfirm(
  read: ReadWords,
  client: ModbusClient,
  base: number,
  limit: ReadLimit
): Promise<ModelList> {
  const watched = watchForBreaks(read, client);
  const list = await walkModels(watched.read, base, { limit });
  const { models, identity } = list;
  const common = models.find(({ id }) => id === COMMON_MODEL_ID);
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
  client: ModbusClient,
  base: number,
  limit: ReadLimit
): Promise<ModelList> {
  for (let walks = 1; ; walks++) {
    const list = await walkAndConfirm(read, client, base, limit);
    if (list.partial?.kind !== 'unsettled' || walks === MAX_WALKS) return list;
  }
}
