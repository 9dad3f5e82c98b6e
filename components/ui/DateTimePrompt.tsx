import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '@/context/DependenciesProvider';
import { useTheme } from '@/context/ThemeProvider';

import { Button } from './Button';
import { Card } from './Card';
import { Sheet } from './Sheet';

interface DateTimePromptProps {
  title: string;
  mode: 'date' | 'time';
  initialValue: string;
  onConfirm: (value: string) => void;
  onClose: () => void;
}

/** The system's date or time picker, shown while it is mounted. */
export function DateTimePrompt({
  title,
  mode,
  initialValue,
  onConfirm,
  onClose,
}: DateTimePromptProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { presentation, Component: Picker } = useDependencies().DateTimePicker;
  const [value, setValue] = useState(initialValue);

  if (presentation === 'dialog') {
    return (
      <Picker
        mode={mode}
        value={initialValue}
        colorScheme={colorScheme}
        onChange={onConfirm}
        onDismiss={onClose}
      />
    );
  }

  function handleConfirm(): void {
    onClose();
    onConfirm(value);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={handleConfirm} />}
    >
      <Card className="items-center p-2">
        <Picker
          mode={mode}
          value={value}
          colorScheme={colorScheme}
          onChange={setValue}
          onDismiss={onClose}
        />
      </Card>
    </Sheet>
  );
}
