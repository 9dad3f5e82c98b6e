import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useReplaceScreen } from '@/hooks/use-replace-screen';
import { useToast } from '@/hooks/use-toast';

interface SentInvoiceRedirectProps {
  invoiceId: string;
  isSentHere: boolean;
}

/** Replaces the editor with the sent invoice, as soon as no other screen covers it. */
export function SentInvoiceRedirect({
  invoiceId,
  isSentHere,
}: SentInvoiceRedirectProps): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const replaceScreen = useReplaceScreen();
  const isFocused = useIsFocused();

  const openInvoice = useEffectEvent(() => {
    if (!isSentHere) showToast({ message: t('invoiceEditor.concept.alreadySent') });
    replaceScreen(invoiceId, `/invoice/${invoiceId}`);
  });

  useEffect(() => {
    if (isFocused) openInvoice();
  }, [isFocused]);

  return null;
}
