import type { FoundDevice } from '@/discovery/checks/checks';
import { identityBy, namedBy } from '@/discovery/identify/fingerprint';
import type { LinkEstimate } from '@/discovery/scan/link-estimate';
import type { SweptUnit } from '@/discovery/units/examiner';
import type { ConnectionPool } from '@/modbus/pool';
import { readFound, type ReadDevice } from './read-found';
import { keyOf, type SurveyedDevice } from './report';

const serialOf = ({ finding }: FoundDevice): string | null =>
  identityBy(finding.fingerprint)?.serial ?? null;

/** A gateway may answer function 43 itself. */
const isNameless = ({ fingerprint }: FoundDevice['finding']): boolean =>
  (namedBy(fingerprint) ?? 'fc43') === 'fc43';

/** The devices that one host has shown. */
export class HostDevices {
  private readonly devices = new Map<string, SurveyedDevice>();
  /** Ports that serve what another port does, as Huawei's 502 and 6607 can. */
  private readonly twinPorts = new Set<number>();
  private readonly swept = new Set<string>();

  constructor(
    private readonly pool: ConnectionPool,
    private readonly link: LinkEstimate,
    private readonly onChange: () => void
  ) {}

  /** One that may be the twin of another is held back until it has been read. */
  get listed(): SurveyedDevice[] {
    return [...this.devices.values()]
      .filter((device) => device.state !== 'reading' || this.onOtherPorts(device).length === 0)
      .sort((a, b) => a.target.port - b.target.port || a.target.unitId - b.target.unitId);
  }

  /** In the order in which they were found. */
  on(port: number): SurveyedDevice[] {
    return [...this.devices.values()].filter(({ target }) => target.port === port);
  }

  isTwinPort(port: number): boolean {
    return this.twinPorts.has(port) && this.on(port).length === 0;
  }

  /** A device that has been read knows more of itself than a later sighting, unless it is nameless. */
  add({ target, finding }: FoundDevice, latencyMs: number | null): void {
    const key = keyOf(target);
    const before = this.devices.get(key);
    const gainsSunSpec = finding.kind === 'sunspec' && before?.finding.kind === 'modbus';
    if (before?.state === 'read' && !gainsSunSpec) return;
    this.put({
      key,
      target,
      finding,
      latencyMs,
      seenAt: Date.now(),
      state: 'reading',
      overview: null,
    });
  }

  /** For a unit that a sweep has told from the absent ones. */
  addSwept(unit: SweptUnit): void {
    const key = keyOf(unit.target);
    this.swept.add(key);
    this.add(unit, unit.latencyMs);
    const device = this.devices.get(key);
    if (device?.mayBeEcho) this.put(device);
  }

  /** Takes back the nameless units of a port that turn out to be a gateway's way to refuse. */
  dropEchoes(port: number, isEcho: (unitId: number) => boolean): void {
    for (const { key, target, finding } of this.on(port)) {
      if (isNameless(finding) && isEcho(target.unitId)) this.drop(key);
    }
  }

  /** Reads the devices of a port that are in `state`. */
  async read(port: number, state: SurveyedDevice['state'], signal?: AbortSignal): Promise<void> {
    for (const device of this.on(port).filter((each) => each.state === state)) {
      const read = await this.readPatiently(device, signal);
      const serial = serialOf(read);
      if (serial !== null && this.onOtherPorts(device).some((each) => serialOf(each) === serial)) {
        this.twinPorts.add(device.target.port);
        this.drop(device.key);
        continue;
      }
      const seenAt = read.overview?.readAt ?? device.seenAt;
      this.put({ ...device, ...read, seenAt, state: read.overview ? 'read' : 'unread' });
    }
  }

  giveUpReading(): void {
    for (const device of this.devices.values()) {
      if (device.state === 'reading') this.put({ ...device, state: 'unread' });
    }
  }

  /** On poor Wi-Fi a reply is given the time to be resent, which the device itself does not need. */
  private async readPatiently(
    { target, finding }: FoundDevice,
    signal?: AbortSignal
  ): Promise<ReadDevice> {
    const patient = { ...target, timeoutMs: Math.max(target.timeoutMs, this.link.resendWaitMs) };
    const read = await readFound(
      this.pool,
      { target: patient, finding },
      signal,
      this.on(target.port)
    );
    return read.target === patient ? { ...read, target } : read;
  }

  private onOtherPorts({ target: own }: FoundDevice): SurveyedDevice[] {
    return [...this.devices.values()].filter(
      ({ target }) => target.unitId === own.unitId && target.port !== own.port
    );
  }

  private put(device: SurveyedDevice): void {
    const mayBeEcho = isNameless(device.finding) && !this.swept.has(device.key);
    this.devices.set(device.key, { ...device, mayBeEcho });
    this.onChange();
  }

  private drop(key: string): void {
    this.devices.delete(key);
    this.onChange();
  }
}
