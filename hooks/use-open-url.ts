import { Linking } from 'react-native';

import { useAttemptAction } from './use-attempt-action';

/** Returns a function that opens `url` outside the app, showing a failure. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const attemptAction = useAttemptAction();
  return (url) => attemptAction(() => Linking.openURL(url));
}
