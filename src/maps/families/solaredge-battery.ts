import { POINT_TYPES } from '@/points/point-types';
import { NO_IDENTITY } from '@/sunspec/identity';
import { blocksIn, rowsIn, type Family } from '../family';

const LARGEST_FLOAT = 3.4028235e38;

export const solaredgeBattery: Family = {
  id: 'solaredge-battery',
  title: 'SolarEdge battery',
  besideSunSpec: /^SolarEdge/i,
  positiveBattery: 'charging',
  markers: { float32: [LARGEST_FLOAT, -LARGEST_FLOAT] },
  blocks: blocksIn('holding', [57600, 57667], [57708, 57735]),

  // The block names the battery, which can be replaced while the inverter stays.
  async recognise(read) {
    const [low = 0, high = 0] = await read(57666, 2);
    const ratedWh = Number(POINT_TYPES.float32.decode([high, low]));
    return ratedWh > 0 && ratedWh < LARGEST_FLOAT ? NO_IDENTITY : null;
  },

  rows: rowsIn('holding', 'low-first', [[57732, 'Battery charge', 'float32', 1, '%', 'charge']]),
  nameplate: rowsIn('holding', 'low-first', [[57666, 'Rated energy', 'float32', 1, 'Wh']]),
};
