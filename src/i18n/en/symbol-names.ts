// Plain words for the states and flags of the common SunSpec models, in upper case. A symbol that
// is plain already, such as GROUND_FAULT, is not listed.
const BATTERY_LIMITS = Object.entries({
  OVER_TEMP: 'Too hot',
  UNDER_TEMP: 'Too cold',
  OVER_CHARGE_CURRENT: 'Charging current too high',
  OVER_DISCHARGE_CURRENT: 'Discharging current too high',
  OVER_VOLT: 'Voltage too high',
  UNDER_VOLT: 'Voltage too low',
  UNDER_SOC_MIN: 'Charge too low',
  OVER_SOC_MAX: 'Charge too high',
  VOLTAGE_IMBALANCE: 'Uneven voltages',
  TEMPERATURE_IMBALANCE: 'Uneven temperatures',
  CURRENT_IMBALANCE: 'Uneven currents',
  CONFIGURATION: 'Wrongly set up',
}).flatMap(([symbol, words]): [string, string][] => [
  [`${symbol}_ALARM`, words],
  [`${symbol}_WARNING`, `${words} (warning)`],
]);

const WORDS = new Map([
  ...BATTERY_LIMITS,
  ...Object.entries({
    // States
    SLEEPING: 'Asleep',
    MPPT: 'Producing',
    THROTTLED: 'Limited',
    SHUTTING_DOWN: 'Stopping',
    INITIALIZING: 'Starting',
    'SOC PROTECTION': 'Protecting its charge',
    PV_CLIPPED: 'Solar power clipped',
    OK: 'OK',

    // Alarms
    DC_OVER_VOLT: 'DC voltage too high',
    AC_DISCONNECT: 'AC switch open',
    DC_DISCONNECT: 'DC switch open',
    GRID_DISCONNECT: 'Grid disconnected',
    MANUAL_SHUTDOWN: 'Shut down by hand',
    OVER_TEMP: 'Too hot',
    UNDER_TEMP: 'Too cold',
    OVER_FREQUENCY: 'Frequency too high',
    UNDER_FREQUENCY: 'Frequency too low',
    AC_OVER_VOLT: 'AC voltage too high',
    AC_UNDER_VOLT: 'AC voltage too low',
    BLOWN_STRING_FUSE: 'String fuse blown',
    BLOWN_FUSE: 'Fuse blown',
    MEMORY_LOSS: 'Memory or link fault',
    HW_TEST_FAILURE: 'Self-test failed',
    TEST_FAILED: 'Self-test failed',
    MANUFACTURER_ALRM: 'Maker’s alarm',
    ARC_DETECTION: 'Arc detected',
    INPUT_OVER_VOLTAGE: 'Input voltage too high',
    INPUT_UNDER_VOLTAGE: 'Input voltage too low',
    INPUT_OVER_CURRENT: 'Input current too high',
    UNDER_VOLTAGE: 'Voltage too low',
    OVER_VOLTAGE: 'Voltage too high',
    OVER_CURRENT: 'Current too high',
    LOW_PF: 'Low power factor',
    MISSING_SENSOR: 'Sensor missing',
    COMMUNICATION_ERROR: 'Link fault',
    CONTACTOR_ERROR: 'Contactor fault',
    FAN_ERROR: 'Fan fault',
    OPEN_DOOR_ERROR: 'Door open',
    GROUNDFAULT: 'Ground fault',
    COMM_ERROR: 'Link fault',

    // Limits and controls
    WMAX: 'Maximum power',
    W_MAX: 'Maximum power',
    A_MAX: 'Maximum current',
    VAMAX: 'Maximum apparent power',
    VARMAX: 'Maximum reactive power',
    VARAVAL: 'Available reactive power',
    W_MAX_PCT: '% of maximum power',
    VA_MAX_PCT: '% of maximum apparent power',
    VAR_MAX_PCT: '% of maximum reactive power',
    VAR_AVAIL_PCT: '% of available reactive power',
    MAX_W: 'Power limit',
    FIXEDW: 'Fixed power',
    FIXED_W: 'Fixed power',
    FIXEDVAR: 'Fixed reactive power',
    FIXED_VAR: 'Fixed reactive power',
    FIXEDPF: 'Fixed power factor',
    FIXED_PF: 'Fixed power factor',
    VOLT_VAR: 'Reactive power by voltage',
    VOLT_WATT: 'Power by voltage',
    WATT_VAR: 'Reactive power by power',
    WATT_PF: 'Power factor by power',
    FREQ_WATT: 'Power by frequency',
    FREQ_WATT_PARAM: 'Power by frequency',
    FREQ_WATT_CURVE: 'Power by frequency curve',
    DYN_REACT_CURR: 'Dynamic reactive current',
    DYN_REACTIVE_CURRENT: 'Dynamic reactive current',
    LVRT: 'Low-voltage ride-through',
    HVRT: 'High-voltage ride-through',
    LFRT: 'Low-frequency ride-through',
    HFRT: 'High-frequency ride-through',
    LVRT_ACTIVE: 'Low voltage',
    HVRT_ACTIVE: 'High voltage',
    LFRT_ACTIVE: 'Low frequency',
    HFRT_ACTIVE: 'High frequency',

    // Kinds
    PV: 'Solar',
    PV_STOR: 'Solar with battery',
    ESS: 'Battery',
    EV: 'Vehicle',
    INJ: 'Source',
    ABS: 'Load',
    BIDIR: 'Source and load',
    DC_DC: 'DC converter',
    'NOT APPLICABLE_UNKNOWN': 'Unknown',
    NICKEL_METAL_HYDRATE: 'Nickel metal hydride',
  }),
]);

const NUMBERED: [RegExp, string][] = [
  [/^OEM_?0?(\d+)$/, 'Maker’s alarm $1'],
  [/^RESERVED_?(\d+)$/, 'Reserved flag $1'],
  [/^VARMAXQ(\d)$/, 'Reactive power, quadrant $1'],
  [/^PFMINQ(\d)$/, 'Power factor, quadrant $1'],
];

/** A SunSpec state or flag in plain words, such as "Too hot" for OVER_TEMP. */
export function symbolName(symbol: string): string {
  const key = symbol
    .toUpperCase()
    .replace(/^M_EVENT_/, '')
    .replaceAll('-', '_');
  const numbered = NUMBERED.find(([pattern]) => pattern.test(key));
  if (numbered) return key.replace(...numbered);
  return WORDS.get(key) ?? key.charAt(0) + key.slice(1).toLowerCase().replaceAll('_', ' ');
}
