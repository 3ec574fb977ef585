import Share from 'react-native-share';
import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = { uri: 'file:///cache/Quote.pdf', fileName: 'Quote.pdf' };
const openSheet = Share.open as jest.Mock;

it('shares a file as a PDF', async () => {
  openSheet.mockResolvedValue({ success: true });

  expect(await share.shareFile(FILE)).toBe('shared');
  expect(openSheet).toHaveBeenLastCalledWith({
    url: FILE.uri,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('reports a dismissal', async () => {
  openSheet.mockResolvedValue({ success: false, dismissedAction: true });

  expect(await share.shareText('https://example.com')).toBe('dismissed');
});

it('rejects when the sheet fails', async () => {
  openSheet.mockRejectedValue(new Error('not_available'));

  await expect(share.shareFile(FILE)).rejects.toThrow('not_available');
});
