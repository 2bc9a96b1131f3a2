const inverter = (more = {}) => ({ role: 'inverter', alarms: [], notes: [], ...more });
const meter = (values = {}) => ({ role: 'meter', values });
const battery = (charge, more = {}) => ({ role: 'battery', values: { charge }, ...more });
const flow = (solar, battery?, grid?, house?) => ({ solar, battery, grid, house });

/**
 * The right result of each reference case: all of its parts with some of their values, its whole
 * flow, roles that no part may have, and some of what Device Detail says and does not say.
 */
export const CASE_RESULTS = {
  'eastron-sdm630-mct': {
    parts: [meter({ power: '2070' })],
    flow: {},
    says: ['Eastron SDM630-MCT', '2.07'],
  },
  'fronius-gen24-charging': {
    parts: [inverter({ state: 'producing' }), battery('42')],
    flow: flow('3296.7', '-2609.8'),
    lacks: /^dc[34]/,
    says: ['Solar 3.30 kW', 'Charging at 2.61 kW'],
    omits: ['StCha', 'no current'],
  },
  'fronius-symo-hybrid-night': {
    parts: [inverter({ state: 'discharging' }), battery('61')],
    flow: flow('0', '304.46'),
    lacks: /^dc2/,
    says: ['Solar 0 W', 'Discharging at 304 W'],
    omits: ['String 2', 'Producing'],
  },
  'goodwe-ehb-series': {
    parts: [inverter({ values: { power: '3000' } }), meter(), battery('55')],
    flow: flow('3050', '0', '-2200', '800'),
    lacks: /^l[23]/,
    says: ['GoodWe GW8.6K-EHB', '3.00 kW'],
  },
  'goodwe-et-battery-fault': {
    parts: [
      inverter({ alarms: ['Discharge circuit failed (battery fault bit 10)'] }),
      meter(),
      battery('55'),
    ],
    flow: flow('3050', '0', '-2200', '800'),
    says: ['Discharge circuit failed'],
  },
  'goodwe-et-no-meter': {
    parts: [inverter(), battery('55')],
    flow: flow('3050', '0'),
    says: ['Solar 3.05 kW'],
    omits: ['Grid', 'House'],
  },
  'goodwe-geh-markers': {
    parts: [inverter({ values: { 'l1-watts': '8710' } }), meter(), battery('60')],
    flow: flow('10787', '-1566', '-4277', '4433'),
    lacks: /^l[23]/,
    says: ['8.71'],
    omits: ['L2', 'L3'],
  },
  'huawei-four-strings': {
    parts: [
      inverter({
        values: { 'dc3-volts': '480', 'dc3-amps': '4', 'dc4-volts': '480', 'dc4-amps': '3.9' },
      }),
    ],
    flow: flow('8940'),
    lacks: /^dc5/,
    says: ['Input 4 480.0 3.90'],
  },
  'huawei-rebadged': {
    parts: [inverter({ values: { power: '2900' } })],
    flow: flow('2970'),
    says: ['SWI300H', '2.90 kW'],
  },
  'kostal-ksem-negative-export': {
    parts: [meter({ power: '3070', energy: '3018895', 'energy-exported': '4793859' })],
    flow: { grid: '3070' },
    says: ['4.79 MWh Exported', 'Importing'],
  },
  'kostal-plenticore-night': {
    parts: [inverter({ state: 'discharging' }), battery('58')],
    flow: flow('0', '520'),
    says: ['Solar 0 W', 'Discharging at 520 W'],
    omits: ['Producing'],
  },
  'sma-tripower-se-dawn': {
    parts: [inverter(), battery('35', { state: 'discharging' }), meter()],
    flow: flow('80', '329', '0', '385'),
    says: ['Solar 80 W', 'Discharging at 329 W'],
  },
  'solaredge-713-no-battery': {
    parts: [inverter()],
    flow: flow('4264'),
    says: ['4.20 kW'],
    omits: ['%'],
  },
  'solaredge-713-with-battery': {
    parts: [inverter(), battery('57')],
    flow: {},
    says: ['Battery 57.0 %'],
  },
  'solaredge-battery-marker': {
    parts: [inverter(), meter(), battery('6')],
    flow: { grid: '560', house: '560' },
    lacks: /battery-power/,
    says: ['Battery 6 %', '560 W Importing'],
    omits: ['Solar 0 W', 'ing at'],
  },
  'solaredge-meter-line-volts': {
    parts: [
      inverter(),
      meter({ 'l1-line-volts': '399.75', 'l2-line-volts': '405.7', 'l3-line-volts': '403.3' }),
    ],
    flow: { grid: '-500', house: '796' },
    says: ['Exporting'],
    omits: ['−'],
  },
  'solaredge-storedge-night': {
    parts: [inverter({ state: 'discharging' }), meter(), battery('64')],
    flow: flow('0', '812', '400', '1200'),
    says: ['Solar 0 W', 'House 1.20 kW', '64 % Discharging at 812 W', '400 W Importing'],
    omits: ['Producing'],
  },
  'sungrow-sg40cx-mppt4': {
    parts: [inverter({ values: { 'dc4-volts': '604', 'dc4-amps': '9' } })],
    flow: flow('23496'),
    lacks: /^dc5/,
    says: ['Input 4 604.0 9.0'],
  },
  'sungrow-sg8rs-code': {
    parts: [inverter({ values: { power: '4500' } })],
    flow: flow('4600'),
    says: ['Sungrow SG8.0RS', '4.50 kW'],
  },
  'sungrow-sh-also-sunspec': {
    parts: [inverter({ values: { power: '3000', 'l3-volts': '230' } }), meter(), battery('55')],
    flow: flow('3100', '0', '-2200', '800'),
    says: ['Battery 55 %', '2.20 kW Exporting', 'L3'],
  },
  'sungrow-sh-battery-fault': {
    parts: [inverter({ alarms: ['Battery link lost (code 714)'] }), meter(), battery('55')],
    flow: flow('3100', '0', '-2200', '800'),
    says: ['Battery link lost (code 714)'],
  },
  'sungrow-sh-meter-at-zero': {
    parts: [inverter(), meter({ 'grid-power': '0' }), battery('55')],
    flow: flow('3100', '0', '0', '3000'),
    says: ['Grid 0 W'],
  },
  'sungrow-sh-no-meter': {
    parts: [inverter({ values: { power: '3000' } }), battery('55')],
    flow: flow('3100', '0'),
    says: ['3.00 kW'],
    omits: ['Grid', 'House'],
  },
  'sungrow-sh-running-at-0w': {
    parts: [inverter({ state: 'standby' }), meter(), battery('5')],
    flow: flow('0', '0', '350', '350'),
    says: ['Standby'],
    omits: ['Producing'],
  },
  'sungrow-sh-state-emergency-stop': {
    parts: [inverter({ state: 'off' }), meter(), battery('55')],
    flow: flow('0', '0', '350', '350'),
    says: ['Off'],
  },
  'sungrow-sh-unsigned-charging': {
    parts: [inverter(), meter(), battery('98', { state: 'charging' })],
    flow: flow('935', '-663', '34', '306'),
    says: ['Solar 935 W', 'House 306 W', 'Charging at 663 W'],
  },
};
