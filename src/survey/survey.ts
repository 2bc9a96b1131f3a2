import { countHosts, fallbackPortsOf, targetsOf, type ScanSettings } from '@/discovery/scan/range';
import { scan, type ScanEnd, type ScanProgress } from '@/discovery/scan/scan';
import { speaksModbus, type ScanResult } from '@/discovery/scan/scan-result';
import { addressToNumber } from '@/discovery/subnet';
import type { Landmark } from '@/discovery/units/landmarks';
import type { ConnectionPool } from '@/modbus/pool';
import type { Target } from '@/modbus/target';
import { keyOf, type SurveyedDevice, type SurveyedHost, type SurveyReport } from './report';

/** Where a device of the site was last reached, and what it answers if it has no SunSpec. */
export interface SavedUnit {
  target: Target;
  landmark?: Landmark;
}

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
  private addresses: ScanProgress;
  private readonly hosts = new Map<string, SurveyedHost>();
  private readonly devices = new Map<string, SurveyedDevice>();

  constructor(
    private readonly pool: ConnectionPool,
    private readonly settings: ScanSettings,
    private readonly options: SurveyOptions
  ) {
    this.addresses = { total: countHosts(settings), reached: 0, probed: 0, repeat: null };
  }

  get report(): SurveyReport {
    const hosts = [...this.hosts.values()].sort(
      (a, b) => addressToNumber(a.host) - addressToNumber(b.host)
    );
    const devices = hosts.flatMap(({ host }) => this.devices.get(host) ?? []);
    return { addresses: this.addresses, hosts, devices };
  }

  /** Resolves once every socket is closed, also when it is cancelled. */
  run(signal?: AbortSignal): Promise<ScanEnd> {
    return this.scan(targetsOf(this.settings), signal);
  }

  /** Carries on with an `unfinished` host, to its end. It may run beside `run`. */
  keepSearching(host: string, signal?: AbortSignal): Promise<ScanEnd> {
    return this.scan(targetsOf({ ...this.settings, start: host, end: host }), signal);
  }

  private scan(targets: Target[], signal?: AbortSignal): Promise<ScanEnd> {
    const { saved = [], onChange } = this.options;
    const refusal = { kind: 'failed', fault: { kind: 'connect', reason: 'refused' } } as const;
    return scan(this.pool, targets, {
      concurrency: this.settings.concurrency,
      otherPorts: fallbackPortsOf(this.settings.port),
      adjust: (target) =>
        saved.find((unit) => keyOf(unit.target) === keyOf(target))?.target ?? target,
      signal,
      onResult: (result) => this.note(result),
      onRefused: (target) => this.note({ target, latencyMs: null, inspection: refusal }),
      onProgress: (progress) => {
        this.addresses = progress;
        onChange();
      },
    });
  }

  private note(result: ScanResult): void {
    const { target, inspection, latencyMs } = result;
    const { host } = target;
    const failure = inspection.kind === 'failed' ? { target, fault: inspection.fault } : null;
    const state = 'done';
    this.hosts.set(host, {
      host,
      state,
      speaksModbus: speaksModbus(result),
      failure,
      unitsLeft: [],
    });
    if (inspection.kind !== 'failed') {
      const found = { key: keyOf(target), target, finding: inspection, latencyMs };
      this.devices.set(host, { ...found, seenAt: Date.now(), state: 'unread', overview: null });
    }
    this.options.onChange();
  }
}
