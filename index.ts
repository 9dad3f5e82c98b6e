import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/components/app/AppRoot';
import { createBilling } from '@/platform/billing';
import { createPlatformDependencies } from '@/platform/dependencies';
import { parseServerUrl } from '@/platform/server-url';
import type { Dependencies } from '@/types/dependencies';

const dependencies: Dependencies = {
  ...createPlatformDependencies(),
  billing: createBilling(),
  serverUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL),
};

registerRootComponent(() => createElement(AppRoot, { dependencies }));
