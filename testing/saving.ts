// Connects and saves as the screens do, without drawing them. Import this first.
import { phone, resetPhone } from './phone';
import { inspect } from '@/discovery/identify/inspect';
import { saveAllAsking, settled } from '@/hooks/connect/askAboutConflict';
import { rangeSource } from '@/points/range-source';
import { loadStoredData } from '@/services/app/lifecycle.service';
import { pool } from '@/services/app/network.service';
import { saveEntitlement } from '@/services/app/settings.service';
import { connect } from '@/services/device/connect.service';
import { readPoints } from '@/services/device/session.service';
import { leaveSite } from '@/services/site/runtime';
import { writeValue } from '@/services/write/write.service';
import { useDevices } from '@/stores/devices.store';
import { answerDialog, useOverlays } from '@/stores/overlays.store';
import { ignoreCancelled, sleep } from '@/utils/async';
import { StandInDevice } from '@tools/stand-in/device';
import { RegisterMap } from '@tools/stand-in/registers';
import { finish, HOST, TARGET } from './protocol';

export { phone };

export const wait = (ms: number) => finish(sleep(ms));

export async function startAfresh(): Promise<void> {
  await resetPhone();
  await loadStoredData();
  await saveEntitlement({ plus: true, purchaseId: '', unlockToken: '', verifiedAt: 0 });
}

export async function endRun(): Promise<void> {
  leaveSite();
  await finish(pool.releaseAll());
  await wait(120000);
}

/** One clock serves all tests of a file, since the pool remembers when it last closed. */
export function withFreshServices(): void {
  beforeAll(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));
  beforeEach(startAfresh);
  afterEach(endRun);
}

/** Puts a device on the network, in place of any at that address. */
export function serve(registers, quirks = [], host = HOST, port = 502): StandInDevice {
  const units = registers instanceof RegisterMap ? { 1: registers } : registers;
  return phone.network.add(host, port, new StandInDevice(units, quirks));
}

/** Runs `work`, and gives each dialog the answer with the label that `choose` gives. */
export async function answering<T>(work: () => Promise<T>, choose = (_labels: string[]) => '') {
  const questions = [];
  const stop = useOverlays.subscribe(({ dialog }) => {
    if (!dialog || questions.includes(dialog)) return;
    questions.push(dialog);
    const label = choose(dialog.answers.map((each) => each.label));
    answerDialog(dialog.answers.find((each) => each.label === label)?.value ?? null);
  });
  const result = await finish(work().catch(ignoreCancelled)).finally(stop);
  return { result, questions, asked: questions.map(({ title }) => title) };
}

/** Without a `label`, a question is cancelled. Recognition has ended when this returns. */
export async function connectTo(changes = {}, label = '', hints = {}) {
  const work = async () => settled(await connect({ ...TARGET, ...changes }, {}, hints));
  const { result, ...rest } = await answering(work, () => label);
  await wait(30000);
  return { id: result?.device?.id, ...rest };
}

/** What a survey would list at these addresses. */
export async function findAt(...places) {
  const found = [];
  for (const target of places.map((place) => ({ ...TARGET, ...place }))) {
    found.push({ target, finding: await finish(inspect(pool, target, { depth: 'full' })) });
  }
  return found.filter(({ finding }) => finding.kind !== 'failed');
}

export const saveFound = (found, label = '') =>
  answering(
    () => saveAllAsking(found),
    () => label
  );

export const storedDevices = () => phone.database.rows('devices');
export const openDevices = () => useDevices.getState().devices;

const register = (address: number) =>
  rangeSource({ table: 'holding', address, count: 1 }, 'uint16');

/** The reading, or the error. */
export const readRegister = (id: string, address = 0) =>
  finish(
    readPoints(id, register(address)).then(
      ([reading]) => reading,
      (error) => error
    )
  );

export function writeRegister(
  deviceId: string,
  reading,
  value: number,
  confirm = async () => true
) {
  const subject = { deviceId, source: register(reading.slot.start), reading, model: null };
  return finish(writeValue(subject, String(value), { confirm }));
}
