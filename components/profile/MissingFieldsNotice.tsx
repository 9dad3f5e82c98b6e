import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import type { RequiredClientField, RequiredProfileField } from '@/domain/invoice/missing-fields';
import { formatFieldNames } from '@/locales/format';

interface MissingFieldsNoticeProps {
  fields: (RequiredProfileField | RequiredClientField)[];
}

export function MissingFieldsNotice({ fields }: MissingFieldsNoticeProps): ReactNode {
  const { t } = useTranslation();

  if (fields.length === 0) return <Notice tone="success" message={t('profile.missing.complete')} />;

  return (
    <Notice
      tone="warning"
      title={t('profile.missing.title')}
      message={t('profile.missing.message', { fields: formatFieldNames(fields) })}
    />
  );
}
