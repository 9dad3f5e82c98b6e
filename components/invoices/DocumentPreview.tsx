import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { useDependencies } from '@/context/DependenciesProvider';
import { useStandaloneHtml } from '@/hooks/invoices/use-standalone-html';
import { GUTTER, READABLE_WIDTH } from '@/theme/layout';

interface DocumentPreviewProps {
  /** Refers to its logo by hash and to its font by name. */
  html: string;
  logoHash: string | null;
}

const A4_ASPECT_RATIO = 210 / 297;
/** In a short window the page scrolls rather than becoming unreadable. */
const MIN_PAGE_WIDTH = 200;

/** Fills its parent with the A4 document. Use it in a StackScreen that is not scrollable. */
export function DocumentPreview({ html, logoHash }: DocumentPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { DocumentView } = useDependencies();
  const { result, retry } = useStandaloneHtml(html, logoHash);
  const [pageWidth, setPageWidth] = useState(READABLE_WIDTH);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const fittedWidth = (nativeEvent.layout.height - GUTTER) * A4_ASPECT_RATIO;
    setPageWidth(Math.max(fittedWidth, MIN_PAGE_WIDTH));
  }

  return (
    <View className="flex-1 justify-center px-4" onLayout={handleLayout}>
      {result.status === 'loading' && <Spinner size="large" />}
      {result.status === 'loaded' && (
        <View className="w-full flex-1 self-center" style={{ maxWidth: pageWidth }}>
          <DocumentView html={result.html} accessibilityLabel={t('invoiceEditor.document.label')} />
        </View>
      )}
      {(result.status === 'failed' || result.status === 'missingLogo') && (
        <ScrollView contentContainerClassName="grow">
          <ErrorState
            title={t('invoiceEditor.document.failedTitle')}
            message={t(`invoiceEditor.document.${result.status}Message`)}
            onRetry={retry}
          />
        </ScrollView>
      )}
    </View>
  );
}
