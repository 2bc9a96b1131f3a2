import { File } from 'expo-file-system';
import { Linking } from 'react-native';

import { composeMail } from './mail';

const native = jest.requireActual(
  '../../node_modules/expo-mail-composer/build/ExpoMailComposer'
).default;
const text = { subject: 'Bug & more', body: 'W < 0 & <Model 103>?\nbcc=100% €' };
const report = { name: '../Barn [2/3].html', mimeType: 'text/html', text: '<p>21 °C</p>' };

function phoneWith({ composer, linkHandler = false }) {
  native.isAvailableAsync = async () => composer;
  native.composeAsync = jest.fn();
  Linking.openURL = jest.fn(async () => {
    if (!linkHandler) throw new Error('Unable to open URL');
  });
}

it.each([
  ['feedback@example.com', ['feedback@example.com']],
  [null, []],
])('opens a plain-text draft to %s', async (recipient, recipients) => {
  phoneWith({ composer: true });
  expect(await composeMail({ recipient, ...text })).toBe('opened');
  expect(native.composeAsync).toHaveBeenCalledWith({ recipients, ...text, isHtml: false });
});

it('attaches the latest text of a file from the cache, which Android’s composer may share', async () => {
  phoneWith({ composer: true });
  await composeMail({ recipient: null, ...text, attachments: [{ ...report, text: 'earlier' }] });
  await composeMail({ recipient: null, ...text, attachments: [report] });
  const { attachments } = native.composeAsync.mock.lastCall[0];
  expect(attachments).toEqual(['file:///mock/cache/-Barn%20-2-3-.html']);
  expect(await new File(attachments[0]).text()).toBe(report.text);
});

it('without Apple Mail, opens a link in which the text stays text', async () => {
  phoneWith({ composer: false, linkHandler: true });
  expect(await composeMail({ recipient: 'a+b@example.com', ...text })).toBe('linked');
  const link = new URL(Linking.openURL.mock.lastCall[0]);
  expect(`${link.protocol}${link.pathname}`).toBe('mailto:a%2Bb@example.com');
  expect(Object.fromEntries(link.searchParams)).toEqual({
    subject: text.subject,
    body: text.body.replace('\n', '\r\n'),
  });
});

it('says when no app takes the link', async () => {
  phoneWith({ composer: false });
  expect(await composeMail({ recipient: null, ...text })).toBe('no-account');
});

it('never opens a draft without its attachment', async () => {
  phoneWith({ composer: false, linkHandler: true });
  expect(await composeMail({ recipient: null, ...text, attachments: [report] })).toBe(
    'cannot-attach'
  );
  expect(Linking.openURL).not.toHaveBeenCalled();
});
