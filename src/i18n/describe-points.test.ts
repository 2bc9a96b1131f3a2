import { builtInDefinition } from '@/sunspec/catalog';
import { layOut } from '@/sunspec/layout';
import { t } from '.';
import { describeModel, describePoint, describeSlot, describeSymbol } from './describe-points';

const COMMON = '1 101 102 103 111 112 113 120 121 122 123 124 160 201 202 203 204 211 212 213 214';
const slotsOf = (id) =>
  layOut(builtInDefinition(id), { id, address: 0, length: 200 }, () => 2).slots;
const slotOf = (id, path) => slotsOf(id).find((slot) => slot.path === path);

test.each(`${COMMON} 701 704 713 714 802`.split(' ').map(Number))(
  'every value of model %i has a plain name of its own',
  (id) => {
    const [title, names] = t.model.common[id];
    const slots = slotsOf(id).filter(({ point }) => !/^(sunssf|pad|raw16)$/.test(point.type));
    const keyOf = ({ section, point }) => (section ? `${section.group.name}.` : '') + point.name;
    expect(describeModel(id)).toBe(title);
    expect(slots.map(({ point }) => describePoint(point))).toEqual(
      slots.map((slot) => names[keyOf(slot)])
    );
    const named = slots.map(({ section, point }) => `${section?.path} ${describePoint(point)}`);
    expect(new Set(named).size).toBe(slots.length);
  }
);

test.each([
  [103, 'St', 'MPPT', 'Producing'],
  [103, 'Evt1', 'OVER_TEMP', 'Too hot'],
  [103, 'Evt1', 'GROUND_FAULT', 'Ground fault'],
  [103, 'Evt1', 31, 'bit 31'],
  [203, 'Evt', 'M_EVENT_Low_PF', 'Low power factor'],
  [203, 'Evt', 'M_EVENT_OEM01', 'Maker’s alarm 1'],
  [122, 'StActCtl', 'Volt-VAr', 'Reactive power by voltage'],
  [802, 'Evt1', 'OVER_TEMP_WARNING', 'Too hot (warning)'],
  [705, 'Ena', 'ENABLED', 'ENABLED'],
])('in %i.%s, %s reads "%s"', (id, path, symbol, words) => {
  expect(describeSymbol(slotOf(id, path).point, symbol)).toBe(words);
});

test('an imported point keeps its own label', () => {
  expect(describePoint({ ...slotOf(103, 'W').point, label: 'Leistung' })).toBe('Leistung');
});

test('groups are numbered from 1', () => {
  expect(describeSlot(slotOf(160, 'module[0].DCA'))).toBe('Input 1 › DCA');
});
