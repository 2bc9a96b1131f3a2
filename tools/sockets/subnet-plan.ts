import { DEFAULTS } from '@/discovery/input';
import { listHosts } from '@/discovery/scan/range';
import { POOR_WIFI } from '../stand-in/poor-link';
import { shuffled } from '../stand-in/random';
import { FAR_SUBNET } from './delayed-link';
import type { SitePlan } from './site';

export const SUBNET = { start: '127.0.8.1', end: '127.0.8.254' };
const LATE_DEVICE = '127.0.8.253';
const OTHER_DEVICES = 4;
const REFUSING_HOSTS = 10;
const POOR_WIFI_DEVICES = 40;
/** With its Common model, an inverter of 17 models. */
const INVERTER_MODELS = [
  103, 120, 121, 122, 123, 124, 126, 127, 128, 131, 132, 160, 129, 130, 203, 802,
];

export interface SubnetPlan extends SitePlan {
  silentHosts: string[];
  refusingHosts: string[];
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

/** A /24 across poor Wi-Fi: a router at .1 that refuses, 40 inverters, and silence elsewhere. */
export function poorWifiPlan(seed: number): SitePlan {
  const hosts = shuffled(listHosts(FAR_SUBNET).slice(1), seed);
  const devices = hosts
    .splice(-POOR_WIFI_DEVICES)
    .map((host) => ({ host, port: DEFAULTS.port, modelIds: INVERTER_MODELS }));
  return { link: POOR_WIFI, devices, silentHosts: hosts };
}
