import { EXCEPTION, faultOf, isException } from '@/modbus/errors';
import { ADDRESS_SPACE } from '@/modbus/requests';
import type { ReadWords } from '@/modbus/tables';
import { refusalOf } from '@/points/refusal';
import type { ModelRef } from './definition';

/** The stored model list no longer describes the device. */
export class ModelMoved extends Error {
  constructor() {
    super('model moved');
  }
}

/** Some devices end the list with 0 in place of FFFF. */
export function endsList(id: number | undefined): boolean {
  return id === 0xffff || id === 0;
}

export const isZeros = ([id, length]: readonly number[]): boolean => id === 0 && length === 0;

/** A model's ID and length. An end marker may come alone, with no readable length after it. */
export async function readHeader(read: ReadWords, address: number): Promise<number[]> {
  if (address === ADDRESS_SPACE - 1) return read(address, 1);
  try {
    return await read(address, 2);
  } catch (error) {
    if (!refusalOf(faultOf(error))) throw error;
    const [id = 0] = await read(address, 1);
    return endsList(id) ? [id] : [id, ...(await read(address + 1, 1))];
  }
}

/** Throws `ModelMoved` unless the model is still where the list has it. */
export async function confirmHeader(read: ReadWords, model: ModelRef): Promise<void> {
  const [id, length] = await readHeader(read, model.address).catch((error: unknown) => {
    throw isException(faultOf(error), EXCEPTION.illegalAddress) ? new ModelMoved() : error;
  });
  if (id !== model.id || length !== model.length) throw new ModelMoved();
}
