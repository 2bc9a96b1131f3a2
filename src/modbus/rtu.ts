// RTU over TCP: the serial frame of unit, PDU and CRC, as a transparent RS-485 bridge passes it on.
import type { Frame, Framing, Sent } from './framing';
import { encodePdu, fits, hasFunctionOf, replySize } from './functions';

const CRC_BYTES = 2;
const SHORTEST_REPLY = 5;
// Modbus over Serial Line 1.02, section 2.5.1.
const LONGEST_FRAME = 256;

// Modbus over Serial Line 1.02, section 6.2.2. Over a frame and its own CRC it gives 0.
export function crc16(bytes: Iterable<number>): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = crc & 1 ? (crc >> 1) ^ 0xa001 : crc >> 1;
  }
  return crc;
}

function frameAt(bytes: Uint8Array): Frame | 'cut-off' | 'none' {
  if (bytes.length < SHORTEST_REPLY) return 'cut-off';
  const pduSize = replySize(bytes.subarray(1));
  if (pduSize === null) return 'none';
  const size = 1 + pduSize + CRC_BYTES;
  if (size > LONGEST_FRAME) return 'none';
  if (size > bytes.length) return 'cut-off';
  if (crc16(bytes.subarray(0, size)) !== 0) return 'none';
  return { transactionId: null, unitId: bytes[0] ?? 0, pdu: bytes.subarray(1, 1 + pduSize), size };
}

function startsReply(bytes: Uint8Array, { request }: Sent): boolean {
  return bytes[0] === request.unitId && hasFunctionOf(request, bytes.subarray(1));
}

export const rtu: Framing = {
  headerBytes: 1,
  anonymousUnits: [],
  // A bridge hands a slow bus's bytes on in packets, some tens of milliseconds apart.
  quietMs: 100,

  encode(request) {
    const body = [request.unitId, ...encodePdu(request)];
    const crc = crc16(body);
    return Uint8Array.from([...body, crc & 0xff, crc >> 8]);
  },

  split(bytes, latest) {
    const frame = frameAt(bytes);
    if (typeof frame === 'object') return frame;
    const isAwaited =
      latest && startsReply(bytes, latest) && fits(latest.request, bytes.subarray(1));
    if (frame === 'none') return isAwaited ? 'wrong-checksum' : 'foreign';
    if (isAwaited) return null;
    // Noise on the bus can look like the start of a long frame, and must not hide one behind it.
    return bytes.some((_, at) => typeof frameAt(bytes.subarray(at)) === 'object')
      ? 'foreign'
      : null;
  },

  startsReply,
};
