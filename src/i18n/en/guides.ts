import { USUAL_PAUSE_MS } from '@/discovery/usual';
import type { Target } from '@/modbus/target';

export type GuideSettings = Pick<Target, 'port' | 'unitId'> &
  Partial<Pick<Target, 'timeoutMs' | 'pauseMs' | 'framing'>> & {
    /** When these settings apply, where a make has several. */
    when?: string;
  };

export interface Guide {
  make: string;
  /** Matches the manufacturer that a saved device gave. */
  manufacturer?: RegExp;
  steps: string[];
  /** The likeliest first. */
  settings: GuideSettings[];
  /** What catches people out, the worst first. */
  notes: string[];
}

const WEB = 'Open the inverter’s web interface.';
const GENERIC = 'It has no SunSpec, so “Generic Modbus” is the right result.';

// From makers' manuals and open-source integrations; docs/USER_GUIDE.md lists the sources.
const makes: Guide[] = [
  {
    make: 'SMA',
    manufacturer: /^SMA\b/i,
    steps: [
      'Sign in to the inverter’s web interface as installer.',
      'Go to Device parameters › External communication › Modbus.',
      'Switch on the TCP server.',
    ],
    settings: [{ port: 502, unitId: 126 }],
    notes: [
      'It is off from the factory, and again after a reset.',
      'SunSpec is on unit 126; SMA’s own map is on unit 3.',
    ],
  },
  {
    make: 'Fronius GEN24, Tauro, Verto',
    manufacturer: /fronius/i,
    steps: [WEB, 'Go to Communication › Modbus.', 'Switch on “Slave as Modbus TCP”.'],
    settings: [{ port: 502, unitId: 1 }],
    notes: [
      'Access can be limited to one client address, which shuts out the phone.',
      'Writing has a second switch.',
      'Meters are on units from 200.',
    ],
  },
  {
    make: 'Fronius with Datamanager',
    steps: [WEB, 'Go to Settings › Modbus.', 'Set “Data output via Modbus” to TCP.'],
    settings: [
      { port: 502, unitId: 1, timeoutMs: 5000, when: 'Inverter number 01' },
      { port: 502, unitId: 100, timeoutMs: 5000, when: 'Inverter number 00' },
    ],
    notes: [
      'It is slow: allow several seconds.',
      'It may be off at night.',
      'The unit ID is the inverter’s number. Meters are on units from 240.',
    ],
  },
  {
    make: 'SolarEdge',
    manufacturer: /solaredge/i,
    steps: [
      'With a display: go to Communication › LAN › Modbus TCP, enable it, and skip to step 4.',
      'Without one: hold the red switch at P for under 5 s, then join the inverter’s Wi-Fi.',
      'Open its page, go to Site Communication › Modbus TCP and enable it.',
      'Rejoin the site’s network and connect.',
    ],
    settings: [
      { port: 1502, unitId: 1 },
      { port: 502, unitId: 1, when: 'Some models' },
    ],
    notes: [
      'Connect within 2 minutes of enabling it. Tap Keep trying before you start.',
      'It allows one client only.',
      'An update can switch it off.',
    ],
  },
  {
    make: 'Kostal',
    manufacturer: /kostal/i,
    steps: [WEB, 'Go to Settings › Modbus / SunSpec (TCP) and switch it on.'],
    settings: [
      { port: 1502, unitId: 71, when: 'Plenticore, PIKO IQ' },
      { port: 502, unitId: 71, when: 'KSEM meter' },
    ],
    notes: ['The KSEM meter answers on any unit ID.'],
  },
  {
    make: 'KACO',
    manufacturer: /kaco/i,
    steps: [
      'Open the inverter’s web interface; on the NX3, the Wi-Fi stick’s Modbus page.',
      'Switch on Modbus TCP.',
    ],
    settings: [
      { port: 502, unitId: 1 },
      { port: 502, unitId: 3, when: 'NX3, NH3' },
    ],
    notes: ['Writing has its own switch.'],
  },
  {
    make: 'ABB, FIMER',
    manufacturer: /^ABB\b|fimer|power-one/i,
    steps: ['Switch on Modbus TCP on the logger card (VSN300 or VSN700).'],
    settings: [
      { port: 502, unitId: 2 },
      { port: 502, unitId: 247 },
    ],
    notes: ['It is off at night.'],
  },
  {
    make: 'Enphase',
    manufacturer: /enphase/i,
    steps: ['Ask Enphase support to enable Modbus TCP on the IQ Gateway. Only they can.'],
    settings: [{ port: 502, unitId: 1 }],
    notes: [],
  },
  {
    make: 'Huawei',
    manufacturer: /huawei/i,
    steps: [
      'Sign in to the FusionSolar app as installer.',
      'Go to Device commissioning › Settings › Communication configuration › Dongle parameter settings.',
      'Enable Modbus TCP. “Restricted” shuts out the phone.',
    ],
    settings: [
      { port: 502, unitId: 1, pauseMs: USUAL_PAUSE_MS, when: 'Through the dongle' },
      { port: 6607, unitId: 0, pauseMs: USUAL_PAUSE_MS, when: 'The inverter’s own Wi-Fi' },
    ],
    notes: [
      'It allows one client: a new one pushes out the old.',
      'It needs a pause after connecting.',
      GENERIC,
    ],
  },
  {
    make: 'Sungrow',
    manufacturer: /sungrow/i,
    steps: [
      'Open the iSolarCloud app.',
      'Go to Support › Local Access › More › Communication Settings.',
      'Switch on the Inverter ETH port.',
    ],
    settings: [{ port: 502, unitId: 1 }],
    notes: ['The WiNet-S stick has its own switch and needs recent firmware.', GENERIC],
  },
  {
    make: 'Victron GX',
    manufacturer: /victron/i,
    steps: [
      'Go to Settings › Services › Modbus TCP; on newer firmware, Settings › Integrations › Modbus TCP server.',
      'Switch it on.',
    ],
    settings: [{ port: 502, unitId: 100 }],
    notes: ['Its “Available services” page lists the other unit IDs.', GENERIC],
  },
  {
    make: 'GoodWe',
    manufacturer: /goodwe/i,
    steps: ['Switch on Modbus TCP in the SolarGo app.'],
    settings: [{ port: 502, unitId: 247 }],
    notes: ['It needs the Wi-Fi/LAN Kit-20; older sticks have no Modbus TCP.', GENERIC],
  },
];

/** These two follow the unit ID that the user gave. */
function general(unitId: number): Guide[] {
  return [
    {
      make: 'RS-485 gateway',
      steps: [
        'Open the gateway’s web page.',
        'Set the mode to TCP server.',
        'Set the protocol to Modbus TCP to RTU, or leave it transparent.',
      ],
      settings: [
        { port: 502, unitId, framing: 'tcp' },
        { port: 502, unitId, framing: 'rtu', when: 'Transparent mode' },
        { port: 4196, unitId, framing: 'tcp', when: 'Waveshare’s port' },
        { port: 4196, unitId, framing: 'rtu', when: 'Waveshare’s port, in transparent mode' },
      ],
      notes: ['The baud rate must match the serial device, and the unit ID is that device’s.'],
    },
    {
      make: 'Other make',
      steps: [
        'Open the device’s web interface, display or installer app.',
        'Look for Modbus TCP or SunSpec in its communication settings, and switch it on.',
        'Note the port and unit ID shown there or in the manual, and connect with them.',
      ],
      settings: [],
      notes: [],
    },
  ];
}

export const guides = {
  all: (unitId: number): Guide[] => [...makes, ...general(unitId)],
  choose: 'Choose the make to see its steps.',
  change: 'Choose another make',
  caveat: 'Menus move between firmware versions.',
  use: (settings: string): string => `Use ${settings}`,
};
