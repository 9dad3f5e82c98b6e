import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormTextField } from '@/components/ui/FormTextField';
import { INTEGER_INPUT_PROPS } from '@/components/ui/input-props';
import { RadioRow } from '@/components/ui/RadioRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { ClientControl } from '@/hooks/clients/use-client-form';
import { LINE_GROUPINGS } from '@/types/records';

interface ClientInvoicingFieldsProps {
  control: ClientControl;
}

export function ClientInvoicingFields({ control }: ClientInvoicingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: lineGrouping } = useController({ control, name: 'lineGrouping' });

  return (
    <>
      <SectionHeader title={t('clients.editor.sections.invoicing')} />
      <FormTextField
        control={control}
        name="paymentTermDays"
        label={t('clients.editor.paymentTerm')}
        suffix={t('clients.editor.days')}
        {...INTEGER_INPUT_PROPS}
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="defaultReference"
        label={t('clients.editor.reference')}
        hint={t('clients.editor.referenceHint')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
      />
      <SectionHeader title={t('clients.editor.lineGrouping')} />
      <View role="radiogroup" aria-label={t('clients.editor.lineGrouping')}>
        <RowGroup>
          {LINE_GROUPINGS.map((grouping) => (
            <RadioRow
              key={grouping}
              title={t(`clients.editor.lineGroupings.${grouping}.title`)}
              subtitle={t(`clients.editor.lineGroupings.${grouping}.description`)}
              isSelected={grouping === lineGrouping.value}
              onPress={() => lineGrouping.onChange(grouping)}
            />
          ))}
        </RowGroup>
      </View>
    </>
  );
}
