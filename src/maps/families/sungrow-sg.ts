import { blocksIn, HIGHEST_IS_MARKER, rowsIn, when, type Family, type ValueOf } from '../family';
import {
  FINER_FREQUENCY,
  hasThreePhases,
  modelCodes,
  recogniseSungrow,
  SUNGROW_NAMEPLATE,
  SUNGROW_STATES,
  SUNGROW_STRINGS,
  SUNGROW_VOLTAGES,
} from './sungrow';

const MODELS = modelCodes(
  [0x2430, 'SG5.0RT SG6.0RT SG8.0RT SG10RT SG12RT SG15RT SG17RT SG20RT'],
  [0x243c, 'SG7.0RT SG3.0RT SG4.0RT'],
  [0x2603, 'SG3.0RS SG3.6RS SG4.0RS SG5.0RS SG6.0RS'],
  [0x2c00, 'SG33CX SG40CX SG50CX'],
  [0x2c06, 'SG110CX'],
  [0x2c0c, 'SG250HX'],
  [0x2c10, 'SG30CX'],
  [0x2c12, 'SG100CX'],
  [0x2c22, 'SG75CX']
);

// The currents can be negative, yet a missing phase gives FFFF.
const current = { markers: [0x7fff, -1] };
// In any other state the register keeps an old code.
const hasFault = (valueOf: ValueOf): boolean => [0x5500, 0x9100].includes(valueOf('State') ?? 0);

export const sungrowSg: Family = {
  id: 'sungrow-sg',
  title: 'Sungrow SG',
  besideSunSpec: /^Sungrow/i,
  kind: 'inverter',
  positiveGrid: 'import',
  markers: HIGHEST_IS_MARKER,
  restMs: 30,
  blocks: blocksIn('input', [4989, 5037], [5038, 5083]),
  recognise: (read) => recogniseSungrow(read, MODELS),

  rows: [
    ...rowsIn('input', 'low-first', [
      [5030, 'AC power', 'int32', 1, 'W', 'power'],
      [5037, 'State', 'uint16', 1, '', 'state', { states: SUNGROW_STATES }],
      [5002, 'Energy today', 'uint16', 0.1, 'kWh'],
      [5003, 'Energy total', 'uint32', 1, 'kWh', 'energy'],
      [5082, 'Grid power', 'int32', 1, 'W', 'grid-power'],
    ]),
    ...SUNGROW_STRINGS,
    ...SUNGROW_VOLTAGES,
    ...rowsIn('input', 'low-first', [
      [5021, 'Current L1', 'int16', 0.1, 'A', 'l1-amps', current],
      [5022, 'Current L2', 'int16', 0.1, 'A', when(hasThreePhases, 'l2-amps'), current],
      [5023, 'Current L3', 'int16', 0.1, 'A', when(hasThreePhases, 'l3-amps'), current],
      [5035, 'Frequency', 'uint16', 0.1, 'Hz', 'frequency', FINER_FREQUENCY],
      [5007, 'Temperature', 'int16', 0.1, '°C', 'temperature'],
      [5044, 'Fault code', 'uint16', 1, '', when(hasFault, 'alarm'), { isCode: true }],
    ]),
  ],
  nameplate: SUNGROW_NAMEPLATE,
};
