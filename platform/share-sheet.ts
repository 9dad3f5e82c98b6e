import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@/types/platform';

import { getNativeErrorCode } from './error-code';

export const shareSheet: ShareSheet = {
  async shareFile({ uri, name, mimeType }) {
    try {
      // Without `anchor`, the iPad popover points at the bottom centre, near the primary button.
      await shareAsync(uri, { mimeType, dialogTitle: name });
    } catch (error) {
      // Android rejects a second call while the sheet is open, which is not a failure to the user.
      if (getNativeErrorCode(error) !== 'ERR_SHARING_IN_PROGRESS') throw error;
    }
  },
};
