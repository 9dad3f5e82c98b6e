import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { useDependencies } from '@/context/DependenciesProvider';
import { useStandaloneHtml } from '@/hooks/invoice-editor/use-standalone-html';
import { GUTTER, READABLE_WIDTH } from '@/theme/layout';

interface DocumentPreviewProps {
  /** Refers to its logo by hash and to its font by name. */
  html: string;
  logoHash: string | null;
}

const A4_ASPECT_RATIO = 210 / 297;
/** In a low window the page scrolls rather than becoming unreadable. */
const MIN_PAGE_WIDTH = 200;

/** Fills its parent with the A4 document. Use it in a StackScreen that is not scrollable. */
export function DocumentPreview({ html, logoHash }: DocumentPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { DocumentView } = useDependencies();
  const { result, retry } = useStandaloneHtml(html, logoHash);
  const [height, setHeight] = useState<number | null>(null);

  if (result.status === 'loading') {
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner size="large" />
      </View>
    );
  }

  if (result.status === 'loaded') {
    const maxWidth =
      height === null
        ? READABLE_WIDTH
        : Math.max((height - GUTTER) * A4_ASPECT_RATIO, MIN_PAGE_WIDTH);
    return (
      <View
        className="flex-1 items-center px-4"
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <View className="w-full flex-1" style={{ maxWidth }}>
          <DocumentView html={result.html} accessibilityLabel={t('invoiceEditor.document.label')} />
        </View>
      </View>
    );
  }

  return (
    <ScrollView contentContainerClassName="grow px-4">
      <ErrorState
        title={t('invoiceEditor.document.failedTitle')}
        message={
          result.status === 'missingLogo'
            ? t('invoiceEditor.document.missingLogoMessage')
            : t('invoiceEditor.document.failedMessage')
        }
        onRetry={retry}
      />
    </ScrollView>
  );
}
