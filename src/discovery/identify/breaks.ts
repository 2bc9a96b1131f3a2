import type { ModbusClient } from '@/modbus/client';
import { isOwnException } from '@/modbus/errors';
import type { ReadWords } from '@/modbus/tables';

export type Connected = Pick<ModbusClient, 'connectionId'>;

export interface WatchedReads {
  read: ReadWords;
  /** Whether a reconnect or a gateway's refusal lay between two replies. Either can hide a swap. */
  spansBreak(): boolean;
}

export function watchForBreaks(source: ReadWords, client: Connected): WatchedReads {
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
