import { DEFAULTS } from '@/discovery/input';
import { listHosts } from '@/discovery/range';
import type { SitePlan } from './site';

export const SUBNET = { start: '127.0.8.1', end: '127.0.8.254' };
const LATE_DEVICE = '127.0.8.253';
const OTHER_DEVICES = 4;
const REFUSING_HOSTS = 10;

export interface SubnetPlan extends SitePlan {
  silentHosts: string[];
  refusingHosts: string[];
}

/** Park and Miller's generator, so that a seed gives the same layout everywhere. */
function shuffled(hosts: string[], seed: number): string[] {
  let state = seed;
  return hosts
    .map((host) => ({ host, rank: (state = (state * 48271) % 0x7fffffff) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ host }) => host);
}

/** A /24 with five devices, one of them at .253, ten hosts that refuse, and silence elsewhere. */
export function subnetPlan(seed: number): SubnetPlan {
  const hosts = shuffled(
    listHosts(SUBNET).filter((host) => host !== LATE_DEVICE),
    seed
  );
  const deviceHosts = [...hosts.splice(-OTHER_DEVICES), LATE_DEVICE];
  return {
    devices: deviceHosts.map((host) => ({ host, port: DEFAULTS.port })),
    refusingHosts: hosts.splice(-REFUSING_HOSTS),
    silentHosts: hosts,
  };
}
