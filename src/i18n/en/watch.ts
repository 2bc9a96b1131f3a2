const span = (minutes: number): string =>
  minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;

export const watch = {
  start: 'Watch',
  stop: 'Stop watching',
  running: (minutes: number): string => (minutes < 1 ? 'Watching' : `Watching · ${span(minutes)}`),
  waiting: 'Waiting for the site’s network',
  cutOff: 'Nothing answers: check the Wi-Fi',
  noTotal: 'No recent power reading',
};

export const peers = {
  own: 'This inverter',
  typical: 'A typical one',
  noInputs: 'It reports no DC inputs to compare.',
  causes: 'Shade or a dead string can do this, and so can fewer panels or another roof.',
};
