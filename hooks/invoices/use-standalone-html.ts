import { useEffect, useState } from 'react';

import { useDependencies } from '@/context/DependenciesProvider';
import { buildStandaloneHtml, MissingLogoError } from '@/services/invoices/invoice-files';

type StandaloneHtml =
  { status: 'loading' | 'failed' | 'missingLogo' } | { status: 'loaded'; html: string };

/** Inlines the document's assets. The previous result stays until the next one is ready. */
export function useStandaloneHtml(
  html: string,
  logoHash: string | null,
): { result: StandaloneHtml; retry: () => void } {
  const dependencies = useDependencies();
  const [result, setResult] = useState<StandaloneHtml>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    buildStandaloneHtml(dependencies, { html, logoHash }).then(
      (standaloneHtml) => {
        if (isCurrent) setResult({ status: 'loaded', html: standaloneHtml });
      },
      (error: unknown) => {
        const status = error instanceof MissingLogoError ? 'missingLogo' : 'failed';
        if (isCurrent) setResult({ status });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [dependencies, html, logoHash, retryCount]);

  function retry(): void {
    setResult({ status: 'loading' });
    setRetryCount((count) => count + 1);
  }

  return { result, retry };
}
