import type { ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DialogProvider } from '@/components/ui/DialogProvider';
import { PortalHost } from '@/components/ui/PortalHost';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { ProProvider } from '@/context/ProProvider';
import { SyncProvider } from '@/context/SyncProvider';
import { useSetting } from '@/hooks/use-setting';

import { AppFrame } from './AppFrame';

interface AppProvidersProps {
  children: ReactNode;
}

/** Requires a DependenciesProvider ancestor with a migrated database. */
export function AppProviders({ children }: AppProvidersProps): ReactNode {
  const [themePreference] = useSetting('theme');

  return (
    <AppFrame themePreference={themePreference}>
      <SyncProvider>
        <ProProvider>
          <KeyboardProvider>
            <ToastProvider>
              <DialogProvider>
                <PortalHost>{children}</PortalHost>
              </DialogProvider>
            </ToastProvider>
          </KeyboardProvider>
        </ProProvider>
      </SyncProvider>
    </AppFrame>
  );
}
