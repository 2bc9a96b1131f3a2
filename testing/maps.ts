import { MapImage } from '@tools/stand-in/map-image';

const FLOAT_THREE = [0x4040, 0];

export const huawei = (values = {}) =>
  new MapImage('huawei-sun2000', {
    Model: 'SUN2000-10KTL-M1',
    'Serial number': 'HV2100000001',
    Firmware: 'V100R001',
    'AC power': 7580,
    State: 0x0200,
    Frequency: 50,
    ...values,
  });

export const sungrowSh = (values = {}) =>
  new MapImage('sungrow-sh', {
    'Serial number': 'A2200000001',
    'Model code': 0x0e03,
    Wiring: 1,
    'AC power': 5082,
    State: 0x0040,
    ...values,
  });

export const sungrowSg = (values = {}) =>
  new MapImage('sungrow-sg', {
    'Serial number': 'A2100000001',
    'Model code': 0x2433,
    Wiring: 1,
    'AC power': 5082,
    ...values,
  });

export const goodwe = (values = {}) =>
  new MapImage('goodwe-et', {
    'Rated power': 8000,
    'Serial number': '98000ETU000W0001',
    Model: 'GW8K-ET',
    Firmware: '02041-17-S00',
    'AC power': 831,
    State: 1,
    ...values,
  });

export const eastron = (values = {}) =>
  new MapImage('eastron-sdm630', {
    'Serial number': 21000001,
    'Model code': 0x0070,
    Frequency: 50,
    Power: -1820.5,
    ...values,
  }).set('holding', 10, FLOAT_THREE);

/** A named value, as the form or a file would give it. */
export const namedValue = (name: string, address: number, more = {}) => ({
  name,
  table: 'holding',
  address,
  type: 'uint16',
  order: 'high-first',
  multiplier: '1',
  unit: '',
  role: null,
  notes: '',
  ...more,
});
