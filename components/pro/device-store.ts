import { Platform } from 'react-native';

import type { PurchaseProof } from '@/types/billing';

export const DEVICE_STORE: PurchaseProof['store'] = Platform.OS === 'android' ? 'google' : 'apple';

const TERMS_URLS = {
  apple: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  google: 'https://play.google.com/about/play-terms/',
};

export const TERMS_URL = TERMS_URLS[DEVICE_STORE];
