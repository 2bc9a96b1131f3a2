// Modbus Application Protocol 1.1b3, sections 6.1 to 6.12.
export const MAX_READ_REGISTERS = 125;
export const MAX_WRITE_REGISTERS = 123;
export const MAX_READ_BITS = 2000;
export const ADDRESS_SPACE = 0x10000;

export const FUNCTION = {
  readCoils: 1,
  readDiscrete: 2,
  readHolding: 3,
  readInput: 4,
  writeCoil: 5,
  writeRegister: 6,
  writeRegisters: 16,
} as const;

export const COIL_ON = 0xff00;
/** The MBAP header: transaction, protocol, length and unit. */
export const HEADER_BYTES = 7;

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

export type Request = ReadRequest | WriteRequest;

export function isRead(request: Request): request is ReadRequest {
  return 'count' in request;
}

export function readsBits({ call }: Request): boolean {
  return call === 'readCoils' || call === 'readDiscrete';
}

export function wordsToBytes(words: readonly number[]): number[] {
  return words.flatMap((word) => [word >> 8, word & 0xff]);
}

export function bytesToWords(bytes: Uint8Array): number[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return Array.from({ length: bytes.length >> 1 }, (_, index) => view.getUint16(index * 2));
}

function requireWithin(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} ${value} is outside ${min}..${max}`);
  }
}

/** Throws for a request that would be cut or wrapped on the wire. */
export function checkRequest(request: Request): void {
  const count = isRead(request) ? request.count : request.words.length;
  const maxRead = readsBits(request) ? MAX_READ_BITS : MAX_READ_REGISTERS;
  requireWithin('unit', request.unitId, 0, 0xff);
  requireWithin('count', count, 1, isRead(request) ? maxRead : MAX_WRITE_REGISTERS);
  requireWithin('address', request.address, 0, ADDRESS_SPACE - count);
  if (!isRead(request)) request.words.forEach((word) => requireWithin('word', word, 0, 0xffff));
}

function encodeData(request: Request): number[] {
  if (isRead(request)) return wordsToBytes([request.address, request.count]);
  const { address, words } = request;
  if (request.call !== 'writeRegisters') return wordsToBytes([address, ...words]);
  return [...wordsToBytes([address, words.length]), words.length * 2, ...wordsToBytes(words)];
}

export function encodeRequest(transactionId: number, request: Request): Uint8Array {
  const body = [request.unitId, FUNCTION[request.call], ...encodeData(request)];
  return Uint8Array.from([...wordsToBytes([transactionId, 0, body.length]), ...body]);
}
