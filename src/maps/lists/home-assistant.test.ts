import * as fc from 'fast-check';
import { load } from 'js-yaml';
import { anyRows, imported, valueFor } from '@testing/lists';
import { namedValue } from '@testing/maps';
import { range, SEEDED } from '@testing/protocol';
import { FAMILIES, familyOf } from '../families';
import { writeHomeAssistant } from './home-assistant-export';

const yaml = (text, answers = {}) => imported(text, answers, 'modbus.yaml');
const sensor = (keys) => `- { name: Heat, address: 5, ${keys} }`;
const HUB = '{ name: pump, host: !secret host, sensors: [{ name: Heat, address: 5 }] }';

test.each([
  ['a configuration', `http: !include http.yaml\nmodbus:\n  - ${HUB}`],
  ['a hub that is in no list', `modbus: ${HUB}`],
  ['a copy from a forum', `\`\`\`yaml\nmodbus:\u00a0${HUB}\n\`\`\``],
  ['a list of hubs', `- ${HUB}`],
  ['a list of sensors', '    - name: Heat\n      address: 5\n      scan_interval: *slow'],
  ['a named package', `pump:\n  modbus:\n    - ${HUB}`],
  ['a configuration’s packages', `homeassistant: { packages: { pump: { modbus: [${HUB}] } } }`],
  ['templates alongside', `sensor: [{ platform: template, sensors: { a: {} } }]\nmodbus: [${HUB}]`],
])('%s gives its sensor, with Home Assistant’s defaults', (_, text) => {
  expect(yaml(text)).toEqual({ rows: [namedValue('Heat', 5, { type: 'int16' })], skipped: [] });
});

test('YAML is told by its content where its name does not say', () => {
  expect(imported(`modbus:\n  - ${HUB}`, {}, 'pump.txt').rows).toHaveLength(1);
});

test.each([
  ['scale: 0.1, offset: -100', [1382], '38.2'],
  ['unit_of_measurement: 100 ms, offset: 1', [7], '8'],
  ['swap: byte', [0x2efb], '-1234'],
  ['data_type: uint32, swap: byte', [0x0201, 0x0403], '16909060'],
  ['data_type: uint32, swap: word_byte', [0x0403, 0x0201], '16909060'],
  ['data_type: uint64, swap: word', [4, 0, 0, 1], '281474976710660'],
  ['data_type: string, count: 2, swap: byte, scale: 2', [0x4241, 0x0043], 'ABC'],
  ['data_type: custom, count: 2, structure: "<f"', [0, 0x9241], '18.25'],
  ['data_type: uint, count: 2', [1, 0], '65536'],
  ['nan_value: 0x8000', [0x8000], null],
  ['nan_value: 0xFFFF', [0xffff], '-1'],
  ['nan_value: 1', [0xffff], null],
  ['data_type: uint64, nan_value: 0xFFFFFFFFFFFFFFFF', [0xffff, 0xffff, 0xffff, 0xffff], null],
  ['data_type: float32, nan_value: 0x7F7FFFFF', [0x4eff, 0], '2139095000'],
  ['scale: 0.1, offset: 5, max_value: 100', [960], '100'],
  ['min_value: 2, zero_suppress: 2', [0xffff], '0'],
])('%s reads %j as %s', (keys, words, value) => {
  expect(valueFor(yaml(sensor(keys)).rows[0], words)).toBe(value);
});

test('addresses are sent as written, in YAML 1.1’s numbers', () => {
  const text = ['40001', '070', '090', '"070"', '0x1F'].map((n) => `- { name: A, address: ${n} }`);
  expect(yaml(text.join('\n')).rows.map(({ address }) => address)).toEqual([40001, 56, 90, 70, 31]);
});

test('of several merges the last counts, in one list the first, and an entry’s own key above all', () => {
  const { rows } = yaml(`
a: &a { scale: 2 }
b: &b { scale: 3 }
sensors:
  - { name: A, address: 0, <<: *a, <<: *b }
  - { name: B, address: 0, <<: [*a, *b] }
  - { name: C, address: 0, scale: 4, <<: *a }`);
  expect(rows.map(({ multiplier }) => multiplier)).toEqual(['3', '2', '4']);
});

test('a binary sensor is a coil unless told, and in a register only bit 0', () => {
  const { rows } = yaml(`binary_sensors:
  - { name: Relay, address: 3, virtual_count: 1 }
  - { name: Flag, address: 3, input_type: input }`);
  expect(rows).toMatchObject([
    { table: 'coil' },
    { name: 'Relay 1', address: 4 },
    { table: 'input' },
  ]);
  expect([6, 7].map((word) => valueFor(rows[2], [word]))).toEqual(['0', '1']);
});

test.each([
  ['sacle: 0.1', 'The key “sacle” is unknown, and could change it'],
  ['scale: !secret gain', 'It needs “gain” from another file'],
  ['<<: *tenths', 'It needs “tenths” from another file'],
  ['scale: 0', 'The multiplier must be a number other than 0'],
  ['scale: ', '“scale:” is not supported'],
  ['count: 2', '“count: 2” is not supported'],
  ['swap: word', '“swap: word” is not supported'],
  ['data_type: float16', '“data_type: float16” is not supported'],
  ['data_type: custom, count: 2, structure: ">2h"', '“structure: >2h” is not supported'],
])('an entry with %s is left out by name', (keys, reason) => {
  expect(yaml(`${sensor(keys)}\n- { name: Other, address: 1 }`)).toMatchObject({
    rows: [{ name: 'Other' }],
    skipped: [expect.stringContaining(`Heat: ${reason}`)],
  });
});

test('the same unit on two hubs is two devices, and the user is asked which', () => {
  const text = `- ${HUB}\n- { name: meter, sensors: [{ name: Power, address: 5 }] }`;
  expect(yaml(text).asks).toEqual({ unit: ['1@pump', '1@meter'] });
  expect(yaml(text, { unit: '1@meter' }).rows).toMatchObject([{ name: 'Power' }]);
});

const doubling = range(40).map((n) => `k${n + 1}: &k${n + 1} { a: *k${n}, b: *k${n} }`);
test.each([
  ['['.repeat(5000), 'nested too deeply (max 32 levels)'],
  [`a: &a 1\nb: [${'*a,'.repeat(10001)}]`, 'Too many aliases (max 10000'],
  [`a: &a { ${range(101).map((n) => `k${n}: 1`)} }\nb: { <<: *a }`, '100 merged keys'],
  [`${sensor('virtual_count: 1500')}\n`.repeat(2), 'Too many rows (max 2000)'],
  [['k0: &k0 {}', ...doubling].join('\n'), 'no Modbus sensors'],
  ['modbus: &self [*self]', 'no Modbus sensors'],
  ['- name: A\n\taddress: 1', 'Line 2: The file is not valid YAML'],
  ['', 'no Modbus sensors'],
])('file %# is refused with its cause', (text, cause) => {
  expect(yaml(text).error).toContain(cause);
});

test('a damaged file gives rows, a question or an error, all in words', () => {
  const clean = `modbus:\n  - ${HUB}\n  - sensors:\n    ${sensor('data_type: uint32, nan_value: 0xFFFF, scale: &s 0.1')}`;
  const damage = fc.tuple(
    fc.nat(clean.length),
    fc.nat(6),
    fc.stringMatching(/^[-:,\n\d *&!{}[\]"%]{0,3}$/)
  );
  fc.assert(
    fc.property(damage, ([at, cut, put]) => {
      const outcome = yaml(clean.slice(0, at) + put + clean.slice(at + cut));
      expect(JSON.stringify(outcome)).not.toMatch(/undefined|NaN|\[object/);
    }),
    { ...SEEDED, numRuns: 1000 }
  );
});

describe('export', () => {
  const connection = {
    host: '127.0.0.9',
    port: 8899,
    unitId: 3,
    framing: 'rtu',
    timeoutMs: 4500,
    pauseMs: 1500,
  };
  const device = { name: 'Barn', connection };
  const word = fc.oneof(fc.constantFrom(0, 1, 0x7fff, 0x8000, 0xffff, 0x7f7f), fc.nat(0x7fff));
  const words = fc.array(word, { minLength: 16, maxLength: 16 });

  function expectSameValues(map, sample) {
    const { text, leftOut } = writeHomeAssistant(map, device);
    const kept = map.rows.filter((row) => !leftOut.some(({ name }) => name === row.name));
    const { rows, skipped } = text ? yaml(text) : { rows: [], skipped: [] };
    const valuesOf = (each, markers?) =>
      new Map(
        each.map((row) => [row.name, [row.table, row.address, valueFor(row, sample, markers)]])
      );
    expect(skipped).toEqual([]);
    expect(valuesOf(rows)).toEqual(valuesOf(kept, map.markers));
  }

  test('fills in the connection, and a precision that keeps every digit', () => {
    const row = namedValue('Heat', 5, { multiplier: '0.1', unit: '°C', markers: ['65535'] });
    expect(load(writeHomeAssistant({ rows: [row] }, device).text)).toEqual({
      modbus: [
        {
          name: 'Barn',
          type: 'rtuovertcp',
          host: '127.0.0.9',
          port: 8899,
          timeout: 5,
          delay: 2,
          sensors: [
            {
              name: 'Heat',
              unique_id: '127.0.0.9_8899_3_Heat',
              device_address: 3,
              address: 5,
              input_type: 'holding',
              data_type: 'uint16',
              scale: 0.1,
              precision: 1,
              nan_value: 65535,
              unit_of_measurement: '°C',
            },
          ],
        },
      ],
    });
  });

  test('leaves out what Home Assistant would get wrong', () => {
    const rows = [
      namedValue('Power', 40083),
      namedValue('Current', 1, { type: 'int16', markers: ['-1'] }),
      namedValue('Flag', 2, { bit: 3 }),
    ];
    const movingSpans = [{ start: 40083, end: 40084 }];
    expect(writeHomeAssistant({ rows }, { ...device, movingSpans })).toEqual({
      text: null,
      leftOut: [
        { name: 'Power', misfit: 'moving-scale' },
        { name: 'Current', misfit: 'markers' },
        { name: 'Flag', misfit: 'bit' },
      ],
    });
  });

  test('any named values import again to the same values', () => {
    fc.assert(
      fc.property(anyRows, words, (rows, sample) => expectSameValues({ rows }, sample)),
      SEEDED
    );
  });

  test.each([...FAMILIES, familyOf('solaredge-battery')])(
    'the built-in $id imports again to the same values',
    (family) => {
      for (const each of [0, 0x1234, 0x7fff, 0xffff])
        expectSameValues(
          family,
          range(16).map(() => each)
        );
    }
  );
});
