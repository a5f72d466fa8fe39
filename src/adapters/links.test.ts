import { openURL } from 'expo-linking';

import { createLinkService } from './links';

jest.mock('expo-linking', () => ({ canOpenURL: async () => false, openURL: jest.fn() }));

const service = createLinkService();

test('opens a scheme for which canOpenURL is false', async () => {
  await service.openUrl('tel:+15125550100');

  expect(openURL).toHaveBeenCalledWith('tel:+15125550100');
});

test('rejects when no app handles the URL', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(service.openUrl('sms:+15125550100')).rejects.toThrow('Unable to open URL');
});
