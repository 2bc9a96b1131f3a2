export const polling = {
  poll: 'Poll',
  interval: 'Time between reads',
  seconds: (ms: number): string => `${ms / 1000} s`,
  every: (ms: number): string => `Poll every ${ms / 1000} s`,
  live: (when: string): string => `Live, read ${when}`,
  halted: 'Polling stopped',
  failed: 'The read failed',
  read: (when: string): string => `Read ${when}`,
  old: (when: string): string => `Old values, read ${when}`,
  stopped: (failures: number, reason: string): string =>
    `Polling stopped after ${failures} failed reads. ${reason}`,
  restart: 'Restart polling',
};
