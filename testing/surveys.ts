import { setMaxListeners } from 'node:events';
import { ConnectionPool } from '@/modbus/pool';
import { Survey } from '@/survey/survey';
import { StandInDevice } from '@tools/stand-in/device';
import { StandInNetwork } from '@tools/stand-in/network';
import { standInFor } from '@tools/stand-in/planned-device';
import { overPoorLink, POOR_WIFI } from '@tools/stand-in/poor-link';
import { clocked } from './protocol';

setMaxListeners(0);

export const NETWORK = '10.0.0';
export const at = (last: number) => `${NETWORK}.${last}`;
const SETTINGS = {
  start: at(1),
  end: at(254),
  port: 502,
  unitId: 1,
  timeoutMs: 1000,
  concurrency: 32,
};

/** A /24 with a router and the `planned` devices, and a survey of it that has not started. */
export function surveyOf(planned = [], { wifiSeed, saved, ...changes } = {}) {
  const network = new StandInNetwork();
  network.addHost(at(1));
  const served = planned.map((each) => network.add(each.host, each.port, standInFor(each)));
  const add = (last, units, oddities = [], port = 502) => {
    served.push(network.add(at(last), port, new StandInDevice(units, oddities)));
    return served.at(-1);
  };
  const pool = new ConnectionPool(
    wifiSeed ? overPoorLink(network.openSocket, POOR_WIFI, wifiSeed) : network.openSocket
  );
  const settings = { ...SETTINGS, ...changes };
  const startedAt = Date.now();
  /** When each device was first listed, and first had its figures. */
  const [listedAt, readAt] = [{}, {}];
  let notedAt;
  const onChange = () => {
    if (notedAt !== undefined) return;
    notedAt = Date.now() - startedAt;
    process.nextTick(() => {
      for (const { key, overview } of survey.report.devices) {
        listedAt[key] ??= notedAt;
        if (overview) readAt[key] ??= notedAt;
      }
      notedAt = undefined;
    });
  };
  const survey = new Survey(pool, settings, { saved, ownHost: '10.0.1.2', onChange });

  async function run(work = survey.run()) {
    const [end, elapsedMs] = await clocked(work);
    expect(network.sockets.open).toBe(0);
    expect(served.flatMap(({ writes }) => writes)).toEqual([]);
    const { devices } = survey.report;
    const powers = Object.fromEntries(
      devices.map(({ key, overview }) => [key, overview?.parts[0]?.values.power?.exact])
    );
    const units = devices.map(({ target }) => target.unitId);
    const hostAt = (last) => survey.report.hosts.find(({ host }) => host === at(last));
    return { end, elapsedMs, powers, units, hostAt, listedAt, readAt, ...survey.report };
  }
  return { network, served, pool, survey, add, run };
}
