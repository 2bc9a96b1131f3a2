import {
  blocksIn,
  HIGHEST_IS_MARKER,
  rowsIn,
  when,
  type Family,
  type StateCode,
  type ValueOf,
} from '../family';
import {
  FINER_FREQUENCY,
  furtherStrings,
  hasMeter,
  hasThreePhases,
  isAllZeros,
  modelCodes,
  recogniseSungrow,
  SUNGROW_NAMEPLATE,
  SUNGROW_STATES,
  SUNGROW_STRINGS,
  SUNGROW_VOLTAGES,
} from './sungrow';
import { sungrowFault } from './sungrow-faults';

const MODELS = modelCodes(
  [0x0026, 'SG10KTL SG30KTL SG15KTL SG12KTL SG20KTL'],
  [0x002c, 'SG30KU SG36KTL SG36KU SG40KTL'],
  [0x0070, 'SG30KTL-M-V31'],
  [0x0072, 'SG34KJ LP_P34KSG SG36KTL-M'],
  [0x010f, 'SG60KTL'],
  [0x011b, 'SG50KTL-M'],
  [0x0122, 'SG3K-D'],
  [0x0126, 'SG5K-D'],
  [0x0131, 'SG60KTL-M SG60KU-M'],
  [0x0134, 'SG33KTL-M SG40KTL-M SG60KU SG49K5J SG80KTL SG80KTL-M'],
  [0x013b, 'SG125HV SG12KTL-M SG33K3J SG10KTL-M SG8KTL-M'],
  [0x0141, 'SG30KTL-M SG15KTL-M SG20KTL-M'],
  [0x0147, 'SG5KTL-MT SG6KTL-MT SG17KTL-M'],
  [0x014c, 'SG111HV'],
  [0x2403, 'SG8K-D'],
  [0x2430, 'SG5.0RT SG6.0RT SG8.0RT SG10RT SG12RT SG15RT SG17RT SG20RT'],
  [0x243c, 'SG7.0RT SG3.0RT SG4.0RT'],
  [0x2603, 'SG3.0RS SG3.6RS SG4.0RS SG5.0RS SG6.0RS SG8.0RS SG10RS'],
  [0x260e, 'SG9.0RS'],
  [0x2c00, 'SG33CX SG40CX SG50CX SG125HV-20'],
  [0x2c06, 'SG110CX'],
  [0x2c0a, 'SG36CX-US SG60CX-US SG250HX'],
  [0x2c0f, 'SG10KTL-MT SG30CX SG250HX-US SG100CX SG250HX-IN'],
  [0x2c15, 'SG25CX-SA'],
  [0x2c22, 'SG75CX']
);

const LIMIT_SWITCH: StateCode[] = [
  { codes: [0x55], label: 'Disabled' },
  { codes: [0xaa], label: 'Enabled' },
];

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
  blocks: blocksIn('input', [4989, 5037], [5038, 5099], [5114, 5136]),
  isBlank: isAllZeros,
  recognise: (read) => recogniseSungrow(read, MODELS),

  rows: [
    ...rowsIn('input', 'low-first', [
      [5030, 'AC power', 'int32', 1, 'W', 'power'],
      [5037, 'State', 'uint16', 1, '', 'state', { states: SUNGROW_STATES }],
      [5002, 'Energy today', 'uint16', 0.1, 'kWh'],
      [5003, 'Energy total', 'uint32', 1, 'kWh', 'energy'],
      [5082, 'Grid power', 'int32', 1, 'W', when(hasMeter, 'grid-power')],
      [5098, 'Energy imported', 'uint32', 0.1, 'kWh', when(hasMeter)],
      [5094, 'Energy exported', 'uint32', 0.1, 'kWh', when(hasMeter)],
    ]),
    ...SUNGROW_STRINGS,
    ...furtherStrings(5114, 5116, 5118, 5120, 5122, 5129, 5131, 5133, 5135),
    ...SUNGROW_VOLTAGES,
    ...rowsIn('input', 'low-first', [
      [5021, 'Current L1', 'int16', 0.1, 'A', 'l1-amps', current],
      [5022, 'Current L2', 'int16', 0.1, 'A', when(hasThreePhases, 'l2-amps'), current],
      [5023, 'Current L3', 'int16', 0.1, 'A', when(hasThreePhases, 'l3-amps'), current],
      [5035, 'Frequency', 'uint16', 0.1, 'Hz', 'frequency', FINER_FREQUENCY],
      [5007, 'Temperature', 'int16', 0.1, '°C', 'temperature'],
      [5044, 'Fault code', 'uint16', 1, '', when(hasFault, 'alarm'), { alarmOfCode: sungrowFault }],
    ]),
  ],
  powerLimit: {
    rows: rowsIn('holding', 'low-first', [
      [5007, 'Power limit', 'uint16', 0.1, '%'],
      [5006, 'Power limit on/off', 'uint16', 1, '', null, { states: LIMIT_SWITCH }],
    ]),
    fullPower: rowsIn('input', 'low-first', [[5000, 'Rated power', 'uint16', 100, 'W']]),
  },
  nameplate: SUNGROW_NAMEPLATE,
};
