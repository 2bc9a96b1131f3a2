import { CHECK_EVERY_MS, LinkWatch } from '@/discovery/scan/link-watch';
import { targetsOf, type ScanSettings } from '@/discovery/scan/range';
import { isComplete, scan, type ScanEnd, type ScanProgress } from '@/discovery/scan/scan';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { ignoreCancelled, sleep, throwIfCancelled, withController } from '@/utils/async';
import { firstTarget, HostSurvey, savedAt, type HostContext } from './host-survey';
import type { SavedUnit } from './port-survey';
import type { SurveyReport } from './report';
import { Sockets } from './sockets';

export type { SavedUnit };

/** Leaves the last device that is found the time to be read within a minute. */
const SURVEY_TIME_MS = 53000;

export interface SurveyOptions {
  /** Asked first, with the timeout, pause and framing that they are known to need. */
  saved?: readonly SavedUnit[];
  /** The phone's address, which answers without a network. */
  ownHost?: string;
  /** `report` has changed. Called often, so a screen should gather the calls. */
  onChange(): void;
}

/** Finds every device in a range of addresses, and reads its overview. It only reads. */
export class Survey {
  private readonly context: HostContext;
  /** What was typed, for each address of the range in order. */
  private readonly targets: Map<string, Target>;
  private readonly hosts = new Map<string, HostSurvey>();
  private addresses: ScanProgress;

  constructor(
    pool: ConnectionPool,
    private readonly settings: ScanSettings,
    private readonly options: SurveyOptions
  ) {
    const { saved = [], ownHost, onChange } = options;
    const [link, sockets] = [new LinkWatch(pool, ownHost), new Sockets(settings.concurrency)];
    this.context = { pool, link, sockets, saved, onChange };
    this.targets = new Map(targetsOf(settings).map((target) => [target.host, target]));
    this.addresses = { total: this.targets.size, reached: 0, probed: 0, repeat: null };
  }

  get report(): SurveyReport {
    const hosts = [...this.targets.keys()]
      .flatMap((host) => this.hosts.get(host) ?? [])
      .filter(({ isThere }) => isThere);
    return {
      addresses: this.addresses,
      hosts: hosts.map(({ report }) => report),
      devices: hosts.flatMap(({ devices }) => devices.listed),
    };
  }

  /** Resolves once every socket is closed, also when it is cancelled. */
  async run(signal?: AbortSignal): Promise<ScanEnd> {
    const endsBy = Date.now() + SURVEY_TIME_MS;
    const end = await withController(signal, async (controller) => {
      const jobs: Promise<unknown>[] = [];
      const begin = (host: HostSurvey): void => {
        jobs.push(host.run(controller.signal, { endsBy }).catch(ignoreCancelled));
      };
      try {
        const scanEnd = await this.scanAddresses(begin, controller.signal);
        if (!isComplete(scanEnd)) return scanEnd;
        this.silentHostsSavedOnOtherPorts().forEach(begin);
        const hostsDone = Promise.all(jobs);
        jobs.push(this.watchLink(controller.signal).catch(ignoreCancelled));
        await hostsDone;
        return await this.conclusion([...this.hosts.values()], scanEnd, controller.signal);
      } finally {
        controller.abort();
        await Promise.all(jobs);
        for (const host of this.hosts.values()) if (!host.hasBegun) host.end();
      }
    }).catch(ignoreCancelled);
    return end ?? 'cancelled';
  }

  /** Carries on with an `unfinished` host, until every unit is asked. It may run beside `run`. */
  async keepSearching(address: string, signal?: AbortSignal): Promise<ScanEnd> {
    const host = this.hosts.get(address);
    if (host?.report.state !== 'unfinished') return 'done';
    const end = host
      .run(signal, { asksEveryUnit: true })
      .then(() => this.conclusion([host], 'done', signal));
    return (await end.catch(ignoreCancelled)) ?? 'cancelled';
  }

  private hostAt(address: string): HostSurvey | undefined {
    const typed = this.targets.get(address);
    if (typed && !this.hosts.has(address))
      this.hosts.set(address, new HostSurvey(this.context, typed));
    return this.hosts.get(address);
  }

  /** A firewall may drop the typed port, and leave open the one that a device was saved on. */
  private silentHostsSavedOnOtherPorts(): HostSurvey[] {
    return this.context.saved.flatMap(({ target: { host, port } }) =>
      port === this.settings.port || this.hosts.has(host) ? [] : (this.hostAt(host) ?? [])
    );
  }

  private scanAddresses(begin: (host: HostSurvey) => void, signal: AbortSignal): Promise<ScanEnd> {
    const { pool, link, sockets, saved, onChange } = this.context;
    const withHost = ({ host: address }: Target, note: (host: HostSurvey) => void): void => {
      const host = this.hostAt(address);
      if (!host) return;
      note(host);
      host.onChange();
    };
    return scan(pool, [...this.targets.values()], {
      concurrency: this.settings.concurrency,
      link,
      signal,
      adjust: (target) => firstTarget(saved, target),
      landmarkOf: (target) => savedAt(saved, target)[0]?.landmark,
      inTurn: (job, isShort) =>
        sockets.run(isShort ? 'short-connect' : 'long-connect', signal, job),
      onResult: (result) => withHost(result.target, ({ ownPort }) => ownPort.noteResult(result)),
      onExamined: (target) => withHost(target, begin),
      onRefused: (target) => {
        if (target.host === this.options.ownHost) return;
        withHost(target, ({ ownPort }) => ownPort.noteRefused());
        withHost(target, begin);
      },
      onProgress: (progress) => {
        this.addresses = progress;
        onChange();
      },
    }).finally(() => sockets.noteAddressesDone());
  }

  /** The checks of a mute host cannot tell a lost network by themselves. A sweep can. */
  private async watchLink(signal: AbortSignal): Promise<void> {
    const { link, sockets } = this.context;
    while ([...this.hosts.values()].some(({ isLooking }) => isLooking)) {
      await sockets.run('short-connect', signal, () => link.checkIfDue(signal));
      await sleep(CHECK_EVERY_MS, signal);
    }
  }

  private async conclusion(
    hosts: HostSurvey[],
    end: ScanEnd,
    signal?: AbortSignal
  ): Promise<ScanEnd> {
    throwIfCancelled(signal);
    const isInDoubt = hosts.some(({ report }) => report.state === 'unfinished');
    return isInDoubt && !(await this.context.link.holds(signal)) ? 'no-route' : end;
  }
}
