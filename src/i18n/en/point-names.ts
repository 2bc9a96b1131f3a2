// Plain names for the points of the common SunSpec models. A point in a group is keyed `group.name`.
type Names = Record<string, string>;

const merge = (...names: Names[]): Names => Object.assign({}, ...names) as Names;

/** `names`, and each again for every suffix: `W` and `phA` give `WphA`, "Power, phase A". */
function forEach(suffixes: Names, names: Names): Names {
  return Object.fromEntries(
    Object.entries(names).flatMap(([point, name]) =>
      Object.entries(suffixes).map(([suffix, words]) => [point + suffix, name + words])
    )
  );
}

const phases = (prefix: string): Names => ({
  [`${prefix}A`]: ', phase A',
  [`${prefix}B`]: ', phase B',
  [`${prefix}C`]: ', phase C',
});
const TOTAL_AND_PHASES = { '': '', ...phases('ph'), ...phases('Ph') };
const TOTAL_AND_LINES = { '': '', L1: ', L1', L2: ', L2', L3: ', L3' };
const QUADRANTS = {
  Q1: ', quadrant 1',
  Q2: ', quadrant 2',
  Q3: ', quadrant 3',
  Q4: ', quadrant 4',
};

const AC = merge(
  forEach(TOTAL_AND_PHASES, {
    A: 'Current',
    W: 'Power',
    VA: 'Apparent power',
    VAr: 'Reactive power',
    VAR: 'Reactive power',
    PF: 'Power factor',
  }),
  forEach(phases('ph'), { PhV: 'Voltage' }),
  forEach(
    { AB: ', A to B', BC: ', B to C', CA: ', C to A' },
    { PPVph: 'Voltage', PhVph: 'Voltage' }
  ),
  { PhV: 'Voltage to neutral', PPV: 'Voltage between phases', Hz: 'Frequency' }
);
const DC = { DCA: 'DC current', DCV: 'DC voltage', DCW: 'DC power' };
const TEMPERATURES = {
  TmpAmb: 'Air temperature',
  TmpCab: 'Cabinet temperature',
  TmpSnk: 'Heat sink temperature',
  TmpTrns: 'Transformer temperature',
  TmpSw: 'Transistor temperature',
  TmpOt: 'Other temperature',
};
const ALARMS = merge(
  { Evt: 'Alarms', Evt1: 'Alarms', Evt2: 'More alarms' },
  forEach({ 1: ' 1', 2: ' 2', 3: ' 3', 4: ' 4' }, { EvtVnd: 'Maker’s alarms' })
);
const inGroup = (group: string, names: Names): Names =>
  Object.fromEntries(Object.entries(names).map(([point, name]) => [`${group}.${point}`, name]));

const COMMON = {
  Mn: 'Manufacturer',
  Md: 'Model',
  Opt: 'Options',
  Vr: 'Firmware',
  SN: 'Serial number',
  DA: 'Unit ID',
};

const INVERTER = merge(AC, DC, TEMPERATURES, ALARMS, {
  WH: 'Lifetime energy',
  St: 'State',
  StVnd: 'Maker’s state code',
});

const METER = merge(
  AC,
  ALARMS,
  forEach(TOTAL_AND_PHASES, {
    TotWhExp: 'Energy exported',
    TotWhImp: 'Energy imported',
    TotVAhExp: 'Apparent energy exported',
    TotVAhImp: 'Apparent energy imported',
    TotVArhImpQ1: 'Reactive energy, quadrant 1',
    TotVArhImpQ2: 'Reactive energy, quadrant 2',
    TotVArhExpQ3: 'Reactive energy, quadrant 3',
    TotVArhExpQ4: 'Reactive energy, quadrant 4',
  })
);

const RATINGS = merge(
  forEach(QUADRANTS, { VArRtg: 'Rated reactive power', PFRtg: 'Lowest power factor' }),
  {
    DERTyp: 'Kind of device',
    WRtg: 'Rated power',
    VARtg: 'Rated apparent power',
    ARtg: 'Rated current',
    WHRtg: 'Battery energy when full',
    AhrRtg: 'Usable battery capacity',
    MaxChaRte: 'Rated charging power',
    MaxDisChaRte: 'Rated discharging power',
  }
);

const SETTINGS = merge(
  forEach(QUADRANTS, { VArMax: 'Reactive power limit', PFMin: 'Power factor limit' }),
  {
    WMax: 'Maximum power',
    VRef: 'Reference voltage',
    VRefOfs: 'Reference voltage offset',
    VMax: 'Upper voltage limit',
    VMin: 'Lower voltage limit',
    VAMax: 'Apparent power limit',
    WGra: 'Usual power ramp',
    VArAct: 'Reactive power when the flow reverses',
    ClcTotVA: 'How apparent power is summed',
    MaxRmpRte: 'Ramp limit',
    ECPNomHz: 'Nominal frequency',
    ConnPh: 'Connected phase',
  }
);

const STATUS = merge(forEach(QUADRANTS, { ActVArh: 'Lifetime reactive energy' }), {
  PVConn: 'Solar connection',
  StorConn: 'Battery connection',
  ECPConn: 'Grid connection',
  ActWh: 'Lifetime energy',
  ActVAh: 'Lifetime apparent energy',
  VArAval: 'Reactive power available',
  WAval: 'Power available',
  StSetLimMsk: 'Limits reached',
  StActCtl: 'Controls in effect',
  TmSrc: 'Clock source',
  Tms: 'Clock, since 2000',
  RtSt: 'Riding through',
  Ris: 'Insulation resistance',
});

const CONTROLS = merge(
  forEach(
    { _WinTms: ': start window', _RvrtTms: ': revert timer', _RmpTms: ': ramp time' },
    {
      Conn: 'Grid connection',
      WMaxLimPct: 'Power limit',
      OutPFSet: 'Fixed power factor',
      VArPct: 'Reactive power',
      InOutWRte: 'Battery limits',
    }
  ),
  {
    Conn: 'Grid connection',
    WMaxLimPct: 'Power limit',
    WMaxLim_Ena: 'Power limit on/off',
    OutPFSet: 'Fixed power factor',
    OutPFSet_Ena: 'Fixed power factor on/off',
    VArWMaxPct: 'Reactive power, share of maximum power',
    VArMaxPct: 'Reactive power, share of its maximum',
    VArAvalPct: 'Reactive power, share of what is available',
    VArPct_Mod: 'Reactive power: share of',
    VArPct_Ena: 'Reactive power on/off',
  }
);

const STORAGE = merge(CONTROLS, {
  WChaMax: 'Maximum charging power',
  WChaGra: 'Charging ramp',
  WDisChaGra: 'Discharging ramp',
  StorCtl_Mod: 'Limits in use',
  VAChaMax: 'Maximum apparent charging power',
  MinRsvPct: 'Reserve',
  ChaState: 'Charge',
  StorAval: 'Charge above the reserve',
  InBatV: 'Battery voltage',
  ChaSt: 'Charging state',
  OutWRte: 'Discharging power limit',
  InWRte: 'Charging power limit',
  ChaGriSet: 'May charge from',
});

const INPUT = { ...DC, ID: 'Number', IDStr: 'Name', Tmp: 'Temperature' };

const DC_INPUTS = merge(
  { Evt: 'Alarms', N: 'Number of inputs', TmsPer: 'Time stamp period', module: 'Input' },
  inGroup('module', INPUT),
  inGroup('module', { DCWH: 'Lifetime energy', Tms: 'Time stamp', DCSt: 'State', DCEvt: 'Alarms' })
);

const DER_MEASUREMENTS = merge(
  TEMPERATURES,
  forEach(TOTAL_AND_LINES, {
    W: 'Power',
    VA: 'Apparent power',
    Var: 'Reactive power',
    PF: 'Power factor',
    A: 'Current',
    V: 'Voltage',
    TotWhInj: 'Energy delivered',
    TotWhAbs: 'Energy taken',
    TotVarhInj: 'Reactive energy delivered',
    TotVarhAbs: 'Reactive energy taken',
  }),
  forEach({ L1L2: ', L1 to L2', L2L3: ', L2 to L3', L3L1: ', L3 to L1' }, { V: 'Voltage' }),
  {
    ACType: 'Wiring',
    St: 'On or off',
    InvSt: 'State',
    ConnSt: 'Grid connection',
    Alrm: 'Alarms',
    DERMode: 'Mode',
    LLV: 'Voltage between phases',
    LNV: 'Voltage to neutral',
    Hz: 'Frequency',
    ThrotPct: 'Power limited by',
    ThrotSrc: 'Cause of the limit',
    MnAlrmInfo: 'Maker’s alarm text',
  }
);

const DER_CONTROLS = merge(
  forEach(
    {
      '': '',
      Ena: ' on/off',
      Mod: ': given as',
      Pct: ', in percent',
      Rvrt: ' after reverting',
      PctRvrt: ' after reverting, in percent',
      EnaRvrt: ' on/off after reverting',
      RvrtTms: ': revert timer',
      RvrtRem: ': time until it reverts',
    },
    {
      PFWInj: 'Delivering power factor',
      PFWAbs: 'Taking power factor',
      WMaxLimPct: 'Power limit',
      WSet: 'Power setpoint',
      VarSet: 'Reactive power setpoint',
    }
  ),
  ...['PFWInj', 'PFWInjRvrt', 'PFWAbs', 'PFWAbsRvrt'].map((group) =>
    inGroup(group, { PF: 'Power factor', Ext: 'Excitation' })
  ),
  {
    VarSetPri: 'Which power has priority',
    WRmp: 'Power ramp',
    WRmpRef: 'Power ramp: share of',
    VarRmp: 'Reactive power ramp',
    AntiIslEna: 'Islanding protection on/off',
  }
);

const DER_STORAGE = {
  WHRtg: 'Energy when full',
  WHAvail: 'Energy left',
  SoC: 'Charge',
  SoH: 'Health',
  Sta: 'State',
};

const DC_ENERGY = { DCWhInj: 'DC energy delivered', DCWhAbs: 'DC energy taken' };
const DER_PORTS = merge(
  DC,
  DC_ENERGY,
  { PrtAlrms: 'Ports with an alarm', NPrt: 'Number of ports', Prt: 'Port' },
  inGroup('Prt', { ...INPUT, ...DC_ENERGY, PrtTyp: 'Kind', DCSta: 'State', DCAlrm: 'Alarms' })
);

const BATTERY = merge(
  DER_STORAGE,
  ALARMS,
  forEach(
    { '': ' voltage', Str: ': its string', Mod: ': its module' },
    { CellVMax: 'Highest cell', CellVMin: 'Lowest cell' }
  ),
  {
    AHRtg: 'Rated capacity',
    WChaRteMax: 'Rated charging power',
    WDisChaRteMax: 'Rated discharging power',
    DisChaRte: 'Self-discharge in a day',
    SoCMax: 'Maker’s upper charge limit',
    SoCMin: 'Maker’s lower charge limit',
    SocRsvMax: 'Upper reserve',
    SoCRsvMin: 'Lower reserve',
    DoD: 'Depth of discharge',
    NCyc: 'Cycles',
    ChaSt: 'Charging state',
    LocRemCtl: 'Control',
    Hb: 'Battery’s heartbeat',
    CtrlHb: 'Controller’s heartbeat',
    AlmRst: 'Reset alarms',
    Typ: 'Chemistry',
    State: 'State',
    StateVnd: 'Maker’s state code',
    WarrDt: 'End of warranty',
    V: 'Voltage',
    VMax: 'Upper voltage limit',
    VMin: 'Lower voltage limit',
    CellVAvg: 'Average cell voltage',
    A: 'Current',
    AChaMax: 'Charging current limit',
    ADisChaMax: 'Discharging current limit',
    W: 'Power',
    ReqInvState: 'Request to the inverter',
    ReqW: 'Power requested',
    SetOp: 'Connect or disconnect',
    SetInvState: 'Inverter’s state',
  }
);

export const commonModels: Record<number, [title: string, names: Names]> = {
  1: ['Identity', COMMON],
  101: ['Inverter, single phase', INVERTER],
  102: ['Inverter, split phase', INVERTER],
  103: ['Inverter, three phase', INVERTER],
  111: ['Inverter, single phase', INVERTER],
  112: ['Inverter, split phase', INVERTER],
  113: ['Inverter, three phase', INVERTER],
  120: ['Ratings', RATINGS],
  121: ['Basic settings', SETTINGS],
  122: ['Status and totals', STATUS],
  123: ['Power limit and controls', CONTROLS],
  124: ['Battery controls', STORAGE],
  160: ['DC inputs', DC_INPUTS],
  201: ['Meter, single phase', METER],
  202: ['Meter, split phase', METER],
  203: ['Meter, three phase wye', METER],
  204: ['Meter, three phase delta', METER],
  211: ['Meter, single phase', METER],
  212: ['Meter, split phase', METER],
  213: ['Meter, three phase wye', METER],
  214: ['Meter, three phase delta', METER],
  701: ['AC measurements', DER_MEASUREMENTS],
  704: ['Power limit and setpoints', DER_CONTROLS],
  713: ['Battery charge', DER_STORAGE],
  714: ['DC ports', DER_PORTS],
  802: ['Battery', BATTERY],
};
