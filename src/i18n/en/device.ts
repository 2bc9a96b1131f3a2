export const device = {
  title: 'Device',
  kinds: { sunspec: 'SunSpec', modbus: 'Modbus' },
  generic: 'Generic Modbus',
  unnamed: (host: string, unitId = 1): string =>
    `Device at ${host}${unitId === 1 ? '' : ` unit ${unitId}`}`,
  onUnit: (unitId: number): string => `unit ${unitId}`,
  genericHint: 'Read it under Raw registers, or use a map under Named values.',
  undecided: 'It may still speak SunSpec. Try again, or set a longer timeout.',
  manufacturer: 'Manufacturer',
  modelName: 'Model',
  serial: 'Serial number',
  copySerial: 'Copy serial number',
  firmware: 'Firmware',
  seen: (when: string): string => `Seen ${when}`,
  timeout: 'Timeout',
  pause: 'Pause after connecting',
  milliseconds: (ms: number): string => `${ms} ms`,
  refresh: 'Refresh',
  models: 'SunSpec models',
  commonSection: (index: number, title?: string): string =>
    `Device ${index}${title ? ` · ${title}` : ''}`,
  unknownModel: 'Unknown model',
  modelFacts: (length: number, address: number): string => `Length ${length} · at ${address}`,
  modelRow: (id: number, label: string): string => `Model ${id}, ${label}`,
  partial: (reason: string): string => `This list may be incomplete. ${reason}`,
  otherDevice:
    'Another device answers at this address now, so nothing was read from it or written to it.',
  notReady:
    'The device answers, but not as it did before. An inverter does that while it starts or stops.',
  resolve: 'Review',
  withSerial: (name: string, serial: string | null): string =>
    serial ? `${name} (serial ${serial})` : name,
  tools: 'Tools',
  registers: 'Raw registers',
  rename: 'Rename',
  name: 'Name',
  deleteDevice: 'Delete device',
  deleteTitle: (name: string): string => `Delete ${name}?`,
  deleteBody:
    'This removes the device, its named values and its write log from the app. The device itself is not changed.',
};
