import * as fc from 'fast-check';
import { hex, range, SEEDED } from '@testing/protocol';
import { toSerial } from '@tools/stand-in/serial';
import { dataFrame, parseRequest } from '@tools/stand-in/wire';
import { checkRequest } from './functions';
import { mbap } from './mbap';
import { ReplyDecoder } from './replies';
import type { Request } from './requests';
import { rtu } from './rtu';
import { Unanswered } from './unanswered';

const encodeRequest = (transactionId: number, request: Request) =>
  mbap.encode(request, transactionId);

function decoderFor(request: Request, framing = mbap) {
  const decoder = new ReplyDecoder(framing, new Unanswered());
  decoder.expect({ request, transactionId: 0x1234, bytes: framing.encode(request, 0x1234) });
  return {
    push: (bytes: Uint8Array) => decoder.push(bytes)?.reply ?? null,
    suspicion: () => decoder.suspicion(),
  };
}
/** A misfit may be another client's, so it is skipped, and blamed only if no reply follows. */
function complaintOf(decoder, bytes): string {
  const reply = decoder.push(bytes);
  return reply ? reply.problem.reason : decoder.suspicion();
}
const bad = (reason: string) => ({ ok: false, problem: { kind: 'bad-reply', reason } });

// The PDUs are the examples of Modbus Application Protocol 1.1b3, section 6.
// Fields: transaction, protocol, length, unit | function, data.
const EXAMPLES: [string, Request, string, string, number[]][] = [
  [
    '01 read coils',
    { call: 'readCoils', unitId: 17, address: 19, count: 19 },
    '1234 0000 0006 11 | 01 0013 0013', // address, quantity
    '1234 0000 0006 11 | 01 03 cd 6b 05', // byte count, bits with the lowest first
    [1, 0, 1, 1, 0, 0, 1, 1, 1, 1, 0, 1, 0, 1, 1, 0, 1, 0, 1],
  ],
  [
    '02 read discrete inputs',
    { call: 'readDiscrete', unitId: 17, address: 196, count: 22 },
    '1234 0000 0006 11 | 02 00c4 0016',
    '1234 0000 0006 11 | 02 03 ac db 35',
    [0, 0, 1, 1, 0, 1, 0, 1, 1, 1, 0, 1, 1, 0, 1, 1, 1, 0, 1, 0, 1, 1],
  ],
  [
    '03 read holding registers',
    { call: 'readHolding', unitId: 17, address: 107, count: 3 },
    '1234 0000 0006 11 | 03 006b 0003',
    '1234 0000 0009 11 | 03 06 022b 0000 0064', // byte count, registers
    [555, 0, 100],
  ],
  [
    '04 read input registers',
    { call: 'readInput', unitId: 17, address: 8, count: 1 },
    '1234 0000 0006 11 | 04 0008 0001',
    '1234 0000 0005 11 | 04 02 000a',
    [10],
  ],
  [
    '05 write single coil',
    { call: 'writeCoil', unitId: 17, address: 172, words: [0xff00] },
    '1234 0000 0006 11 | 05 00ac ff00', // address, FF00 for on
    '1234 0000 0006 11 | 05 00ac ff00',
    [],
  ],
  [
    '06 write single register',
    { call: 'writeRegister', unitId: 17, address: 1, words: [3] },
    '1234 0000 0006 11 | 06 0001 0003', // address, value
    '1234 0000 0006 11 | 06 0001 0003',
    [],
  ],
  [
    '16 write multiple registers',
    { call: 'writeRegisters', unitId: 17, address: 1, words: [0x000a, 0x0102] },
    '1234 0000 000b 11 | 10 0001 0002 04 000a 0102', // address, quantity, byte count, values
    '1234 0000 0006 11 | 10 0001 0002', // address, quantity
    [],
  ],
  [
    '43/14 read device identification',
    { call: 'readIdentification', unitId: 17, objectId: 0 },
    '1234 0000 0005 11 | 2b 0e 01 00', // interface, basic objects, the first one wanted
    '1234 0000 000f 11 | 2b 0e 01 01 00 00 02 | 00 01 41 | 01 02 4243', // each: ID, length, text
    [...hex('2b 0e 01 01 00 00 02 | 00 01 41 | 01 02 4243')],
  ],
];

describe.each(EXAMPLES)('function %s', (_, request, sent, reply, values) => {
  test('is framed as in the standard', () => {
    expect(Buffer.from(encodeRequest(0x1234, request))).toEqual(hex(sent));
  });

  test('has its reply decoded with the last byte, and no sooner', () => {
    const decoder = decoderFor(request);
    const results = [...hex(reply)].map((byte) => decoder.push(Uint8Array.of(byte)));
    expect(results.filter(Boolean)).toEqual([{ ok: true, value: values }]);
    expect(results.at(-1)).not.toBeNull();
  });

  test('has the same PDU in RTU framing', () => {
    expect(Buffer.from(rtu.encode(request, 0))).toEqual(toSerial(hex(sent)));
    const decoder = decoderFor(request, rtu);
    const results = [...toSerial(hex(reply))].map((byte) => decoder.push(Uint8Array.of(byte)));
    expect(results.filter(Boolean)).toEqual([{ ok: true, value: values }]);
    expect(results.at(-1)).not.toBeNull();
  });

  test.each([0x02, 0x0b, 0x7f])('keeps exception code %i', (code) => {
    const frame = Uint8Array.of(...hex('1234 0000 0003 11'), hex(sent)[7] | 0x80, code);
    expect(decoderFor(request).push(frame)).toEqual({
      ok: false,
      problem: { kind: 'exception', code },
    });
  });
});

const READ: Request = { call: 'readHolding', unitId: 1, address: 40000, count: 2 };
const SUNS = { ok: true, value: [0x5375, 0x6e53] };
const REPLY = '1234 0000 0007 01 | 03 04 5375 6e53';

describe('a reply that does not fit its request', () => {
  const write: Request = { call: 'writeRegister', unitId: 1, address: 1, words: [3] };
  const writeTwo: Request = { call: 'writeRegisters', unitId: 1, address: 1, words: [3, 4] };

  test.each([
    [READ, '1234 0000 0007 01 | 04 04 5375 6e53', 'wrong-function'],
    [READ, '1234 0000 0003 01 | 84 02', 'wrong-function'],
    [READ, '1234 0000 0005 01 | 03 02 5375', 'wrong-size'],
    [READ, '1234 0000 0006 01 | 03 9c40 0002', 'echo'],
    [write, '1234 0000 0006 01 | 06 0002 0003', 'wrong-acknowledgement'],
    [write, '1234 0000 0006 01 | 06 0001 0004', 'wrong-acknowledgement'],
    [writeTwo, '1234 0000 0006 01 | 10 0001 0001', 'wrong-acknowledgement'],
  ])('%#: %j answered by %s is %s', (request, reply, reason) => {
    expect(complaintOf(decoderFor(request), hex(reply))).toBe(reason);
  });

  test('is not accepted under another protocol ID', () => {
    const decoder = decoderFor(READ);
    expect(decoder.push(hex('1234 0001 0007 01 | 03 04 5375 6e53'))).toBeNull();
    expect(decoder.suspicion()).toBe('foreign');
  });

  test.each([
    ['readHolding', 0x0200, 1],
    ['readHolding', 0x0400, 2],
    ['readCoils', 0x0100, 8],
  ])(
    'an echo of %s at %i is no value, though it has the right byte count',
    (call, address, count) => {
      const request = { call, unitId: 1, address, count };
      const decoder = decoderFor(request);
      expect(decoder.push(encodeRequest(0x1234, request)) ?? bad(decoder.suspicion())).toEqual(
        bad('echo')
      );
    }
  );
});

test('a header inside the data of an old reply is not taken for the reply', () => {
  const old = '1233 0000 0011 01 | 03 0e 1234 0000 0007 01 03 04 dead beef 00';
  expect(decoderFor(READ).push(hex(old + REPLY))).toEqual(SUNS);
});

test('junk that holds the transaction ID by chance does not end the request', () => {
  expect(decoderFor(READ).push(hex(`ffff 1234 0000 0000 0000 ffff ${REPLY}`))).toEqual(SUNS);
});

describe('RTU framing', () => {
  const GOOD = toSerial(hex(REPLY));

  test('ends a request with its CRC, low byte first', () => {
    const request = { call: 'readHolding', unitId: 17, address: 107, count: 3 };
    expect(Buffer.from(rtu.encode(request, 0))).toEqual(hex('11 | 03 006b 0003 | 7687'));
  });

  test.each([
    ['another function', toSerial(hex('1234 0000 0007 01 | 04 04 5375 6e53')), 'wrong-function'],
    ['another size', toSerial(hex('1234 0000 0005 01 | 03 02 5375')), 'wrong-size'],
    ['an echo', rtu.encode(READ, 0), 'echo'],
  ])('refuses %s', (_, reply, reason) => {
    expect(complaintOf(decoderFor(READ, rtu), reply)).toBe(reason);
  });

  test.each([2, 0, 255])('skips a reply from unit %i', (unitId) => {
    const decoder = decoderFor(READ, rtu);
    const other = toSerial(Buffer.of(0, 0, 0, 0, 0, 7, unitId, 3, 4, 1, 2, 3, 4));
    expect([decoder.push(other), decoder.suspicion()]).toEqual([null, null]);
    expect(decoder.push(GOOD)).toEqual(SUNS);
  });

  test.each(range(GOOD.length * 8))('gives no value when bit %i is flipped', (bit) => {
    const decoder = decoderFor(READ, rtu);
    const damaged = GOOD.map((byte, at) => (at === bit >> 3 ? byte ^ (1 << (bit & 7)) : byte));
    expect(decoder.push(damaged)).toBeNull();
    if (bit >= 24) expect(decoder.suspicion()).toBe('wrong-checksum');
  });

  test('finds the reply behind any noise, though it looks like the start of a long frame', () => {
    const start = fc.constantFrom('', '02 03 fa', '01 03 04', '01 2b 0e');
    fc.assert(
      fc.property(start, fc.uint8Array({ maxLength: 40 }), (head, noise) => {
        const stream = Buffer.concat([hex(head), noise, GOOD]);
        expect(decoderFor(READ, rtu).push(stream)).toEqual(SUNS);
      }),
      SEEDED
    );
  });
});

describe('limits', () => {
  const read = (call, address, count, unitId = 1) => ({ call, unitId, address, count });
  const write = (address, words) => ({ call: 'writeRegisters', unitId: 1, address, words });

  test.each([
    read('readHolding', 65411, 125, 255),
    read('readCoils', 63536, 2000, 0),
    write(65413, range(123)),
  ])('allow the largest $call', (request) => {
    expect(() => checkRequest(request)).not.toThrow();
  });

  test.each([
    ['no registers', read('readHolding', 0, 0)],
    ['126 registers', read('readInput', 0, 126)],
    ['2001 bits', read('readDiscrete', 0, 2001)],
    ['a read past 65535', read('readHolding', 65535, 2)],
    ['a negative address', read('readHolding', -1, 1)],
    ['a fractional address', read('readHolding', 0.5, 1)],
    ['unit 256', read('readHolding', 0, 1, 256)],
    ['124 words', write(0, range(124))],
    ['a word of 17 bits', write(0, [0x10000])],
    ['a word that is no number', write(0, [NaN])],
  ])('refuse %s', (_, request) => {
    expect(() => checkRequest(request)).toThrow(RangeError);
  });
});

describe('for any input', () => {
  const words = fc.array(fc.nat(0xffff), { minLength: 1, maxLength: 125, size: 'max' });
  const replyWith = (values: number[], transactionId: number) => {
    const request = { ...READ, count: values.length };
    return dataFrame(parseRequest(Buffer.from(encodeRequest(transactionId, request))), values);
  };

  test('the reply is found after an old one and before junk, however the stream is cut', () => {
    fc.assert(
      fc.property(
        words,
        words,
        fc.uint8Array(),
        fc.integer({ min: 1, max: 300 }),
        (old, values, junk, size) => {
          const stream = Buffer.concat([replyWith(old, 0x1233), replyWith(values, 0x1234), junk]);
          const decoder = decoderFor({ ...READ, count: values.length });
          let result = null;
          for (let at = 0; !result && at < stream.length; at += size) {
            result = decoder.push(stream.subarray(at, at + size));
          }
          expect(result).toEqual({ ok: true, value: values });
        }
      ),
      SEEDED
    );
  });

  test('bytes give nothing, a fault, or exactly the values that were asked for', () => {
    const start = fc.constantFrom(
      '',
      '1234 0000',
      '1234 0000 0007 01 03',
      '1234 0000 0007 01 03 04'
    );
    fc.assert(
      fc.property(start, fc.uint8Array({ maxLength: 300 }), (head, tail) => {
        const result = decoderFor(READ).push(Buffer.concat([hex(head), tail]));
        expect([undefined, 2, 'exception', 'bad-reply']).toContain(
          result?.ok ? result.value.length : result?.problem.kind
        );
      }),
      SEEDED
    );
  });
});
