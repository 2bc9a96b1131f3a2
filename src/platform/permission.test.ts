import { PermissionsAndroid, Platform } from 'react-native';

import { requestLocalNetwork } from './permission';

function phone(os: typeof Platform.OS, version: number, granted = false) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(granted);
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('granted');
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', 40],
  ['web', 0],
  ['android', 36],
] as const)('asks nothing on %s %i', async (os, version) => {
  const prompt = phone(os, version);
  expect(await requestLocalNetwork()).toBe(true);
  expect(prompt).not.toHaveBeenCalled();
});

describe('on Android 17', () => {
  it('does not ask for what is granted', async () => {
    const prompt = phone('android', 37, true);
    expect(await requestLocalNetwork()).toBe(true);
    expect(prompt).not.toHaveBeenCalled();
  });

  it.each([
    ['granted', true],
    ['denied', false],
    ['never_ask_again', false],
  ] as const)('takes the answer %s as %s', async (answer, allowed) => {
    const prompt = phone('android', 37).mockResolvedValue(answer);
    expect(await requestLocalNetwork()).toBe(allowed);
    expect(prompt).toHaveBeenCalledWith('android.permission.ACCESS_LOCAL_NETWORK');
  });

  it('shares one prompt between concurrent calls, and asks again later', async () => {
    const prompt = phone('android', 37).mockResolvedValueOnce('denied');
    const answers = await Promise.all([requestLocalNetwork(), requestLocalNetwork()]);
    expect(answers).toEqual([false, false]);
    expect(prompt).toHaveBeenCalledTimes(1);
    expect(await requestLocalNetwork()).toBe(true);
  });

  it('asks again after a prompt that could not be shown', async () => {
    phone('android', 37).mockRejectedValueOnce(new Error('not attached to an Activity'));
    await expect(requestLocalNetwork()).rejects.toThrow('Activity');
    expect(await requestLocalNetwork()).toBe(true);
  });
});
