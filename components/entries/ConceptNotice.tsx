import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';

interface ConceptNoticeProps {
  conceptId: string;
  /** Whether saving takes the entry out of the concept. */
  isLeaving: boolean;
}

export function ConceptNotice({ conceptId, isLeaving }: ConceptNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { from } = useLocalSearchParams<{ from?: string }>();

  function handleOpenConcept(): void {
    // The concept's editor is then right beneath, and a second one could overwrite its changes.
    if (from === 'invoice') router.back();
    else router.push(`/concept/${conceptId}`);
  }

  return (
    <Notice
      tone={isLeaving ? 'warning' : 'info'}
      message={t(isLeaving ? 'entries.editor.leavesConcept' : 'entries.editor.inConcept')}
      action={{
        label: t('entries.editor.openConcept'),
        onPress: handleOpenConcept,
      }}
    />
  );
}
