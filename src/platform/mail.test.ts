import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { composeMail } from './mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const text = { subject: 'Bug', body: 'W < 0 & <Model 103>\nsecond line' };

beforeEach(() => jest.resetAllMocks());

it.each([
  ['feedback@example.com', ['feedback@example.com']],
  [null, []],
])('opens a plain-text draft to %s', async (recipient, recipients) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  expect(await composeMail({ recipient, ...text })).toBe('opened');
  expect(composeAsync).toHaveBeenCalledWith({ recipients, ...text, isHtml: false });
});

it('says when there is no mail account', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  expect(await composeMail({ recipient: null, ...text })).toBe('no-account');
  expect(composeAsync).not.toHaveBeenCalled();
});
