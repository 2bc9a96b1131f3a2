import * as fc from 'fast-check';
import { SEEDED } from '@testing/protocol';
import { parseAddress, parseQuantity, parseTarget } from './input';
import { countHosts, listHosts, parseScan, suggestRange } from './scan/range';
import { isOnSubnet } from './subnet';

test.each([
  [' 192.168.1.40\n', null],
  ['192,168,1,40', null],
  ['192.168.001.040', null],
  ['192. 168. 1. 40', null],
  ['１９２．１６８．１．４０', null],
  ['\u200e192.168.1.40\u202c', null],
  ['192.168.1.40:1502', 1502],
  ['http://192.168.1.40/', null],
  ['HTTPS://192.168.1.40:443/index.html#/login', null],
  ['tcp://192.168.1.40:1502', 1502],
])('%j is 192.168.1.40 with port %s', (text, port) => {
  expect(parseAddress(text)).toEqual({ ok: true, value: { host: '192.168.1.40', port } });
});

test.each([
  [' ', { kind: 'no-address' }],
  ['192.168.1.0/24', { kind: 'is-a-range' }],
  ...['inverter.local', 'SMA3009416625', 'http://envoy.local/', 'gw-1.lan:502'].map((text) => [
    text,
    { kind: 'host-name' },
  ]),
  ['192.168.1.256', { kind: 'octet-too-large', octet: '256' }],
  ['192.168.1.40:0', { kind: 'out-of-range', quantity: 'port' }],
  ['192.168.1.40:65536', { kind: 'out-of-range', quantity: 'port' }],
  ...[
    '192.168.1',
    '192.168.1.40.5',
    '192.168..40',
    '192.168.1.4 0',
    '192.168.1.0/33',
    '192.168.1.4O',
    '0xc0.168.1.40',
    '3232235816',
    'fe80::1',
    'http://192.168.1.40@example.com/',
  ].map((text) => [text, { kind: 'not-an-address' }]),
])('%j is refused: %j', (text, problem) => {
  expect(parseAddress(text)).toEqual({ ok: false, problem });
});

test.each([
  ['port', 1, 65535],
  ['unitId', 0, 255],
  ['timeoutMs', 100, 10000],
  ['concurrency', 1, 64],
  ['pollIntervalMs', 500, 60000],
  ['address', 0, 65535],
  ['registerCount', 1, 125],
  ['bitCount', 1, 2000],
])('%s runs from %i to %i', (quantity, min, max) => {
  const values = [min - 1, min, max, max + 1].map(
    (each) => parseQuantity(quantity, String(each)).value
  );
  expect(values).toEqual([undefined, min, max, undefined]);
});

test.each([
  [' 0502 ', 502],
  ['40,000', 40000],
  ['40.000', 40000],
  ['40 000', 40000],
  ['0x9C40', 40000],
  ...['', '1.5', '1e3', '-0', '5x', '4 0'].map((text) => [text, undefined]),
])('the number %j is %s', (text, value) => {
  expect(parseQuantity('address', text).value).toBe(value);
});

test.each([
  ['192.168.1.0/24', { start: '192.168.1.1', end: '192.168.1.254' }],
  [' 192,168,001,040 / 28', { start: '192.168.1.33', end: '192.168.1.46' }],
  ['192.168.1.40/32', { start: '192.168.1.40', end: '192.168.1.40' }],
  ['192.168.1.10–20', { start: '192.168.1.10', end: '192.168.1.20' }],
  ['192.168.1.250 - 192.168.2.5', { start: '192.168.1.250', end: '192.168.2.5' }],
  ['192.168.0.0/16', { end: { kind: 'range-too-large' } }],
  ['0.0.0.0/0', { end: { kind: 'range-too-large' } }],
  ['192.168.1.20-10', { end: { kind: 'range-reversed' } }],
])('a scan from %j is %j', (start, expected) => {
  const parsed = parseScan({
    start,
    end: '',
    port: '502',
    unitId: '1',
    timeoutMs: '300',
    concurrency: '8',
  });
  expect(parsed.value ?? parsed.problem).toMatchObject(expected);
});

test('a pasted port wins over the field, and each bad field has its own problem', () => {
  const fields = {
    host: '10.0.0.5:1502',
    port: '',
    unitId: '1',
    timeoutMs: '1000',
    pauseMs: '0',
    framing: 'tcp',
  };
  expect(parseTarget(fields).value).toEqual({
    host: '10.0.0.5',
    port: 1502,
    unitId: 1,
    timeoutMs: 1000,
    pauseMs: 0,
    framing: 'tcp',
  });
  expect(Object.keys(parseTarget({ ...fields, host: 'x', unitId: '256' }).problem)).toEqual([
    'host',
    'port',
    'unitId',
  ]);
});

describe('a range', () => {
  const parse = (start, end) =>
    parseScan({ start, end, port: '502', unitId: '1', timeoutMs: '300', concurrency: '32' });

  test('may cross octets, in any form that Connect takes', () => {
    expect(listHosts(parse('192,168,0,255', '192.168.001.001').value)).toEqual([
      '192.168.0.255',
      '192.168.1.0',
      '192.168.1.1',
    ]);
  });

  test.each([
    ['10.0.0.9', '10.0.0.9', 1],
    ['10.0.0.0', '10.0.3.255', 1024],
  ])('from %s to %s has %i hosts', (start, end, count) => {
    expect(countHosts(parse(start, end).value)).toBe(count);
  });

  test.each([
    ['10.0.0.0', '10.0.4.0', 'range-too-large'],
    ['10.0.0.0', '10.0.7.255', 'range-too-large'],
    ['10.0.0.10', '10.0.0.9', 'range-reversed'],
  ])('from %s to %s is %s', (start, end, kind) => {
    expect(parse(start, end).problem).toEqual({ end: { kind } });
  });

  test.each([
    ['255.255.255.0', '192.168.5.1', '192.168.5.254', false],
    ['255.255.255.192', '192.168.5.65', '192.168.5.126', false],
    ['255.255.252.0', '192.168.4.1', '192.168.7.254', false],
    ['255.255.255.255', '192.168.5.77', '192.168.5.77', false],
    ['255.255.248.0', '192.168.5.1', '192.168.5.254', true],
    ['0.0.0.0', '192.168.5.1', '192.168.5.254', true],
  ])('for 192.168.5.77 under %s is %s to %s', (netmask, start, end, isNarrowed) => {
    expect(suggestRange({ address: '192.168.5.77', netmask })).toEqual({ start, end, isNarrowed });
  });

  test('of a subnet ends at its broadcast address', () => {
    const subnet = { address: '192.168.5.77', netmask: '255.255.255.0' };
    expect(['192.168.5.255', '192.168.6.0'].map((host) => isOnSubnet(host, subnet))).toEqual([
      true,
      false,
    ]);
  });
});

test('any address is read back from its padded and comma forms', () => {
  fc.assert(
    fc.property(fc.ipV4(), fc.constantFrom('.', ','), fc.nat(3), (host, mark, width) => {
      const typed = host.split('.').map((octet) => octet.padStart(width, '0'));
      expect(parseAddress(typed.join(mark)).value.host).toBe(host);
    }),
    SEEDED
  );
});

test('any text is refused, or gives a dotted quad without leading zeros', () => {
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^([0-2]?\d{1,2}[., ]){3}\d{1,3}[:/]?\d{0,2}$/)
  );
  fc.assert(
    fc.property(text, (typed) => {
      const parsed = parseAddress(typed);
      if (!parsed.ok) return expect(parsed.problem.kind).toBeDefined();
      const octets = parsed.value.host.split('.');
      expect(octets.filter((octet) => String(Number(octet) & 0xff) === octet)).toHaveLength(4);
    }),
    SEEDED
  );
});
