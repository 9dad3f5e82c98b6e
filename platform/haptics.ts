import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

import type { Haptics } from '@/types/platform';

export const haptics: Haptics = {
  notifySuccess() {
    // Android's view haptics follow the user's setting and need no VIBRATE permission.
    const feedback =
      Platform.OS === 'android'
        ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
        : notificationAsync(NotificationFeedbackType.Success);
    feedback.catch((error: unknown) => console.warn('Haptic feedback failed.', error));
  },
};
