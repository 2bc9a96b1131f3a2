import type { CloseMode, Endpoint, OpenSocket } from '@/modbus/socket';
import type { Session, StandInDevice } from './device';
import { parseRequest } from './wire';

/** TCP backs off, so it sends stuck bytes again only some seconds after the link is back. */
export const RESEND_MS = 3000;

/** Hosts held in memory. An unknown address is silent; a known host refuses its other ports. */
export class StandInNetwork {
  /** Every connect that was tried, while `keepsAttempts` is on. */
  readonly attempts: Endpoint[] = [];
  readonly sockets = { open: 0, mostAtOnce: 0 };
  keepsAttempts = true;
  /** The time that a connect or a reply takes. At 0 no timer is used. */
  latencyMs = 0;
  /** Fails every connect as a phone does that may not use the local network. */
  isDenied = false;
  private readonly hosts = new Map<string, Map<number, StandInDevice>>();
  private downUntil = -Infinity;
  private outageAtWriteMs = 0;

  /** A host with no port open. */
  addHost(host: string): Map<number, StandInDevice> {
    const ports = this.hosts.get(host) ?? new Map<number, StandInDevice>();
    this.hosts.set(host, ports);
    return ports;
  }

  add(host: string, port: number, device: StandInDevice): StandInDevice {
    const ports = this.addHost(host);
    ports.get(port)?.hangUpAll();
    ports.set(port, device);
    return device;
  }

  /** The host falls silent. */
  remove(host: string): void {
    this.hosts.get(host)?.forEach((device) => device.hangUpAll());
    this.hosts.delete(host);
  }

  /** Connects get no answer for `ms`, and what is sent is stuck until an abortive close drops it. */
  outage(ms: number): void {
    this.downUntil = Date.now() + ms;
  }

  /** The outage begins just as the next Modbus TCP write leaves. */
  outageAtNextWrite(ms: number): void {
    this.outageAtWriteMs = ms;
  }

  private get isDown(): boolean {
    return Date.now() < this.downUntil;
  }

  readonly openSocket: OpenSocket = ({ host, port }, _timeoutMs, events) => {
    if (this.keepsAttempts) this.attempts.push({ host, port });
    this.sockets.mostAtOnce = Math.max(this.sockets.mostAtOnce, ++this.sockets.open);
    let session: Session | undefined;
    let isOver = false;
    let closeMode: CloseMode = 'orderly';
    const stuck: Uint8Array[] = [];

    const finish = (): void => {
      if (!isOver) this.sockets.open--;
      isOver = true;
    };
    const later = (action: () => void): void => {
      const run = (): void => void (isOver || action());
      if (this.latencyMs > 0) setTimeout(run, this.latencyMs);
      else void Promise.resolve().then(run);
    };
    const hangUp = (): void =>
      later(() => {
        finish();
        events.onEnd();
      });

    later(() => {
      const ports = this.isDown ? undefined : this.hosts.get(host);
      const device = ports?.get(port);
      const admission = this.isDenied
        ? 'refuse'
        : (device?.admit() ?? (ports ? 'refuse' : 'ignore'));
      if (admission === 'ignore') return;
      if (admission === 'refuse') {
        finish();
        return events.onFailure(this.isDenied ? 'denied' : 'refused');
      }
      if (admission === 'accept-and-drop') hangUp();
      else session = device?.accept({ send: (bytes) => later(() => events.onData(bytes)), hangUp });
      events.onOpen();
    });

    const resend = (): void => {
      stuck.splice(0).forEach((bytes) => session?.receive(bytes));
      if (isOver) session?.end(true);
    };

    return {
      write: (bytes, mode = closeMode) => {
        if (isOver) return;
        closeMode = mode;
        if (this.outageAtWriteMs && parseRequest(Buffer.from(bytes)).values) {
          this.outage(this.outageAtWriteMs);
          this.outageAtWriteMs = 0;
        }
        if (!this.isDown && stuck.length === 0) return session?.receive(bytes);
        if (stuck.push(bytes) === 1) setTimeout(resend, this.downUntil - Date.now() + RESEND_MS);
      },
      close: async (mode = closeMode) => {
        finish();
        if (mode === 'abortive') stuck.length = 0;
        if (stuck.length === 0) session?.end(mode !== 'abortive');
      },
    };
  };
}
