import { faultOf, type Fault } from '@/modbus/errors';
import { ADDRESS_SPACE } from '@/modbus/requests';
import { COMMON_MODEL_ID, HEADER_WORDS, type ModelRef } from './definition';
import type { ReadWords } from '@/modbus/tables';
import { endsList, isZeros, ModelMoved } from './header';
import { NO_IDENTITY, readIdentity, titleOf, type Identity } from './identity';
import { ReadUnsettled } from '@/points/fetcher';
import type { ReadLimit } from '@/points/read-limit';
import { ReadAhead } from './read-ahead';

export const MAX_MODELS = 200;
/** A Common model without its pad, which SolarEdge and Fronius leave out. */
const COMMON_WORDS = HEADER_WORDS + 65;

/** Why a model list may lack its end. */
export type PartialReason =
  | { kind: 'read-failed'; fault: Fault }
  | { kind: 'too-many' | 'past-end' | 'unsettled' | 'not-listed' };

export interface ModelList {
  models: ModelRef[];
  partial: PartialReason | null;
  /** The list ended in a header of zeros, as it also does while a device wakes up. */
  endsInZeros?: true;
  /** From the first Common model. Null when the walk failed before it could tell. */
  identity: Identity | null;
}

export interface WalkOptions {
  limit: ReadLimit;
  /** Stops after the first Common model. */
  identityOnly?: boolean;
}

export function partialReasonOf(error: unknown): PartialReason {
  if (error instanceof ModelMoved || error instanceof ReadUnsettled) return { kind: 'unsettled' };
  return { kind: 'read-failed', fault: faultOf(error) };
}

/** Lists the models that follow the "SunS" marker at `base`. */
export async function walkModels(
  read: ReadWords,
  base: number,
  { limit, identityOnly }: WalkOptions
): Promise<ModelList> {
  const ahead = new ReadAhead(read, base, limit, identityOnly ? COMMON_WORDS : Infinity);
  const models: ModelRef[] = [];
  let identity: Identity | null = null;
  const stop = (partial: PartialReason | null): ModelList => ({
    models,
    partial,
    identity: identity ?? (partial ? null : NO_IDENTITY),
  });

  try {
    for (let address = base + HEADER_WORDS; address < ADDRESS_SPACE;) {
      const header = await ahead.header(address);
      const [id, length] = header;
      if (isZeros(header)) return { ...stop(null), endsInZeros: true };
      if (endsList(id)) return stop(null);
      if (id === undefined || length === undefined) break;
      if (models.length === MAX_MODELS) return stop({ kind: 'too-many' });
      const model: ModelRef = { id, address, length };
      models.push(model);
      if (id === COMMON_MODEL_ID) {
        const named = await readIdentity(ahead.read, model, limit);
        model.title = titleOf(named);
        identity ??= named;
        if (identityOnly) return stop({ kind: 'not-listed' });
      }
      address += HEADER_WORDS + length;
    }
    return stop({ kind: 'past-end' });
  } catch (error) {
    return stop(partialReasonOf(error));
  }
}
