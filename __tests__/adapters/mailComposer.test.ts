import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { mailComposer } from '@/adapters/mailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const MESSAGE = { recipients: ['k.berger@example.com'], subject: 'Report', body: 'Attached.' };
const DRAFT = { ...MESSAGE, attachmentUri: 'file:///documents/report.pdf' };

test('reports that mail is unavailable', async () => {
  isAvailableAsync.mockResolvedValue(false);
  expect(await mailComposer.isAvailable()).toBe(false);
});

test('attaches the file', async () => {
  await mailComposer.composeMail(DRAFT);
  expect(composeAsync).toHaveBeenCalledWith({ ...MESSAGE, attachments: [DRAFT.attachmentUri] });
});

test('passes a rejection on, so that the caller can share instead', async () => {
  composeAsync.mockRejectedValueOnce(new Error('No mail app'));
  await expect(mailComposer.composeMail(DRAFT)).rejects.toThrow('No mail app');
});
