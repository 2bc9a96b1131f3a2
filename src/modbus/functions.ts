// The PDU: a function code and its data, alike in every framing.
import { fail, ok, type Result } from '@/utils/result';
import type { Fault } from './errors';
import { BASIC_IDENTIFICATION, identificationSize } from './identification';
import {
  ADDRESS_SPACE,
  bytesToWords,
  MAX_READ_BITS,
  MAX_READ_REGISTERS,
  MAX_WRITE_REGISTERS,
  wordsToBytes,
  type IdentificationRequest,
  type ReadRequest,
  type Request,
  type WriteRequest,
} from './requests';

/** Registers, bits as 0 and 1, or the bytes of an identification; empty for a write. */
export type Reply = Result<number[], Fault>;

interface ModbusFunction<Own extends Request = Request> {
  code: number;
  kind: 'read' | 'write' | 'identify';
  /** Throws for a request that would be cut or wrapped on the wire. */
  check(request: Own): void;
  /** What follows the function code. */
  encode(request: Own): number[];
  /** The size of a reply's PDU, as far as its first bytes tell. */
  replySize(pdu: Uint8Array): number;
  /** How a reply's PDU to this request goes on after the function code. */
  replyStart(request: Own): number[];
  decode(request: Own, pdu: Uint8Array): number[];
}

const EXCEPTION_FLAG = 0x80;
const EXCEPTION_BYTES = 2;
const ACKNOWLEDGEMENT_BYTES = 5;

function requireWithin(name: string, value: number, min: number, max: number): void {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(`${name} ${value} is outside ${min}..${max}`);
  }
}

function requireRange(address: number, count: number, maxCount: number): void {
  requireWithin('count', count, 1, maxCount);
  requireWithin('address', address, 0, ADDRESS_SPACE - count);
}

const registerRead = (code: number): ModbusFunction<ReadRequest> => ({
  code,
  kind: 'read',
  check: ({ address, count }) => requireRange(address, count, MAX_READ_REGISTERS),
  encode: ({ address, count }) => wordsToBytes([address, count]),
  replySize: (pdu) => 2 + (pdu[1] ?? 0),
  replyStart: ({ count }) => [count * 2],
  decode: (_, pdu) => bytesToWords(pdu.subarray(2)),
});

const bitRead = (code: number): ModbusFunction<ReadRequest> => ({
  ...registerRead(code),
  check: ({ address, count }) => requireRange(address, count, MAX_READ_BITS),
  replyStart: ({ count }) => [Math.ceil(count / 8)],
  decode: ({ count }, pdu) =>
    Array.from({ length: count }, (_, bit) => ((pdu[2 + (bit >> 3)] ?? 0) >> (bit & 7)) & 1),
});

const write = (
  code: number,
  encode: (request: WriteRequest) => number[]
): ModbusFunction<WriteRequest> => ({
  code,
  kind: 'write',
  check: ({ address, words }) => {
    requireRange(address, words.length, MAX_WRITE_REGISTERS);
    words.forEach((word) => requireWithin('word', word, 0, 0xffff));
  },
  encode,
  replySize: () => ACKNOWLEDGEMENT_BYTES,
  replyStart: (request) => encode(request).slice(0, ACKNOWLEDGEMENT_BYTES - 1),
  decode: () => [],
});

const oneValue = ({ address, words }: WriteRequest): number[] => wordsToBytes([address, ...words]);

const manyValues = ({ address, words }: WriteRequest): number[] => [
  ...wordsToBytes([address, words.length]),
  words.length * 2,
  ...wordsToBytes(words),
];

const identify: ModbusFunction<IdentificationRequest> = {
  code: 43,
  kind: 'identify',
  check: ({ objectId }) => requireWithin('object', objectId, 0, 0xff),
  encode: ({ objectId }) => [...BASIC_IDENTIFICATION, objectId],
  replySize: identificationSize,
  replyStart: () => BASIC_IDENTIFICATION.slice(0, 1),
  decode: (_, pdu) => [...pdu],
};

// Modbus Application Protocol 1.1b3, section 6.
const FUNCTIONS: Record<Request['call'], ModbusFunction> = {
  readCoils: bitRead(1),
  readDiscrete: bitRead(2),
  readHolding: registerRead(3),
  readInput: registerRead(4),
  writeCoil: write(5, oneValue),
  writeRegister: write(6, oneValue),
  writeRegisters: write(16, manyValues),
  readIdentification: identify,
};

const BY_CODE = new Map(Object.values(FUNCTIONS).map((row) => [row.code, row]));

export const functionOf = ({ call }: Request): ModbusFunction => FUNCTIONS[call];

export function checkRequest(request: Request): void {
  requireWithin('unit', request.unitId, 0, 0xff);
  functionOf(request).check(request);
}

export function encodePdu(request: Request): number[] {
  const { code, encode } = functionOf(request);
  return [code, ...encode(request)];
}

/** The size of the reply PDU that `bytes` start with, or null for a function that is not ours. */
export function replySize(bytes: Uint8Array): number | null {
  const [code = 0] = bytes;
  const row = BY_CODE.get(code & ~EXCEPTION_FLAG);
  if (!row) return null;
  return code & EXCEPTION_FLAG ? EXCEPTION_BYTES : row.replySize(bytes);
}

export function hasFunctionOf(request: Request, [code = 0]: Uint8Array): boolean {
  return (code & ~EXCEPTION_FLAG) === functionOf(request).code;
}

/** Whether a PDU, whole or just begun, is the kind of reply that `request` calls for. */
export function fits(request: Request, pdu: Uint8Array): boolean {
  const { code, replyStart } = functionOf(request);
  if (pdu[0] !== code) return hasFunctionOf(request, pdu);
  return replyStart(request).every((byte, index) => byte === pdu[1 + index]);
}

/** What a whole PDU says, taken as the reply to `request`. */
export function decodePdu(request: Request, pdu: Uint8Array): Reply {
  const { code, kind, decode } = functionOf(request);
  if (!hasFunctionOf(request, pdu)) return fail({ kind: 'bad-reply', reason: 'wrong-function' });
  if (pdu[0] !== code) return fail({ kind: 'exception', code: pdu[1] ?? 0 });
  if (fits(request, pdu)) return ok(decode(request, pdu));
  const reason = kind === 'write' ? 'wrong-acknowledgement' : 'wrong-size';
  return fail({ kind: 'bad-reply', reason });
}
