// The device's side of Modbus TCP, written apart from the client so that each checks the other.
import type { RegisterMap, Table } from './registers';

export interface WireRequest {
  transactionId: number;
  unitId: number;
  functionCode: number;
  address: number;
  count: number;
  /** The values of a write; null for a read. */
  values: number[] | null;
  bytes: Buffer;
}

/** nmap's first request, which has no data. */
const REPORT_SERVER_ID = 17;

const TABLES: Partial<Record<number, Table>> = {
  1: 'coil',
  2: 'discrete',
  3: 'holding',
  4: 'input',
  5: 'coil',
  6: 'holding',
  16: 'holding',
};

/** The size of the first request in `bytes`, or null while it is incomplete. */
export function requestSize(bytes: Buffer): number | null {
  const size = bytes.length >= 6 ? 6 + bytes.readUInt16BE(4) : Infinity;
  return size <= bytes.length ? size : null;
}

export function parseRequest(bytes: Buffer): WireRequest {
  const word = (offset: number): number => ((bytes[offset] ?? 0) << 8) | (bytes[offset + 1] ?? 0);
  const functionCode = bytes[7] ?? 0;
  let values: number[] | null = null;
  if (functionCode === 5) values = [Number(word(10) === 0xff00)];
  if (functionCode === 6) values = [word(10)];
  if (functionCode === 16)
    values = Array.from({ length: word(10) }, (_, index) => word(13 + index * 2));
  const count = values?.length ?? word(10);
  return {
    transactionId: word(0),
    unitId: bytes[6] ?? 0,
    functionCode,
    address: word(8),
    count,
    values,
    bytes,
  };
}

/** A serial frame is not: it has its address where the protocol ID belongs, and is too short. */
export function isModbusTcp({ bytes, functionCode }: WireRequest): boolean {
  return (bytes.length >= 11 || functionCode === REPORT_SERVER_ID) && bytes.readUInt16BE(2) === 0;
}

export function readRequest(
  unitId: number,
  address: number,
  count: number,
  table: 'holding' | 'input' = 'holding'
): WireRequest {
  const bytes = Buffer.of(0, 0, 0, 0, 0, 6, unitId, table === 'holding' ? 3 : 4, 0, 0, 0, 0);
  bytes.writeUInt16BE(address, 8);
  bytes.writeUInt16BE(count, 10);
  return parseRequest(bytes);
}

function frame({ transactionId, unitId }: WireRequest, pdu: Iterable<number>): Buffer {
  const bytes = Buffer.from([0, 0, 0, 0, 0, 0, unitId, ...pdu]);
  bytes.writeUInt16BE(transactionId, 0);
  bytes.writeUInt16BE(bytes.length - 6, 4);
  return bytes;
}

export function exceptionFrame(request: WireRequest, code: number): Buffer {
  return frame(request, [request.functionCode | 0x80, code]);
}

export function acknowledgementFrame(request: WireRequest): Buffer {
  return frame(request, request.bytes.subarray(7, 12));
}

export function dataFrame(request: WireRequest, values: readonly number[]): Buffer {
  const holdsBits = request.functionCode <= 2;
  const data = Buffer.alloc(holdsBits ? Math.ceil(values.length / 8) : values.length * 2);
  values.forEach((value, index) => {
    if (holdsBits) data[index >> 3] = (data[index >> 3] ?? 0) | (value << (index % 8));
    else data.writeUInt16BE(value, index * 2);
  });
  return frame(request, [request.functionCode, data.length, ...data]);
}

/** Up to `perReply` of `texts`, from the object that the request names. */
export function identificationFrame(
  request: WireRequest,
  texts: string[],
  perReply: number
): Buffer {
  const first = request.bytes[10] ?? 0;
  const objects = texts
    .map((text, id) => [id, text.length, ...Buffer.from(text, 'latin1')])
    .slice(first, first + perReply);
  const next = first + objects.length;
  const more = next < texts.length ? [0xff, next] : [0, 0];
  return frame(request, [43, 14, 1, 1, ...more, objects.length, ...objects.flat()]);
}

export function isExceptionFrame(reply: Buffer): boolean {
  return (reply[7] ?? 0) >= 0x80;
}

/** What a textbook device answers. A write is stored in `registers`. */
export function textbookReply(request: WireRequest, registers: RegisterMap): Buffer {
  const { functionCode, address, count, values } = request;
  const table = TABLES[functionCode];
  if (!table) return exceptionFrame(request, 1);
  if (count < 1 || count > (functionCode <= 2 ? 2000 : 125)) return exceptionFrame(request, 3);
  const stored = registers.get(table, address, count);
  if (!stored) return exceptionFrame(request, 2);
  if (!values) return dataFrame(request, stored);
  registers.set(table, address, values);
  return acknowledgementFrame(request);
}
