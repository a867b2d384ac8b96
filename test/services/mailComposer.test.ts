import { Linking } from 'react-native';
import { createMailComposer } from '@services/native/mailComposer';

const mailtoUrl = 'mailto:support@example.com?subject=Hello';
const { openComposer } = createMailComposer({ logError: jest.fn() });
const canOpenURL = jest.spyOn(Linking, 'canOpenURL');
const openURL = jest.spyOn(Linking, 'openURL');

beforeEach(() => {
  canOpenURL.mockReset().mockResolvedValue(true);
  openURL.mockReset().mockResolvedValue(true);
});

test('opens mailtoUrl and resolves with true', async () => {
  expect(await openComposer(mailtoUrl)).toBe(true);
  expect(openURL).toHaveBeenCalledWith(mailtoUrl);
});

test.each([
  ['no app handles mailto', () => canOpenURL.mockResolvedValue(false)],
  ['canOpenURL rejects', () => canOpenURL.mockRejectedValue(new Error('Undeclared scheme'))],
  ['openURL rejects', () => openURL.mockRejectedValue(new Error('No activity'))],
])('resolves with false when %s', async (_name, configureLinking) => {
  configureLinking();
  expect(await openComposer(mailtoUrl)).toBe(false);
});
