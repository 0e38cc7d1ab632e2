import { Linking, Platform } from 'react-native';
import { links } from './links';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['android', 'sms:+254110000123?body=A%20%26%20B%3F'],
  ['ios', 'sms:+254110000123&body=A%20%26%20B%3F'],
] as const)('opens the SMS composer on %s with an encoded body', async (os, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await links.openSmsComposer({ recipient: '+254 110 000 123', body: 'A & B?' });
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});
