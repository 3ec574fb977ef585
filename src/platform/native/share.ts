import Share, { type ShareOptions } from 'react-native-share';
import type { ShareResult, ShareSheet } from '../share';

async function openShareSheet(options: ShareOptions): Promise<ShareResult> {
  // By default a dismissal rejects, like a real failure.
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'dismissed';
}

export const share: ShareSheet = {
  shareFile: (file, subject) =>
    openShareSheet({ url: file.uri, type: 'application/pdf', subject }),
  shareText: (message, subject) => openShareSheet({ message, subject }),
};
