import { MapImage } from '@tools/stand-in/map-image';
import { RegisterMap } from '@tools/stand-in/registers';
import {
  commonModel,
  SunSpecImage,
  type ModelSpec,
  type RawValues,
} from '@tools/stand-in/sunspec-image';

type Values = Record<string, string | number>;

export const sunSpecOf = (Mn: string, Md: string, ...models: ModelSpec[]) =>
  new SunSpecImage([commonModel({ Mn, Md }), ...models]);

export const acModel = (values: RawValues, id = 103): ModelSpec => ({
  id,
  values: { W_SF: 0, DCW_SF: 0, St: 4, ...values },
});

export const meterModel = (values: RawValues): ModelSpec => ({
  id: 203,
  values: { W_SF: 0, TotWh_SF: 0, ...values },
});

export const storageModel = (values: RawValues): ModelSpec => ({
  id: 124,
  values: { ChaState_SF: 0, ...values },
});

export const inputsModel = (
  ...inputs: [name: string, volts: number, watts: number][]
): ModelSpec => ({
  id: 160,
  length: 8 + 20 * inputs.length,
  values: Object.assign(
    { DCA_SF: -2, DCV_SF: 0, DCW_SF: 0 },
    ...inputs.map(([name, volts, watts], index) => ({
      [`module[${index}].IDStr`]: name,
      [`module[${index}].DCV`]: volts,
      [`module[${index}].DCW`]: watts,
      [`module[${index}].DCA`]: watts && Math.round((100 * watts) / volts),
    }))
  ),
});

/** A make's own registers, with SunSpec on the same unit. */
export const beside = (own: MapImage, sunSpec: SunSpecImage) =>
  own.set('holding', 40000, sunSpec.get('holding', 40000, sunSpec.end + 2 - 40000) ?? []);

/** At night: the battery gives 700 W, and the grid 250 W. */
export const solarEdge = (battery: Values = {}, meterPlace = 'Export+Import') =>
  beside(
    new MapImage('solaredge-battery', {
      Maker: 'Cellco',
      Model: 'Home 10',
      'Serial number': 'B7001',
      'Rated energy': 10000,
      'Battery charge': 80,
      'Battery power': -700,
      'Battery state': 4,
      ...battery,
    }),
    sunSpecOf(
      'SolarEdge',
      'SE8K-RWS',
      acModel({ W: 680, DCW: 700 }),
      commonModel({ Mn: 'WattNode', Md: 'WND-3Y', Opt: meterPlace }),
      meterModel({ W: -250 })
    )
  );

/** By day: 5000 W of sun, of which 1800 W charge the battery and 2100 W are exported. */
export const froniusGen24 = (meter: RawValues = {}) => ({
  1: sunSpecOf(
    'Fronius',
    'Primo GEN24 6.0',
    acModel({ W: 3100 }),
    inputsModel(
      ['MPPT 1', 400, 3000],
      ['MPPT 2', 350, 2000],
      ['StCha 3', 420, 1800],
      ['StDisCha 4', 420, 0]
    ),
    storageModel({ ChaState: 44, ChaSt: 4 })
  ),
  200: sunSpecOf(
    'Fronius',
    'Smart Meter',
    meterModel({ W: -2100, TotWhImp: 9000, TotWhExp: 7000, ...meter })
  ),
});

/** At dawn: 90 W of sun, 400 W from the battery and 30 W from the grid. */
export const smaSmartEnergy = () => ({
  126: sunSpecOf(
    'SMA',
    'STP8.0-3SE-40',
    acModel({ W: 470 }),
    storageModel({ ChaState: 28, ChaSt: 3 }),
    inputsModel(['A', 300, 50], ['B', 310, 40])
  ),
  3: new RegisterMap().set('holding', 30865, [0, 30, 0, 0]).set('holding', 31393, [0, 0, 0, 400]),
});

export const victron = (values: Values = {}) =>
  new MapImage('victron-gx', {
    'Serial number': 'c0619ab00001',
    'AC source': 1,
    'DC solar power': 2000,
    'AC solar on output L1': 500,
    'AC solar on input L3': 300,
    'Load L1': 600,
    'Load L2': 150,
    'Grid power L1': -900,
    'Grid power L2': 50,
    'Battery voltage': 53.1,
    'Battery power': 1100,
    'Battery charge': 71,
    'Battery state': 1,
    ...values,
  });
