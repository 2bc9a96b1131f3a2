import { t } from '@/i18n';
import { controls, holding, pass, phone, shown, tap, waitToSee } from '@testing/app';
import { CASE_RESULTS } from '@testing/case-results';
import { solarEdge } from '@testing/hybrids';
import { connect, goHome, install, inverter, launchConnected, openSaved } from '@testing/journeys';
import { loadCases, REFERENCE_CASES, unitsOfCase } from '@tools/stand-in/cases';

/** The screen as one line, without its icons. */
const line = () => shown().replace(/[\s\ue000-\uf8ff]+/g, ' ');

test('a hybrid leads with its flow, also in its report, gives Home its charge, and has no house beside another inverter', async () => {
  await launchConnected(solarEdge());
  await waitToSee('House');
  expect(line()).toContain(
    'Solar 0 W House 930 W Battery 80 % Discharging at 700 W Grid 250 W Importing'
  );
  expect(line()).toContain('Battery · Cellco Home 10');

  await tap(t.share.device);
  await tap(t.share.save);
  await waitToSee(`\n${t.share.saved}\n`);
  expect(phone.savedFiles.at(-1).text.replace(/(<[^>]*>|\s)+/g, ' ')).toContain(
    'Solar 0 W House 930 W Battery 80% · Discharging at 700 W Grid 250 W · Importing'
  );

  await goHome();
  expect(controls(holding('SolarEdge SE8K-RWS', '680', 'Battery 80%'))).toHaveLength(1);
  install(inverter({ SN: 'A1002' }), [], { host: '10.0.0.6' });
  await connect('10.0.0.6');
  await waitToSee('A1002');
  await goHome();
  await openSaved('SolarEdge');
  await pass(1000);
  expect(line()).toContain('Solar 0 W Battery 80 % Discharging at 700 W Grid 250 W Importing');
});

const cases = loadCases();

if (cases.length === 0) {
  console.warn(`Skipping the reported situations: there are none in ${REFERENCE_CASES}`);
  it.skip('Device Detail is right in each reported situation', () => {});
} else {
  test.each(cases)('Device Detail is right for $name', async (situation) => {
    const { says, omits = [] } = CASE_RESULTS[situation.name];
    await launchConnected(unitsOfCase(situation), [], { unitId: situation.unitId });
    const lacking = () => says.filter((text) => !line().includes(text));
    for (let waits = 0; waits === 0 || (waits < 15 && lacking().length > 0); waits++)
      await pass(1000);
    for (const text of says) expect(line()).toContain(text);
    for (const text of omits) expect(line()).not.toContain(text);
  });
}
