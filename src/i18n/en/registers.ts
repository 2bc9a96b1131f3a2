export const registers = {
  title: 'Raw registers',
  table: 'Table',
  tables: {
    holding: 'Holding register',
    input: 'Input register',
    coil: 'Coil',
    discrete: 'Discrete input',
  },
  address: 'Start address (0-based)',
  count: 'Count',
  format: 'Format',
  read: 'Read',
  empty:
    'Choose a table and an address, then tap Read. Addresses are 0-based, so one less than in a manual that counts from 1.',
  caption: (table: string): string => `${table}s, 0-based`,
  bits: { 0: '0 (off)', 1: '1 (on)' },
};
