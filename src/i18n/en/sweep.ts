import { SWEEP_LIMITS, type UnitListProblem } from '@/discovery/units/unit-list';
import type { Target } from '@/modbus/target';
import { count } from './plural';

function listProblem(problem: UnitListProblem): string {
  switch (problem.kind) {
    case 'empty':
      return 'Enter unit IDs, such as 1-12,31';
    case 'not-a-unit':
      return `“${problem.part}” is not a unit ID or a range such as 1-12`;
    case 'out-of-range':
      return `“${problem.part}” is outside ${SWEEP_LIMITS.min}–${SWEEP_LIMITS.max}`;
    case 'reversed':
      return `“${problem.part}” runs backwards`;
  }
}

export const sweep = {
  open: 'Find all units',
  openHint: 'Every device behind this address',
  title: 'Units',
  where: ({ host, port, framing }: Target): string =>
    `${host}:${port}${framing === 'rtu' ? ' · RTU over TCP' : ''}`,
  list: 'Unit IDs, such as 1-12,31',
  listProblem,
  start: 'Search',
  resume: 'Continue',
  stop: 'Stop',
  otherFraming: { tcp: 'Search with RTU over TCP', rtu: 'Search with Modbus TCP' },
  missing: {
    open: 'Missing a device?',
    why: 'Some devices answer only their own registers, and look absent. Choose what to ask for, and search again. The rows stay.',
    chosen: (what: string): string => `Looking for ${what}. Change`,
    lookFor: 'Look for',
    sunspec: 'SunSpec',
    typed: 'Another register',
  },
  progress: 'Units asked',
  states: {
    running: 'Searching…',
    stopped: 'Stopped',
    interrupted: 'Interrupted',
    failed: 'Interrupted',
    done: 'Done',
  },
  finishing: 'Taking a second look…',
  interrupted: 'The app left the screen, or the network changed. Some units have not been asked.',
  failed: (fault: string): string => `${fault}. Some units have not been asked.`,
  ignoresUnitId: 'This host gives the same answer on any unit ID, which counts as one device.',
  mayDiffer: 'The other units are being asked, in case one differs.',
  nothingFound:
    'No unit answered. Check the devices’ power, wiring and baud rate, and that Modbus is enabled.',
  found: (devices: number): string => `${devices} found`,
  unit: (unitId: number): string => `Unit ${unitId}`,
  isSaved: 'Saved',
  saveAll: 'Save all',
  saving: (done: number, total: number): string => `Saving ${done} of ${total}…`,
  saved: (devices: number): string => `Saved ${count(devices, 'device')}`,
  notSaved: (units: string): string =>
    `Not saved, since there was no answer this time: unit ${units}.`,
  moved: {
    title: (devices: number): string => `Have ${devices} devices moved?`,
    body: (host: string): string =>
      `They are saved at another address, and now answer at ${host}. Moving keeps their names and write logs.`,
    move: 'Move them here',
  },
};
