import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

interface ChipRowProps {
  children: ReactNode;
}

/** Scrolls to the screen's edges, so its parent must have the standard gutter. */
export function ChipRow({ children }: ChipRowProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 -my-1 shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {children}
    </ScrollView>
  );
}
