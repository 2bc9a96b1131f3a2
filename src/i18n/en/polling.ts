export const polling = {
  poll: 'Poll',
  every: (ms: number): string => `Every ${ms / 1000} s`,
  faster: 'Poll more often',
  slower: 'Poll less often',
  read: (when: string): string => `Read ${when}`,
  old: (when: string): string => `Old values, read ${when}`,
  stopped: (failures: number, reason: string): string =>
    `Polling stopped after ${failures} failed reads. ${reason}`,
  restart: 'Restart polling',
};
