// A site with many devices, for the tests of Watch and Share.
import { pass, tap } from './app';
import { act } from '@testing-library/react-native';
import { t } from '@/i18n';
import { connect } from '@/services/device/connect.service';
import { TARGET } from './protocol';

/** Saves units of the usual host as Connect does, without a trip through the screens for each. */
export async function saveUnits(unitIds: number[]): Promise<void> {
  for (const unitId of unitIds) {
    await act(() => void connect({ ...TARGET, unitId }, {}));
    await pass(10);
  }
}

/** Watches from Home for one round. */
export async function readSite(): Promise<void> {
  await tap(t.watch.start);
  await pass(1000);
  await tap(t.watch.stop);
}
