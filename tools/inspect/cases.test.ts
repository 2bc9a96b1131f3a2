import { CASE_RESULTS } from '@testing/case-results';
import { loadCases, REFERENCE_CASES, unitsOfCase } from '../stand-in/cases';
import { StandInDevice } from '../stand-in/device';
import { jsonOver } from './test-host';

const HOST = '127.0.8.10';
const cases = loadCases();

if (cases.length === 0) {
  console.warn(`Skipping the reported situations: there are none in ${REFERENCE_CASES}`);
  it.skip('each reported situation gives its right result', () => {});
} else {
  // Most of their time is the rest that a dongle needs between requests.
  test.concurrent.each(cases)('$name gives its right result', async (situation) => {
    const ports = { [`${HOST}:502`]: new StandInDevice(unitsOfCase(situation)) };
    const [line] = await jsonOver(
      ports,
      'connect',
      HOST,
      `--unit=${situation.unitId}`,
      '--overview'
    );
    const { parts, flow, lacks } = CASE_RESULTS[situation.name];
    expect(line.overview).toMatchObject(parts);
    expect(line.flow).toEqual(flow);
    const roles = line.overview.flatMap(({ values }) => Object.keys(values));
    expect(roles.filter((role) => lacks?.test(role))).toEqual([]);
  });
}
