import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { MissingFieldsProblem } from '@/hooks/invoice-editor/missing-fields';
import { formatFieldNames } from '@/locales/format';

interface IncompletePartyNoticeProps {
  problem: MissingFieldsProblem;
  onPress: () => unknown;
}

export function IncompletePartyNotice({ problem, onPress }: IncompletePartyNoticeProps): ReactNode {
  const { t } = useTranslation();
  const party = problem.type === 'missingProfileFields' ? 'profile' : 'client';

  return (
    <Notice
      tone="warning"
      title={t(`invoiceEditor.missingFields.${party}Title`)}
      message={t('invoiceEditor.missingFields.message', {
        fields: formatFieldNames(problem.fields),
      })}
      action={{ label: t(`invoiceEditor.missingFields.${party}Action`), onPress }}
    />
  );
}
