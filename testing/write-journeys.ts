// The steps that the tests of writes begin and end with.
import { choose, launch, tap, waitToSee } from './app';
import { t } from '@/i18n';
import {
  connect,
  controllable,
  HOST,
  install,
  openModel,
  plainRegisters,
  readRegisters,
  unlockPlus,
} from './journeys';

export const outcome = () => waitToSee(`\n${t.write.done}\n`);

export async function connectWithPlus(registers, unitId = 1) {
  const device = install({ [unitId]: registers });
  await launch();
  await unlockPlus();
  await connect(HOST, { unitId });
  return device;
}

export async function openControls() {
  const image = controllable();
  const device = await connectWithPlus(image);
  await openModel(123);
  return { image, device };
}

/** Holding register 0 of a generic device is on screen, and holds 1000. */
export async function openRegister(unitId = 1, format?: string) {
  const device = await connectWithPlus(plainRegisters(), unitId);
  await tap(t.device.registers);
  if (format) await choose(format);
  await readRegisters(0, 2);
  return device;
}
