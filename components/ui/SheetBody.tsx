import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';
import { useScrollToFocusedInput } from '@/hooks/use-scroll-to-focused-input';

interface SheetBodyProps {
  header: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Scrolls `children` between `header` and `footer`. In a short window, all three scroll. */
export function SheetBody({ header, footer, children }: SheetBodyProps): ReactNode {
  const { isShort } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useScrollToFocusedInput(scrollViewRef, contentRef);

  return (
    <>
      {!isShort && header}
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        <View ref={contentRef}>
          {isShort && header}
          <View className={`gap-3 px-4 ${footer ? 'pb-1' : 'pb-4'}`}>{children}</View>
          {isShort && footer}
        </View>
      </ScrollView>
      {!isShort && footer}
    </>
  );
}
