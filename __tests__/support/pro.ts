import type { FakeBillingState } from '@/dev/fake-billing';

import { createTestDependencies } from './dependencies';
import { addProfile } from './factories';

/** Returns a device with a profile, whose store is in `billingState`. */
export async function createDevice(billingState: FakeBillingState = 'notPurchased') {
  const device = await createTestDependencies();
  addProfile(device);
  device.billing.setState(billingState);
  return device;
}
