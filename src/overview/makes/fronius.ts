import { builtInDefinition } from '@/sunspec/catalog';
import { HEADER_WORDS } from '@/sunspec/definition';
import { modelSource } from '@/sunspec/model-source';
import { MODEL_KINDS } from '../model-kinds';
import { retyped, type Make, type OtherUnit } from './make';

const METER_IDS = MODEL_KINDS.flatMap(({ role, ids }) => (role === 'meter' ? ids : []));
/** A meter's model follows its Common model. */
const COMMON_ADDRESS = 40002;
const MAX_COMMON_LENGTH = 66;
const MAX_SYMO_AMPS = 50;

const mainMeterOn = (unitId: number): OtherUnit => ({
  name: `fronius meter ${unitId}`,
  unitIdBeside: () => unitId,
  async find(read) {
    const [, commonLength = 0] = await read(COMMON_ADDRESS, HEADER_WORDS);
    if (commonLength > MAX_COMMON_LENGTH) return null;
    const address = COMMON_ADDRESS + HEADER_WORDS + commonLength;
    const [id = 0, length = 0] = await read(address, HEADER_WORDS);
    if (!METER_IDS.includes(id)) return null;
    return modelSource({ id, address, length }, builtInDefinition(id), [
      'W',
      'TotWhImp',
      'TotWhExp',
    ]);
  },
  map: {
    rows: [],
    positiveGrid: 'import',
    // It may be fitted before the house's loads instead, where energy only ever flows one way.
    derive: (valueOf) => ({
      'grid-power': valueOf('TotWhImp') && valueOf('TotWhExp') ? valueOf('W') : null,
    }),
  },
});

export const fronius: Make = {
  title: /^Fronius/i,
  controls: { pollingProlongsTimer: true, standbyBelow: 10 },
  otherUnits: [mainMeterOn(200)],
  // They are modules 3 and 4 on a GEN24 and 4 and 5 on a Verto Plus, so only the names tell.
  batteryInputOf({ name = '' }) {
    if (/^StCha/i.test(name)) return 'charging';
    return /^StDisCha/i.test(name) ? 'discharging' : null;
  },
};

export const froniusSymoHybrid: Make = {
  ...fronius,
  title: /^Fronius.* Symo Hybrid/i,
  otherUnits: [mainMeterOn(240), mainMeterOn(200)],
  // It calls its battery "String 2".
  batteryInputOf: (_, number) => (number === 2 ? 'either' : null),

  // A current may fall below zero, in a register that has no sign.
  correct(reading) {
    const { slot, value } = reading;
    const hasWrapped =
      slot.point.name === 'DCA' && value.kind === 'present' && Number(value.exact) > MAX_SYMO_AMPS;
    return hasWrapped ? retyped(reading, 'int16') : reading;
  },
};
