import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { ErrorState } from '@/components/ui/ErrorState';

export function FullScreenError(props: ComponentProps<typeof ErrorState>): ReactNode {
  return (
    <SafeAreaView className="flex-1 bg-background">
      <ScrollView contentContainerClassName="grow px-4">
        <ErrorState {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}
