import { createStore } from 'zustand';
import { OtherDevice } from '@/session/errors';
import { findDevice, useDevices } from '@/stores/devices.store';
import { Cancelled, ignoreCancelled } from '@/utils/async';
import { repeat } from '@/utils/loops';
import { wasDenied } from '../app/network.service';

export const MAX_FAILURES = 3;

export type Reader<Value> = (signal: AbortSignal, isManual: boolean) => Promise<Value>;

export interface PollState<Value> {
  state: 'stopped' | 'running' | 'paused' | 'error';
  intervalMs: number;
  isReading: boolean;
  lastValue: Value | null;
  readAt: number | null;
  /** From the latest read. */
  lastError: unknown;
  /** False while `lastValue` is from before a failure, a pause or this screen's opening. */
  isCurrent: boolean;
}

/** Reads one thing from one device, once or at an interval, with never two reads at a time. */
export class Poll<Value> {
  readonly store = createStore<PollState<Value>>(() => ({
    state: 'stopped',
    intervalMs: 0,
    isReading: false,
    lastValue: null,
    readAt: null,
    lastError: null,
    isCurrent: false,
  }));
  private reader: Reader<Value> | null = null;
  private reading?: AbortController;
  private loop?: AbortController;
  private failures = 0;
  private isActive = false;

  constructor(
    readonly deviceId: string,
    intervalMs: number
  ) {
    this.store.setState({ intervalMs });
  }

  /** What the last reader gave is dropped. `earlier` shows, as old, until this one has read. */
  setReader(reader: Reader<Value> | null, earlier?: { value: Value; readAt: number }): void {
    this.abort();
    this.reader = reader;
    this.failures = 0;
    this.store.setState(({ state }) => ({
      state: state === 'error' ? 'stopped' : state,
      lastValue: earlier?.value ?? null,
      readAt: earlier?.readAt ?? null,
      lastError: null,
      isCurrent: false,
    }));
    void this.read(false);
  }

  /** Reads at once and lets polling run. Returns the way to pause it, which the device's deletion also does. */
  activate(): () => void {
    const deactivate = (): void => {
      unsubscribe();
      this.isActive = false;
      this.abort();
      this.store.setState({ isCurrent: false });
      this.schedule(this.isPolling && findDevice(this.deviceId) !== undefined);
    };
    const unsubscribe = useDevices.subscribe(() => findDevice(this.deviceId) ?? deactivate());
    this.isActive = true;
    if (this.isPolling) this.schedule(true);
    else void this.read(false);
    return deactivate;
  }

  setPolling(isOn: boolean): void {
    this.failures = 0;
    this.schedule(isOn);
  }

  setIntervalMs(intervalMs: number): void {
    this.store.setState({ intervalMs });
    if (this.isPolling) this.schedule(true);
  }

  /** Does nothing while a read is running, which is how a tick is skipped. */
  async read(isManual = true): Promise<void> {
    if (!this.reader || this.reading || !this.isActive) return;
    const reading = (this.reading = new AbortController());
    this.store.setState({ isReading: true });
    let outcome: Partial<PollState<Value>> = {};
    try {
      outcome = {
        lastValue: await this.reader(reading.signal, isManual),
        readAt: Date.now(),
        lastError: null,
        isCurrent: true,
      };
    } catch (error) {
      if (!(error instanceof Cancelled)) outcome = { lastError: error, isCurrent: false };
      // The last value may be the newcomer's already.
      if (error instanceof OtherDevice) outcome = { ...outcome, lastValue: null, readAt: null };
    }
    if (reading.signal.aborted) return;
    this.reading = undefined;
    this.failures = outcome.lastError ? this.failures + 1 : 0;
    // A refused permission lasts until the user has been to the phone's settings.
    if (this.isPolling && (this.failures >= MAX_FAILURES || wasDenied(outcome.lastError))) {
      this.loop?.abort();
      outcome.state = 'error';
    } else if (this.store.getState().state === 'error') {
      // This read was asked for by hand, so its result replaces "Polling stopped".
      outcome.state = 'stopped';
    }
    this.store.setState({ ...outcome, isReading: false });
  }

  private get isPolling(): boolean {
    const { state } = this.store.getState();
    return state === 'running' || state === 'paused';
  }

  private schedule(isOn: boolean): void {
    this.loop?.abort();
    const { intervalMs, state } = this.store.getState();
    if (isOn) this.store.setState({ state: this.isActive ? 'running' : 'paused' });
    else if (state !== 'error') this.store.setState({ state: 'stopped' });
    if (!isOn || !this.isActive) return;
    const { signal } = (this.loop = new AbortController());
    repeat(() => this.read(false), { everyMs: intervalMs, signal }).catch(ignoreCancelled);
  }

  private abort(): void {
    this.reading?.abort();
    this.reading = undefined;
    this.store.setState({ isReading: false });
  }
}
