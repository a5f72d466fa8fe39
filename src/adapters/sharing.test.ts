import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createSharingService } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/plan.ics', mimeType: 'text/calendar', title: 'Heifers' };
const service = createSharingService();

test('shareText passes the title as the email subject on both platforms', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await service.shareText({ title: 'Heifers', message: 'Day 0: GnRH' });

  expect(share).toHaveBeenCalledWith(
    { title: 'Heifers', message: 'Day 0: GnRH' },
    expect.objectContaining({ subject: 'Heifers' }),
  );
});

test('shareFile passes the MIME type', async () => {
  await service.shareFile(FILE);

  expect(shareAsync).toHaveBeenCalledWith(FILE.uri, {
    mimeType: 'text/calendar',
    dialogTitle: 'Heifers',
  });
});

test('shareFile resolves while another share sheet is opening', async () => {
  shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' });

  await expect(service.shareFile(FILE)).resolves.toBeUndefined();
});

test('shareFile rejects on any other error', async () => {
  shareAsync.mockRejectedValueOnce(new Error('file is not readable'));

  await expect(service.shareFile(FILE)).rejects.toThrow('file is not readable');
});
