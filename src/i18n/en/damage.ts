const MAX_NAMED = 5;

const KINDS: Record<string, string> = {
  sites: 'site',
  devices: 'device',
  writeLog: 'a logged write of',
  summaries: 'the last reading of',
  powerLimits: 'the power limits of',
  events: 'events of',
  recordings: 'recorded readings of',
  visits: 'earlier visits to',
  visitNotes: 'the note on the visit',
  namedValues: 'the named values of',
  customModels: 'custom model',
  customMaps: 'register map',
  preferences: 'the stored',
};

function list(rows: { table: string; name: string }[], most: number): string {
  const names = [...new Set(rows.map(({ table, name }) => `${KINDS[table] ?? table} “${name}”`))];
  const more = names.length > most ? `, and ${names.length - most} more` : '';
  return names.slice(0, most).join(', ') + more;
}

export const damage = {
  title: 'Some saved data is damaged',
  body: (rows: { table: string; name: string }[]): string =>
    `Could not be read in full: ${list(rows, MAX_NAMED)}. It is kept as it was found, and everything else has opened.`,
  missing: (rows: { table: string; name: string }[], most = MAX_NAMED): string =>
    `Left out, because its saved data is damaged: ${list(rows, most)}.`,
  save: 'Save a copy',
  dismiss: 'Dismiss',
  fileName: 'Damaged data.json',
  saved: 'The copy is saved',
};
