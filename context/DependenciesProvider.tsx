import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Dependencies } from '@/types/dependencies';

const DependenciesContext = createContext<Dependencies | null>(null);

interface DependenciesProviderProps {
  dependencies: Dependencies;
  children: ReactNode;
}

export function DependenciesProvider({
  dependencies,
  children,
}: DependenciesProviderProps): ReactElement {
  return <DependenciesContext value={dependencies}>{children}</DependenciesContext>;
}

export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesProvider ancestor.');
  return dependencies;
}
