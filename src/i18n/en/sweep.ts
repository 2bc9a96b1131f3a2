import { SWEEP_LIMITS, type UnitListProblem } from '@/discovery/units/unit-list';
import type { Target } from '@/modbus/target';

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
  open: 'Search units',
  openHint: 'By unit ID, or by a register of their own',
  title: 'Units',
  where: ({ host, port, framing }: Target): string =>
    `${host}:${port}${framing === 'rtu' ? ' · RTU over TCP' : ''}`,
  list: 'Unit IDs, such as 1-12,31',
  listProblem,
  start: 'Search',
  resume: 'Keep searching',
  stop: 'Stop',
  otherFraming: { tcp: 'Search with RTU over TCP', rtu: 'Search with Modbus TCP' },
  register: {
    open: 'Ask for another register',
    change: (place: string): string => `Asking for ${place.toLowerCase()}. Change`,
    why: 'Some devices answer only their own registers. Enter one from the maker’s list.',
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
  unit: (unitId: number): string => `Unit ${unitId}`,
};
