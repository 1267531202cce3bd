import { Share } from 'react-native';
import FileShare from 'react-native-share';

import { createShareService } from './share.service';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const CSV_FILE = {
  uri: 'file:///files/storage/exports/history.csv',
  fileName: 'history.csv',
  mimeType: 'text/csv',
};

const openFileShareSheet = jest.mocked(FileShare.open);
const openTextShareSheet = jest.spyOn(Share, 'share');
const share = createShareService();

describe('shareText', () => {
  it('passes the message to the share sheet', async () => {
    openTextShareSheet.mockResolvedValueOnce({ action: 'sharedAction' });

    await share.shareText('Join me with K7M4QX');

    expect(openTextShareSheet).toHaveBeenLastCalledWith({ message: 'Join me with K7M4QX' });
  });

  it('resolves when the user dismisses the sheet', async () => {
    openTextShareSheet.mockResolvedValueOnce({ action: 'dismissedAction' });

    await expect(share.shareText('Join me with K7M4QX')).resolves.toBeUndefined();
  });
});

describe('shareFile', () => {
  it('passes the file and its type to the share sheet', async () => {
    await share.shareFile(CSV_FILE);

    expect(openFileShareSheet).toHaveBeenLastCalledWith(
      expect.objectContaining({
        url: 'file:///files/storage/exports/history.csv',
        type: 'text/csv',
      }),
    );
  });

  it('disables the library’s rejection on dismissal', async () => {
    await share.shareFile(CSV_FILE);

    expect(openFileShareSheet).toHaveBeenLastCalledWith(
      expect.objectContaining({ failOnCancel: false }),
    );
  });

  it('rejects when the sheet cannot open', async () => {
    openFileShareSheet.mockRejectedValueOnce(new Error('not_available'));

    await expect(share.shareFile(CSV_FILE)).rejects.toThrow('not_available');
  });
});
