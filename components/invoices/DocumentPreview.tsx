import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { Spinner } from '@/components/ui/Spinner';
import { useDependencies } from '@/context/DependenciesProvider';
import { useStandaloneHtml } from '@/hooks/invoice-editor/use-standalone-html';

interface DocumentPreviewProps {
  /** Refers to its logo by hash and to its font by name. */
  html: string;
  logoHash: string | null;
}

/** Fills its parent with the A4 document. Use it in a StackScreen that is not scrollable. */
export function DocumentPreview({ html, logoHash }: DocumentPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { DocumentView } = useDependencies();
  const { result, retry } = useStandaloneHtml(html, logoHash);

  if (result.status === 'loading') {
    return (
      <View className="flex-1 items-center justify-center">
        <Spinner size="large" />
      </View>
    );
  }

  if (result.status === 'loaded') {
    return (
      <View className="w-full max-w-readable flex-1 self-center">
        <DocumentView html={result.html} accessibilityLabel={t('invoiceEditor.document.label')} />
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
