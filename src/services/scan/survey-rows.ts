import { causeOf } from '@/discovery/checks/causes';
import { identityIn } from '@/discovery/identify/inspect';
import type { Endpoint } from '@/modbus/socket';
import { findingsOf, type SiteFinding } from '@/overview/site/findings';
import type { SiteDevice } from '@/overview/site/site-device';
import type { SurveyState } from '@/stores/survey.store';
import { NO_IDENTITY, type Identity } from '@/sunspec/identity';
import type { SurveyedDevice, SurveyedHost } from '@/survey/report';
import { siteDevicesOf } from '@/survey/site-devices';
import type { Device } from '@/types/device.types';
import { groupBy } from '@/utils/group';
import { isSavedAt, savedAs } from '../device/matching';

/** An inverter with its meter and battery is no gateway, and each is worth a row. */
const FEWEST_BEHIND_GATEWAY = 4;

export interface ListedDevice extends SiteDevice {
  found: SurveyedDevice;
  identity: Identity;
  /** The saved device that it is, at this address or another. */
  saved?: Device;
  trouble?: SiteFinding;
}

/** One row, or a gateway's row with those that it opens to. */
export type Entry = { key: string } & (
  | { kind: 'device'; device: ListedDevice }
  | { kind: 'gateway'; endpoint: Endpoint; devices: ListedDevice[] }
  /** It has no device yet. */
  | { kind: 'host'; host: SurveyedHost }
);

export const isSavedHere = ({ saved, found }: ListedDevice): boolean =>
  saved !== undefined && isSavedAt(saved, found.target);

/** With the most urgent trouble first, and the rest in the order given. */
export function listDevices(found: readonly SurveyedDevice[], saved: Device[]): ListedDevice[] {
  const matches = savedAs(saved, found);
  const listed = siteDevicesOf(found).map((each, index): ListedDevice => ({
    ...each,
    saved: matches[index],
    identity: identityIn(each.found.finding) ?? matches[index]?.identity ?? NO_IDENTITY,
  }));
  const troubles = new Map(findingsOf(listed).map((each, rank) => [each.deviceId, { each, rank }]));
  const rankOf = ({ id }: ListedDevice): number => troubles.get(id)?.rank ?? troubles.size;
  return listed
    .map((device) => ({ ...device, trouble: troubles.get(device.id)?.each }))
    .sort((a, b) => rankOf(a) - rankOf(b));
}

export const inUnitOrder = (devices: ListedDevice[]): ListedDevice[] =>
  [...devices].sort((a, b) => a.found.target.unitId - b.found.target.unitId);

/** A gateway stands where the first of its devices would. */
function entriesOf(devices: ListedDevice[]): Entry[] {
  const keyOf = ({ found: { target } }: ListedDevice): string => `${target.host}:${target.port}`;
  const behind = groupBy(devices, keyOf);
  return devices.flatMap((device): Entry[] => {
    const [key, all] = [keyOf(device), behind.get(keyOf(device)) ?? []];
    if (all.length < FEWEST_BEHIND_GATEWAY) return [{ kind: 'device', key: device.id, device }];
    if (all[0] !== device) return [];
    return [{ kind: 'gateway', key, endpoint: device.found.target, devices: inUnitOrder(all) }];
  });
}

export interface SurveyRows {
  found: Entry[];
  /** Hosts with an open port that gave no Modbus. */
  silent: SurveyedHost[];
  /** Hosts with no open port: a router, a printer, or an inverter whose Modbus is off. */
  closed: SurveyedHost[];
}

const isClosed = ({ failure }: SurveyedHost): boolean =>
  failure !== null && causeOf(failure.fault) === 'refused';

type Findings = Pick<SurveyState, 'hosts' | 'devices'>;

function hostsWithoutDevice({ hosts, devices }: Findings): SurveyedHost[] {
  const withDevice = new Set(devices.map(({ target }) => target.host));
  return hosts.filter(({ host }) => !withDevice.has(host));
}

/** The saved devices that have answered, since the survey began, on a host where it found none. */
export function reachedSince(survey: SurveyState, saved: Device[]): Device[] {
  const ended = hostsWithoutDevice(survey).filter(({ state }) => state !== 'looking');
  return saved.filter(
    ({ connection, lastSeen }) =>
      lastSeen > survey.startedAt && ended.some(({ host }) => host === connection.host)
  );
}

export function surveyRowsOf(survey: Findings, saved: Device[]): SurveyRows {
  const empty = hostsWithoutDevice(survey);
  const isHopeful = (host: SurveyedHost): boolean =>
    host.speaksModbus || (host.state !== 'done' && !isClosed(host));
  const without = empty.filter((host) => !isHopeful(host) && host.state !== 'looking');
  return {
    found: [
      ...entriesOf(listDevices(survey.devices, saved)),
      ...empty.filter(isHopeful).map((host): Entry => ({ kind: 'host', key: host.host, host })),
    ],
    silent: without.filter((host) => !isClosed(host)),
    closed: without.filter(isClosed),
  };
}
