export const feedback = {
  title: 'Feedback',
  hint: 'Report a problem or ask for a feature',
  category: 'Category',
  categories: { bug: 'Bug', feature: 'Feature request', device: 'Device support' },
  message: 'Message',
  noMessage: 'Write a message first',
  withDevices: 'Attach device info (model IDs only)',
  withAddresses: 'Include IP addresses',
  modelIds: (ids: number[]): string => `SunSpec models ${ids.join(', ')}`,
  send: 'Send',
  sendHint: 'Send opens a draft in your mail app.',
  noRecipient: 'This build has no feedback address, so enter the recipient there.',
  noAccount: 'No mail account is set up on this phone',
  noDraft: 'Did no draft open?',
  copyHint: (recipient: string | null): string =>
    `Copy your message and send it${recipient === null ? '' : ` to ${recipient}`} another way. Your text is kept.`,
  copy: 'Copy message',
};
