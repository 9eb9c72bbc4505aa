import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';

/** Android does not tell whether the user sent the file, so there it is always "unknown". */
export type ShareOutcome = 'completed' | 'cancelled' | 'unknown';

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Resolves once the sheet has closed. The receiving app may read the file after that. */
  shareFile(file: SharedFile): Promise<ShareOutcome>;
}

/** expo-sharing drops the flag that tells a completed share from a cancelled one. */
async function shareFileOnIos({ uri, fileName }: SharedFile): Promise<ShareOutcome> {
  const { success } = await Share.open({ url: uri, subject: fileName, failOnCancel: false });
  return success ? 'completed' : 'cancelled';
}

/** react-native-share reports success here as soon as an app is chosen, even if nothing is sent. */
async function shareFileOnAndroid({ uri, fileName, mimeType }: SharedFile): Promise<ShareOutcome> {
  await shareAsync(uri, { mimeType, dialogTitle: fileName });
  return 'unknown';
}

export const systemShareSheet: ShareSheet = {
  shareFile: Platform.OS === 'ios' ? shareFileOnIos : shareFileOnAndroid,
};
