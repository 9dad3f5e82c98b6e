import type { Profile } from '@/types/records';

import { createTestDependencies } from './dependencies';
import { addClient, addProfile } from './factories';

interface BusinessOptions {
  now?: string;
  profile?: Partial<Profile>;
}

/** Returns a device with a complete profile and one client at € 80 an hour. */
export async function createBusiness({ now, profile }: BusinessOptions = {}) {
  const dependencies = await createTestDependencies({ now });
  addProfile(dependencies, profile);
  return { dependencies, client: addClient(dependencies) };
}
