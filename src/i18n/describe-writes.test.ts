import { readingOf } from '@/points/decode';
import { NO_IDENTITY } from '@/sunspec/identity';
import { setpointRule, setpointState } from '@/sunspec/setpoints';
import { SunSpecImage } from '@tools/stand-in/sunspec-image';
import { t } from '.';
import { describeSetpoint } from './describe-writes';

const words = t.write.setpoint;

function textFor(id: number, path: string, values, manufacturer = 'Acme') {
  const image = new SunSpecImage([{ id, values }]);
  const model = image.model(id);
  const readings = model.slots.map((slot) =>
    readingOf(slot, image.get('holding', slot.start, slot.point.size))
  );
  const state = setpointState(setpointRule(model, path), readings);
  return describeSetpoint(state, { ...NO_IDENTITY, manufacturer }).text;
}

test('model 704’s timer is said to impose its fallback', () => {
  const values = {
    WMaxLimPctEna: 1,
    WMaxLimPctRvrt: 0,
    WMaxLimPctEnaRvrt: 1,
    WMaxLimPctRvrtTms: 120,
  };
  expect(textFor(704, 'WMaxLimPct', values)).toMatch(
    /After 2 minutes these take its place: .*: 0 %; .*on\/off after reverting: Enabled\.$/
  );
});

test('model 123 may wait for its switch, and polling prolongs only a Fronius’s timer', () => {
  const values = { WMaxLim_Ena: 1, WMaxLimPct_RvrtTms: 60 };
  const text = `${words.waitsForSwitch('Power limit on/off')} ${words.reverts('1 minute')}`;
  expect(textFor(123, 'WMaxLimPct', values)).toBe(text);
  expect(textFor(123, 'WMaxLimPct', values, 'Fronius')).toBe(`${text} ${words.pollingProlongs}`);
});

test.each([0, 1, 2, 3, 4])('in mode %i one of the reactive setpoints applies', (VarSetMod) => {
  const applies = (path: string) => textFor(704, path, { VarSetEna: 1, VarSetMod }) === words.met;
  expect([applies('VarSetPct'), applies('VarSet')]).toEqual([VarSetMod < 4, VarSetMod === 4]);
});
