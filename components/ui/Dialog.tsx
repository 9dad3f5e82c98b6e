import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DialogQuestion } from '@/context/dialog-context';
import { useLayout } from '@/hooks/use-layout';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps {
  question: DialogQuestion<unknown>;
  /** Receives the index of the chosen option, or `null` when the user cancels. */
  onAnswer: (optionIndex: number | null) => void;
}

const DIALOG_WIDTH = 340;
const WIDE_DIALOG_WIDTH = 400;

export function Dialog({ question, onAnswer }: DialogProps): ReactNode {
  const { t } = useTranslation();
  const { isWide, isLargeText } = useLayout();
  const { title, message, options, cancelLabel = t('common.cancel') } = question;

  return (
    <Overlay
      position="center"
      maxWidth={isWide || isLargeText ? WIDE_DIALOG_WIDTH : DIALOG_WIDTH}
      accessibilityLabel={title}
      onClose={() => onAnswer(null)}
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-5 p-5"
      >
        <View className="gap-2 pt-1">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!message && <Text tone="secondary">{message}</Text>}
        </View>
        <View className="gap-2">
          {options.map(({ label, variant = 'primary' }, index) => (
            <Button key={label} label={label} variant={variant} onPress={() => onAnswer(index)} />
          ))}
          <Button
            label={cancelLabel}
            variant={options.length === 0 ? 'primary' : 'secondary'}
            onPress={() => onAnswer(null)}
          />
        </View>
      </ScrollView>
    </Overlay>
  );
}
