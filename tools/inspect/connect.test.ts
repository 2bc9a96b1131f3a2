import { t } from '@/i18n';
import { StandInDevice } from '../stand-in/device';
import * as quirks from '../stand-in/quirks';
import { RegisterMap } from '../stand-in/registers';
import { commonModel, SunSpecImage } from '../stand-in/sunspec-image';
import { inspectOver, jsonOver } from './test-host';

const HOST = '127.0.8.10';
const at = (port) => `${HOST}:${port}`;
const inverter = (options?) =>
  new SunSpecImage([commonModel(), { id: 103, values: { W: 1234, W_SF: -1 } }], options);
const plain = () => new RegisterMap().set('holding', 40000, [1, 2]);
const device = (...behaviour) => new StandInDevice({ 1: inverter() }, behaviour);
const settings = (changes) => ({
  port: 502,
  unitId: 1,
  timeoutMs: 1000,
  pauseMs: 0,
  framing: 'tcp',
  ...changes,
});

async function connect(ports, ...options) {
  const lines = await jsonOver(ports, 'connect', HOST, ...options);
  expect(lines).toHaveLength(1);
  return lines[0];
}

describe('a SunSpec device', () => {
  it('is named and its models are listed, on port 502 and unit 1 by default', async () => {
    expect(await connect({ [at(502)]: device() })).toEqual({
      kind: 'sunspec',
      base: 40000,
      partial: false,
      manufacturer: 'Acme',
      modelName: 'S5',
      serial: 'A1001',
      firmware: '1.2',
      models: [
        { id: 1, address: 40002, length: 66 },
        { id: 103, address: 40070, length: 50 },
      ],
      suggestions: [],
    });
  });

  it('is reached with --port and --unit', async () => {
    const ports = { [at(1502)]: new StandInDevice({ 71: inverter({ base: 50000 }) }) };
    const result = await connect(ports, '--port', '1502', '--unit', '71');
    expect(result).toMatchObject({ kind: 'sunspec', base: 50000 });
  });

  it('is reached by an address in a form that the app accepts', async () => {
    const lines = await jsonOver({ [at(1502)]: device() }, 'connect', ' 127.000.008.010:1502');
    expect(lines).toMatchObject([{ kind: 'sunspec' }]);
  });

  it('gets no request during --pause', async () => {
    const deaf = device(quirks.deafAtFirst(100));
    const result = await connect({ [at(502)]: deaf }, '--pause', '500');
    expect(result.kind).toBe('sunspec');
    expect(deaf.counts.connections).toBe(1);
  });

  it('has a partial list when a read fails before the end marker', async () => {
    const endless = new StandInDevice({ 1: inverter({ endMarker: [] }) });
    const result = await connect({ [at(502)]: endless });
    expect(result).toMatchObject({ partial: true, models: [{ id: 1 }, { id: 103 }] });
  });

  it('is only read, over one connection', async () => {
    const watched = device();
    await connect({ [at(502)]: watched }, '--values');
    expect(new Set(watched.requests.map(({ functionCode }) => functionCode))).toEqual(new Set([3]));
    expect(watched.counts).toMatchObject({ connections: 1, resets: 0 });
  });
});

describe('--values', () => {
  it('adds scaled points, with null for those not implemented and no header or pad', async () => {
    const { models } = await connect({ [at(502)]: device() }, '--values');
    expect(Object.keys(models[0].points)).toEqual(['Mn', 'Md', 'Opt', 'Vr', 'SN', 'DA']);
    expect(models[1].points).toMatchObject({ W: '123.4', W_SF: '-1', Hz: null });
  });

  it('gives null points and the raw words for a model with no definition', async () => {
    const image = new SunSpecImage([commonModel(), { id: 64999, words: [7, 8] }]);
    const { models } = await connect({ [at(502)]: new StandInDevice({ 1: image }) }, '--values');
    expect(models[1]).toMatchObject({ id: 64999, points: null, raw: { 40072: 7, 40073: 8 } });
  });

  it('does not pass off an unreadable point as not implemented', async () => {
    const holed = device(quirks.hole(inverter().slot(103, 'Hz').start));
    const { models } = await connect({ [at(502)]: holed }, '--values');
    expect(models[1].unreadable).toEqual(['Hz']);
    expect(models[1].points).not.toHaveProperty('Hz');
    expect(models[1].points.W).toBe('123.4');
  });
});

describe('a Modbus device without SunSpec', () => {
  it('has no cause and no suggestion', async () => {
    const result = await connect({ [at(502)]: new StandInDevice({ 1: plain() }) });
    expect(result).toEqual({ kind: 'modbus', suggestions: [] });
  });

  it('suggests the unit that has SunSpec', async () => {
    const sma = new StandInDevice({ 1: plain(), 126: inverter() });
    expect(await connect({ [at(502)]: sma })).toEqual({
      kind: 'modbus',
      suggestions: [settings({ unitId: 126 })],
    });
  });
});

describe('causes', () => {
  const quick = ['--timeout', '200'];

  it.concurrent('refused', async () => {
    expect(await connect({})).toMatchObject({ kind: 'none', cause: 'refused', suggestions: [] });
  });

  it.concurrent('refused, with the port that works', async () => {
    expect(await connect({ [at(1502)]: device() })).toMatchObject({
      kind: 'none',
      cause: 'refused',
      suggestions: [settings({ port: 1502 })],
    });
  });

  it.concurrent('filtered', async () => {
    expect(await connect({ [at(502)]: 'silent', [at(1502)]: device() }, ...quick)).toMatchObject({
      kind: 'none',
      cause: 'filtered',
      suggestions: [settings({ port: 1502, timeoutMs: 200 })],
    });
  });

  it.concurrent('unreachable', async () => {
    const ports = Object.fromEntries(
      [502, 1502, 6607, 8899, 80, 443].map((port) => [at(port), 'silent'])
    );
    expect(await connect(ports, '--timeout', '100')).toMatchObject({
      kind: 'none',
      cause: 'unreachable',
      suggestions: [],
    });
  });

  it.concurrent('no-reply', async () => {
    const wrongUnit = new StandInDevice({ 126: inverter() }, [quirks.silentUnit()]);
    expect(await connect({ [at(502)]: wrongUnit }, ...quick)).toMatchObject({
      kind: 'error',
      cause: 'no-reply',
      suggestions: [settings({ unitId: 126, timeoutMs: 200 })],
    });
  });

  it.concurrent('dropped', async () => {
    const ports = { [at(502)]: device(quirks.hangUpEvery(1)), [at(1502)]: device() };
    expect(await connect(ports)).toMatchObject({
      kind: 'error',
      cause: 'dropped',
      suggestions: [settings({ port: 1502 })],
    });
  });

  it.concurrent.each([
    ['another protocol', quirks.otherProtocol('HTTP/1.1 400 Bad Request\r\n\r\n')],
    ['an echo', quirks.echo()],
    ['wrong size', quirks.wrongCount(1)],
    ['wrong transaction ID', quirks.zeroTransaction()],
  ])('not-modbus names %s', async (words, quirk) => {
    expect(await connect({ [at(502)]: device(quirk) }, ...quick)).toMatchObject({
      kind: 'error',
      cause: 'not-modbus',
      message: expect.stringContaining(words),
      suggestions: [],
    });
  });

  it.concurrent.each([0x0a, 0x0b])('no-unit after exception %i', async (code) => {
    const gateway = new StandInDevice({ 3: inverter() }, [quirks.gateway(code)]);
    expect(await connect({ [at(502)]: gateway })).toMatchObject({
      kind: 'modbus',
      cause: 'no-unit',
      suggestions: [settings({ unitId: 3 })],
    });
  });
});

test('--values gives nothing of a device that takes the address after the walk', async () => {
  const swapped = device(
    // The walk must not read ahead, or it would hold the values already.
    quirks.refuseWhen(({ request }) => request.count > 100),
    quirks.hangUpWhen(({ request, device: { units } }) => {
      const isFirstValue = request.address === 40070 && request.count === 52 && !hasSwapped;
      if (isFirstValue) units[1].write(1, { SN: 'B2002' });
      hasSwapped ||= isFirstValue;
      return isFirstValue;
    })
  );
  let hasSwapped = false;
  const { serial, models } = await connect({ [at(502)]: swapped }, '--values');
  expect(serial).toBe('A1001');
  expect(models[1]).toEqual({ id: 103, address: 40070, length: 50, error: t.device.otherDevice });
});

describe('without --json', () => {
  const printed = async (ports, ...options) => {
    const { status, stdout } = await inspectOver(ports, 'connect', HOST, ...options);
    expect(status).toBe(0);
    return stdout.join('\n');
  };

  it('prints the identity, and values with their units', async () => {
    const text = await printed({ [at(502)]: device() }, '--values');
    expect(text).toContain('Acme S5');
    expect(text).toContain('A1001');
    expect(text).toMatch(/^ +W +123\.4 W$/m);
  });

  it('explains a refusal and names the port that works', async () => {
    const text = await printed({ [at(1502)]: device() });
    expect(text).toContain('No response');
    expect(text).toContain('Modbus TCP must be enabled');
    expect(text).toContain('port 1502');
  });

  it('passes none of a device’s control characters to the terminal', async () => {
    const image = new SunSpecImage([commonModel({ Mn: 'Ac\u001b[2Jme' })]);
    const text = await printed({ [at(502)]: new StandInDevice({ 1: image }) });
    expect(text).toContain('[2Jme');
    expect(text).not.toContain('\u001b');
  });
});
