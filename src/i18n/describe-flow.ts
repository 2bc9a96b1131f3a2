import { flowOf, isHybrid, type Flow, type FlowSetting } from '@/overview/flow';
import { chargeOf, numberOf, type Part } from '@/overview/part';
import type { Figure, Role } from '@/points/roles';
import { t } from '.';
import { batteryDirection, figureText, gridDirection, type FigureText } from './describe-overview';

/** One of a hybrid's four figures. It has no sign, since its direction is a word. */
export interface FlowText extends FigureText {
  place: keyof Flow;
  /** Such as "Exporting", or "Charging at 2.10 kW" beside a charge. `text` ends with it. */
  direction: string | null;
}

function flowText(
  place: keyof Flow,
  role: Role,
  figure: Figure,
  direction: string | null = null
): FlowText {
  const size = { ...figure, exact: figure.exact.replace('-', ''), shown: '0' };
  const plain = figureText(role, size, t.overview.flowNames[place]);
  return {
    ...plain,
    place,
    direction,
    text: direction ? `${plain.text} · ${direction}` : plain.text,
  };
}

function batteryText(parts: readonly Part[], power: Figure | undefined): FlowText | undefined {
  const [charge, direction] = [chargeOf(parts), batteryDirection(numberOf(power))];
  const powerText = power && flowText('battery', 'battery-power', power, charge ? null : direction);
  if (!charge) return powerText;
  const { state } = parts.find(({ role }) => role === 'battery') ?? {};
  const doing =
    powerText && direction
      ? t.overview.flowAt(direction, powerText.text)
      : state && t.overview.states[state];
  return flowText('battery', 'charge', power?.isOld ? { ...charge, isOld: true } : charge, doing);
}

/** Solar, house, battery and grid, as far as they are known. Empty for any device but a hybrid. */
export function describeFlow(parts: readonly Part[], setting?: FlowSetting): FlowText[] {
  if (!isHybrid(parts)) return [];
  const { solar, house, battery, grid } = flowOf(parts, setting);
  const texts = [
    solar && flowText('solar', 'solar-power', solar),
    house && flowText('house', 'house-power', house),
    batteryText(parts, battery),
    grid && flowText('grid', 'grid-power', grid, gridDirection(numberOf(grid))),
  ].filter((text) => text !== undefined);
  // One figure is no flow, and its own part shows it.
  return texts.length > 1 ? texts : [];
}
