// Modbus TCP: the MBAP header holds the transaction, the protocol, the length and the unit.
import type { Framing, Sent } from './framing';
import { encodePdu, hasFunctionOf, replySize } from './functions';
import { bytesToWords, wordsToBytes } from './requests';

const HEADER_BYTES = 7;
const SHORTEST_REPLY = HEADER_BYTES + 2;
const RECENT_TRANSACTIONS = 256;

/** Never 0, so that a device which always answers 0 is noticed. */
export const nextTransaction = (previous: number): number => (previous % 0xffff) + 1;

/** Whether `transactionId` is that of a request shortly before `latest`. */
export function isEarlierTransaction(transactionId: number, latest: Sent): boolean {
  const age = (latest.transactionId - transactionId + 0xffff) % 0xffff;
  return transactionId !== 0 && age > 0 && age <= RECENT_TRANSACTIONS;
}

export const mbap: Framing = {
  headerBytes: HEADER_BYTES,
  anonymousUnits: [0, 255],
  quietMs: 0,

  encode(request, transactionId) {
    const body = [request.unitId, ...encodePdu(request)];
    return Uint8Array.from([...wordsToBytes([transactionId, 0, body.length]), ...body]);
  },

  split(bytes, latest) {
    if (bytes.length < SHORTEST_REPLY) return null;
    const [transactionId = 0, protocol, length] = bytesToWords(bytes.subarray(0, 6));
    const rest = bytes.subarray(HEADER_BYTES);
    const pduSize = protocol === 0 ? replySize(rest) : null;
    if (pduSize === null) return 'foreign';
    // Sungrow and GoodWe declare wrong lengths, so it counts only where nothing else shows a reply.
    const isExpected =
      latest &&
      (transactionId === latest.transactionId
        ? hasFunctionOf(latest.request, rest)
        : isEarlierTransaction(transactionId, latest));
    if (!isExpected && length !== pduSize + 1) return 'foreign';
    if (rest.length < pduSize) return null;
    const unitId = bytes[HEADER_BYTES - 1] ?? 0;
    return { transactionId, unitId, pdu: rest.subarray(0, pduSize), size: HEADER_BYTES + pduSize };
  },

  startsReply: (bytes, sent) => sent.bytes.subarray(0, 4).every((byte, at) => byte === bytes[at]),
};
