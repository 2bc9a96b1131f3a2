// Modbus Application Protocol 1.1b3, sections 6.1 to 6.12.
export const MAX_READ_REGISTERS = 125;
export const MAX_WRITE_REGISTERS = 123;
export const MAX_READ_BITS = 2000;
export const ADDRESS_SPACE = 0x10000;

export const COIL_ON = 0xff00;

export interface ReadRequest {
  call: 'readCoils' | 'readDiscrete' | 'readHolding' | 'readInput';
  unitId: number;
  address: number;
  count: number;
}

export interface WriteRequest {
  call: 'writeCoil' | 'writeRegister' | 'writeRegisters';
  unitId: number;
  address: number;
  words: readonly number[];
}

export interface IdentificationRequest {
  call: 'readIdentification';
  unitId: number;
  /** The first object that is wanted. */
  objectId: number;
}

export type Request = ReadRequest | WriteRequest | IdentificationRequest;

export function wordsToBytes(words: readonly number[]): number[] {
  return words.flatMap((word) => [word >> 8, word & 0xff]);
}

export function bytesToWords(bytes: Uint8Array): number[] {
  const words: number[] = [];
  for (let at = 1; at < bytes.length; at += 2)
    words.push(((bytes[at - 1] ?? 0) << 8) | (bytes[at] ?? 0));
  return words;
}

/** Such as `01 03 9C 40`. */
export function hexBytes(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).toUpperCase().padStart(2, '0')).join(' ');
}
