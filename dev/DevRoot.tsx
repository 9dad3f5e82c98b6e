import { type ReactNode, use } from 'react';

import { AppRoot } from '@/components/app/AppRoot';

import { environmentPromise } from './load-environment';
import { DevMenu } from './menu/DevMenu';

export function DevRoot(): ReactNode {
  const environment = use(environmentPromise);
  return (
    <>
      <AppRoot dependencies={environment.dependencies} />
      {!environment.isMenuHidden && <DevMenu environment={environment} />}
    </>
  );
}
