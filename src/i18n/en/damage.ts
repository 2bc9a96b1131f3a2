const MAX_NAMED = 5;

const KINDS: Record<string, string> = {
  sites: 'site',
  devices: 'device',
  writeLog: 'a logged write of',
  summaries: 'the last reading of',
  powerLimits: 'the power limits of',
  namedValues: 'the named values of',
  customModels: 'custom model',
  customMaps: 'register map',
  preferences: 'the stored',
};

export const damage = {
  title: 'Some saved data is damaged',
  body: (rows: { table: string; name: string }[]): string => {
    const names = [...new Set(rows.map(({ table, name }) => `${KINDS[table] ?? table} “${name}”`))];
    const more = names.length > MAX_NAMED ? `, and ${names.length - MAX_NAMED} more` : '';
    return `Could not be read in full: ${names.slice(0, MAX_NAMED).join(', ')}${more}. It is kept as it was found, and everything else has opened.`;
  },
  save: 'Save a copy',
  dismiss: 'Dismiss',
  fileName: 'Damaged data.json',
  saved: 'The copy is saved',
};
