import { announceNetwork } from '@testing/nativeNetInfo';
import { newestConnection, socketListenerCount } from '@testing/nativeTcpSockets';
import { Platform } from 'react-native';

import { watchNetwork } from './network';
import { openSocket } from './socket';

const advance = (ms = 5) => jest.advanceTimersByTimeAsync(ms);

function connect({ host = '192.0.2.40', timeoutMs = 1000 } = {}) {
  const heard: unknown[] = [];
  const socket = openSocket({ host, port: 502 }, timeoutMs, {
    onOpen: () => heard.push('open'),
    onFailure: (reason) => heard.push(reason),
    onData: (bytes) => heard.push(bytes),
    onEnd: () => heard.push('end'),
  });
  return { socket, heard, native: newestConnection() };
}

async function connected() {
  const attempt = connect();
  attempt.native.accept();
  await advance();
  return attempt;
}

async function causeOf(message: string | null, afterMs = 0) {
  const { heard, native } = connect({ timeoutMs: 10000 });
  await advance(afterMs);
  native.fail(message);
  await advance();
  if (newestConnection() !== native) newestConnection().fail(message);
  await advance();
  expect(heard).toHaveLength(1);
  return heard[0];
}

async function interfaceFor(host: string, wifi?: { ipAddress: string; subnet: string }) {
  const stop = watchNetwork(() => {});
  announceNetwork({ route: 'cellular', hasInternet: true, wifi });
  await advance();
  stop();
  const { socket, native } = connect({ host });
  void socket.close();
  return native.options.interface;
}

const siteWifi = { ipAddress: '192.0.2.7', subnet: '255.255.255.0' };

beforeAll(() => jest.useFakeTimers());

afterEach(async () => {
  await advance();
  expect(socketListenerCount()).toBe(0);
  expect(jest.getTimerCount()).toBe(0);
});

describe.each(['ios', 'android'] as const)('a socket on %s', (os) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  it('opens without Nagle, carries bytes both ways and closes in order', async () => {
    const { socket, heard, native } = await connected();
    socket.write(new Uint8Array([9, 0, 1, 255, 9]).subarray(1, 4));
    native.send([0x53, 0x75, 0x80]);
    await advance();
    void socket.close();

    expect(native.options).toMatchObject({ host: '192.0.2.40', port: 502 });
    expect(native.noDelay).toBe(true);
    expect(native.written).toEqual([[0, 1, 255]]);
    expect(heard).toStrictEqual(['open', new Uint8Array([0x53, 0x75, 0x80])]);
    expect(native.closedWhileOpen).toBe(true);
  });

  it.each([
    [0, 1000],
    [300, 1000],
    [1000, 1000],
    [1001, 2000],
    [1500, 2000],
    [10000, 10000],
  ])('turns a %i ms timeout into a native one of %i ms', (timeoutMs, expected) => {
    const { socket, native } = connect({ timeoutMs });
    void socket.close();
    expect(native.options.connectTimeout).toBe(expected);
  });

  it('gives up a pending connect, and resolves once the native socket is gone', async () => {
    const { socket, heard, native } = connect();
    const closed = jest.fn();
    void socket.close().then(closed);
    await Promise.resolve();
    expect(closed).not.toHaveBeenCalled();

    await advance();
    expect(closed).toHaveBeenCalled();
    expect(native.state).toBe('closed');
    expect(heard).toEqual([]);
  });

  it.each([
    ['orderly', false],
    ['abortive', true],
  ])('tells the native half, before an %s close, whether to discard', async (mode, discards) => {
    const { socket, native } = await connected();
    void socket.close(mode);
    await advance();
    expect(native).toMatchObject({ discardsOnClose: discards, state: 'closed', lateCalls: [] });
  });

  it('arms the discard before a write leaves, and lifts it for the next request', async () => {
    const { socket, native } = await connected();
    for (const mode of ['orderly', 'abortive', 'orderly']) socket.write(new Uint8Array(1), mode);
    void socket.close();
    expect(native.discardable).toEqual([false, true, false]);
  });

  it('closes a connection that opens just as it is given up', async () => {
    const { socket, heard, native } = connect();
    native.accept();
    native.send([1]);
    void socket.close();
    await advance();

    expect(native.closedWhileOpen).toBe(true);
    expect(native.lateCalls).toEqual([]);
    expect(heard).toEqual([]);
  });

  it('reports a hang-up once, after the last bytes', async () => {
    const { heard, native } = await connected();
    native.send([7]);
    native.hangUp();
    await advance();

    expect(heard).toEqual(['open', new Uint8Array([7]), 'end']);
    expect(native.state).toBe('closed');
  });

  it('reports a reset as an end, not as a failure to connect', async () => {
    const { heard, native } = await connected();
    native.fail('Connection reset by peer');
    await advance();
    expect(heard).toEqual(['open', 'end']);
  });

  it('ignores writes before it opens and after it ends', async () => {
    const { socket, native } = connect();
    socket.write(new Uint8Array([1]));
    native.accept();
    native.fail('Connection reset by peer');
    await advance();
    socket.write(new Uint8Array([2]));
    await socket.close();
    socket.write(new Uint8Array([3]));

    expect(native.written).toEqual([]);
    expect(native.lateCalls).not.toContain('write');
  });

  it('can be closed twice, and again later, with one native call', async () => {
    const { socket, native } = await connected();
    const both = Promise.all([socket.close(), socket.close()]);
    await advance();
    await both;
    await socket.close();
    expect(native.lateCalls).toEqual([]);
  });

  it('leaves no listener behind after a scan', async () => {
    for (let host = 1; host <= 254; host++) {
      const { socket, native } = connect({ host: `192.0.2.${host}` });
      if (host % 3 === 0) native.accept();
      if (host % 3 === 1) native.fail('Connection refused');
      await advance();
      void socket.close();
    }
    await advance();
    expect(socketListenerCount()).toBe(0);
  });

  it.each(['Die Verbindung ist fehlgeschlagen', '', null])(
    'gives the general cause for the unknown error %p',
    async (message) => expect(await causeOf(message)).toBe('other')
  );
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    ['Connection refused', 0, 'refused'],
    ['Attempt to connect to host timed out', 1000, 'timeout'],
    ['Operation timed out', 9000, 'timeout'],
    ['No route to host', 20, 'denied'],
    ['No route to host', 3000, 'no-route'],
    ['Host is down', 0, 'no-route'],
    ['Network is unreachable', 0, 'no-route'],
    ['Socket disconnected before connect could be reported', 0, 'other'],
  ])('"%s" after %i ms is %s', async (message, afterMs, cause) => {
    expect(await causeOf(message, afterMs)).toBe(cause);
  });

  describe('after "No route to host" at once', () => {
    async function secondAttempt() {
      const attempt = connect();
      attempt.native.fail('No route to host');
      await advance();
      expect(attempt.heard).toEqual([]);
      return { ...attempt, native: newestConnection() };
    }

    it('an absent host is not taken for a denied permission', async () => {
      const { heard, native } = await secondAttempt();
      native.fail('Host is down');
      await advance();
      expect(heard).toEqual(['no-route']);
    });

    it('a host that has just come up is used', async () => {
      const { socket, heard, native } = await secondAttempt();
      native.accept();
      await advance();
      socket.write(new Uint8Array([1]));
      void socket.close();
      expect([heard, native.written, native.closedWhileOpen]).toEqual([['open'], [[1]], true]);
    });

    it('closing gives up the second attempt', async () => {
      const { socket, heard, native } = await secondAttempt();
      void socket.close();
      await advance();
      expect([heard, native.state]).toEqual([[], 'closed']);
    });
  });

  it('does not destroy a socket that the device has closed', async () => {
    const { socket, native } = await connected();
    native.hangUp();
    await advance();
    await socket.close();
    expect(native.lateCalls).toEqual([]);
  });

  it('lets go within half a second of a socket that never reports its close', async () => {
    const { socket, heard, native } = connect();
    native.failToStart('Invalid host parameter');
    await advance();
    const closed = jest.fn();
    void socket.close().then(closed);
    await advance(490);

    expect(heard).toEqual(['other']);
    expect(closed).toHaveBeenCalled();
  });

  it('leaves the route to the system', async () => {
    expect(await interfaceFor('192.0.2.40', siteWifi)).toBeUndefined();
  });
});

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));
  const failed =
    'failed to connect to /192.0.2.40 (port 502) from /192.0.2.7 (port 40112) after 1000ms';

  it.each([
    [failed, 'timeout'],
    [`${failed}: isConnected failed: ETIMEDOUT (Connection timed out)`, 'timeout'],
    [`${failed}: isConnected failed: ECONNREFUSED (Connection refused)`, 'refused'],
    [`${failed}: isConnected failed: EHOSTUNREACH (No route to host)`, 'no-route'],
    [`${failed}: connect failed: ENETUNREACH (Network is unreachable)`, 'no-route'],
    [`${failed}: connect failed: EACCES (Permission denied)`, 'denied'],
    [`${failed}: isConnected failed: ECONNABORTED (Software caused connection abort)`, 'other'],
    ['socket failed: EPERM (Operation not permitted)', 'denied'],
    ['Binding socket to network 102 failed: ENONET (Machine is not on the network)', 'no-route'],
    ['Interface wifi unreachable', 'no-route'],
  ])('"%s" is %s', async (message, cause) => {
    expect(await causeOf(message)).toBe(cause);
  });

  it('asks for Wi-Fi only for hosts on its subnet', async () => {
    expect(await interfaceFor('192.0.2.40', siteWifi)).toBe('wifi');
    expect(await interfaceFor('198.51.100.40', siteWifi)).toBeUndefined();
    expect(await interfaceFor('192.0.2.40')).toBeUndefined();
  });
});
