import { countHosts, type ScanSettings } from '@/discovery/scan/range';
import type { ScanEnd } from '@/discovery/scan/scan';
import { markerAt } from '@/discovery/units/landmarks';
import { useDevices } from '@/stores/devices.store';
import { useEnvironment } from '@/stores/environment.store';
import { isSurveying, useSurvey } from '@/stores/survey.store';
import type { Interruption, SurveyState } from '@/stores/survey.store';
import type { SurveyedDevice } from '@/survey/report';
import { Survey, type SavedUnit } from '@/survey/survey';
import type { Device } from '@/types/device.types';
import { ignoreCancelled } from '@/utils/async';
import { denial, onLocalNetwork, pool, wasDenied, withinEpoch } from '../app/network.service';
import { landmarkOf } from '../device/landmark';
import { perSite } from '../site/runtime';
import { addFindings } from './findings.service';

const UPDATE_INTERVAL_MS = 100;

type Job = (signal: AbortSignal) => Promise<ScanEnd>;

function savedUnitOf(device: Device): SavedUnit {
  const { base } = device.listing;
  return {
    target: device.connection,
    landmark: base === null ? landmarkOf(device) : markerAt(base),
  };
}

/** Runs one survey on the phone, and hands its news to the store at most ten times a second. */
class SurveyRun {
  store = useSurvey.current();
  private survey?: Survey;
  private controller = new AbortController();
  private jobs = 0;
  private timer?: ReturnType<typeof setTimeout>;
  private published = new Map<string, SurveyedDevice>();

  start(settings: ScanSettings): Promise<void> {
    return this.perform((signal) => {
      this.survey = new Survey(pool, settings, {
        saved: useDevices.getState().devices.map(savedUnitOf),
        ownHost: useEnvironment.getState().wifi?.address,
        onChange: () => void (this.timer ??= setTimeout(() => this.publish(), UPDATE_INTERVAL_MS)),
      });
      return this.survey.run(signal);
    });
  }

  async keepSearching(host: string): Promise<void> {
    const { survey } = this;
    if (survey) await this.perform((signal) => survey.keepSearching(host, signal));
  }

  /** Keeps what was found. The sockets close behind it. */
  stop(interruption: Interruption | null): void {
    if (this.jobs === 0) return;
    const { controller } = this;
    [this.controller, this.jobs] = [new AbortController(), 0];
    controller.abort();
    this.publish({ state: 'cancelled', interruption });
  }

  /** For a run that another replaces, so that its last news does not reach the new list. */
  discard(): void {
    this.stop(null);
    this.survey = undefined;
  }

  private async perform(job: Job): Promise<void> {
    const { signal } = this.controller;
    const stop = (why: Interruption | null): void => void (signal.aborted || this.stop(why));
    const attempt: Job = async (spell) => {
      spell.addEventListener('abort', () =>
        stop(useEnvironment.getState().isForeground ? 'network' : 'background')
      );
      const end = await job(spell);
      if (end === 'denied') throw denial();
      return end;
    };
    this.jobs++;
    this.store.setState({ state: 'running', interruption: null });
    try {
      const end = await onLocalNetwork(() => withinEpoch(signal, attempt), signal);
      if (end === 'no-route') stop(end);
      if (signal.aborted || --this.jobs > 0) return;
      const { probed, total } = this.survey?.report.addresses ?? {};
      const state = probed === total ? 'done' : 'cancelled';
      this.publish({ state, isUnanswered: end === 'unanswered' });
    } catch (error) {
      stop(wasDenied(error) ? 'denied' : null);
      if (!wasDenied(error)) ignoreCancelled(error);
    }
  }

  private publish(change: Partial<SurveyState> = {}): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { devices = [], ...progress } = this.survey?.report ?? {};
    // Only what has changed, since a search of units may know better of the rest.
    const news = devices.filter((device) => this.published.get(device.key) !== device);
    const listed = new Map(devices.map((device) => [device.key, device]));
    const standing = this.store
      .getState()
      .devices.filter(({ key }) => listed.has(key) || !this.published.has(key));
    const isAnyTakenBack = standing.length < this.store.getState().devices.length;
    this.published = listed;
    addFindings(this.store, news, {
      ...progress,
      ...change,
      ...(isAnyTakenBack && { devices: standing }),
    });
  }
}

const latest = perSite((): { run?: SurveyRun } => ({}));

/** Ends any survey that is running. `devices` stay listed until they are found again. */
export function startSurvey(
  settings: ScanSettings,
  devices: readonly SurveyedDevice[] = []
): Promise<void> {
  latest().run?.discard();
  const run = (latest().run = new SurveyRun());
  const blank = run.store.getInitialState();
  const addresses = { ...blank.addresses, total: countHosts(settings) };
  run.store.setState({ ...blank, settings, startedAt: Date.now(), addresses, devices });
  return run.start(settings);
}

export const stopSurvey = (): void => latest().run?.stop(null);

export async function keepSearching(host: string): Promise<void> {
  await latest().run?.keepSearching(host);
}

/** Saving can end in "This is a new site", and then the survey belongs to that one. */
export async function takingSurveyAlong<T>(save: () => Promise<T>): Promise<T> {
  const [{ run }, left] = [latest(), useSurvey.current()];
  const wasRunning = isSurveying(left.getState());
  const saved = await save();
  const [store, state] = [useSurvey.current(), left.getState()];
  if (store === left) return saved;
  if (wasRunning && state.settings) {
    void startSurvey(state.settings, state.devices);
  } else {
    store.setState(state);
    latest().run = run && Object.assign(run, { store });
  }
  return saved;
}
