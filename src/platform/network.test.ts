import { announceNetwork, type NativeNetwork, setNetwork } from '@testing/nativeNetInfo';
import { AppState, Platform } from 'react-native';

import { currentWifi, watchNetwork } from './network';
import type { NetworkState } from './network.types';

const advance = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const site = { ipAddress: '192.0.2.7', subnet: '255.255.255.0' };
const siteSubnet = { address: '192.0.2.7', netmask: '255.255.255.0' };
const request = jest.fn(() => new Promise<Response>(() => {}));

let stop: () => void;

async function watch(network: NativeNetwork) {
  const states: NetworkState[] = [];
  announceNetwork(network);
  stop = watchNetwork((state) => states.push(state));
  await advance();
  return states;
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = request;
});

afterEach(() => stop());

describe.each(['ios', 'android'] as const)('the network on %s', (os) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', os));

  it('sends no reachability request', async () => {
    await watch({ route: 'wifi', hasInternet: true, wifi: site });
    await advance(5 * 60_000);
    expect(request).not.toHaveBeenCalled();
  });

  it.each<[string, NativeNetwork, boolean, object | null]>([
    ['Wi-Fi with internet', { route: 'wifi', hasInternet: true, wifi: site }, true, siteSubnet],
    ['Wi-Fi without internet', { route: 'wifi', wifi: site }, true, siteSubnet],
    ['Wi-Fi with no default route', { route: 'none', wifi: site }, true, siteSubnet],
    ['Wi-Fi beside mobile data', { route: 'cellular', wifi: site }, true, siteSubnet],
    ['Wi-Fi under a VPN', { route: 'vpn', wifi: site }, true, siteSubnet],
    ['mobile data alone', { route: 'cellular', hasInternet: true }, true, null],
    ['a state not yet known', { route: 'unknown' }, true, null],
    ['a connection not yet known', { route: 'wifi', isConnected: null }, true, null],
    ['no network', { route: 'none' }, false, null],
    ['a zero address', { route: 'none', wifi: { ...site, ipAddress: '0.0.0.0' } }, false, null],
    ['a null address', { route: 'wifi', wifi: { ...site, ipAddress: null } }, true, null],
    ['a zero netmask', { route: 'wifi', wifi: { ...site, subnet: '0.0.0.0' } }, true, null],
    ['no netmask', { route: 'wifi', wifi: { ipAddress: site.ipAddress } }, true, null],
  ])('describes %s', async (_name, network, online, wifi) => {
    expect(await watch(network)).toEqual([{ online, wifi, fingerprint: expect.any(String) }]);
    expect(currentWifi()).toEqual(wifi);
  });

  it('gives each network its own fingerprint', async () => {
    const states = await watch({ route: 'wifi', wifi: site });
    const changes: NativeNetwork[] = [
      { route: 'wifi', wifi: { ...site, ipAddress: '192.0.2.8' } },
      { route: 'wifi', wifi: { ...site, bssid: '00:00:5e:00:53:01' } },
      { route: 'vpn', wifi: site },
      { route: 'cellular' },
      { route: 'none' },
    ];
    for (const network of changes) {
      announceNetwork(network);
      await advance();
    }
    expect(new Set(states.map((state) => state.fingerprint)).size).toBe(6);
  });

  it('stays quiet when only signal strength or internet access changes', async () => {
    const states = await watch({ route: 'wifi', wifi: { ...site, strength: 90 } });
    announceNetwork({ route: 'wifi', hasInternet: true, wifi: { ...site, strength: 20 } });
    await advance(10_000);
    expect(states).toHaveLength(1);
  });

  it('stays quiet when mobile data comes and goes beside one Wi-Fi', async () => {
    const states = await watch({ route: 'cellular', hasInternet: true, wifi: site });
    for (const route of ['none', 'cellular', 'unknown', 'wifi'] as const) {
      announceNetwork({ route, wifi: site });
      await advance(5000);
    }
    expect(states).toHaveLength(1);
  });

  it('notices a hotspot that is joined with no event', async () => {
    const states = await watch({ route: 'cellular', hasInternet: true });
    setNetwork({ route: 'cellular', hasInternet: true, wifi: site });
    await advance(3000);
    expect(states.map((state) => state.wifi)).toEqual([null, siteSubnet]);
  });

  it('looks again on return from the background', async () => {
    const states = await watch({ route: 'none' });
    setNetwork({ route: 'wifi', wifi: site });
    const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    onAppState('active');
    await advance();
    expect(states.map((state) => state.online)).toEqual([false, true]);
  });

  it('reports nothing once stopped, not even a change already under way', async () => {
    const states = await watch({ route: 'none' });
    announceNetwork({ route: 'wifi', wifi: site });
    stop();
    await advance(10_000);
    expect(states).toHaveLength(1);
    expect(jest.getTimerCount()).toBe(0);
  });
});
