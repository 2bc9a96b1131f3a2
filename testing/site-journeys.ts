// A site with many devices, for the tests of Check all and Share.
import { pass } from './app';
import { act } from '@testing-library/react-native';
import { connect } from '@/services/device/connect.service';
import { TARGET } from './protocol';

/** Saves units of the usual host as Connect does, without a trip through the screens for each. */
export async function saveUnits(unitIds: number[]): Promise<void> {
  for (const unitId of unitIds) {
    await act(() => void connect({ ...TARGET, unitId }, {}));
    await pass(10);
  }
}
