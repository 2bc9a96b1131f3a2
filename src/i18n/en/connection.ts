import type { FramingName } from '@/modbus/target';

export const connection = {
  edit: 'Edit connection',
  editHint: 'Address, unit, timing and framing',
  title: 'Connection',
  pause: 'Pause after connecting (ms)',
  pauseHint: 'Some dongles ignore requests for the first 2 seconds.',
  framing: 'Framing',
  framings: { tcp: 'Modbus TCP', rtu: 'RTU over TCP' } satisfies Record<FramingName, string>,
  framingHint: 'RTU over TCP is for an RS-485 bridge in transparent mode.',
  writeFunction: 'Write a single register with',
  function: (code: string): string => `Function ${code}`,
  saved: 'Connection saved',
  discard: {
    title: 'Discard the changes?',
    body: 'The connection stays as it was.',
    confirm: 'Discard',
  },
};
