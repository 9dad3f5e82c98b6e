import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatBreak } from '@/locales/format-entry';

interface BreakRowProps {
  /** The minutes as typed, or `''` for no break. */
  value: string;
  onChange: (value: string) => void;
  error?: string;
}

const PRESET_MINUTES = [0, 15, 30, 60];

export function BreakRow({ value, onChange, error }: BreakRowProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const minutes = Number(value);

  function handleClose(): void {
    setIsOpen(false);
  }

  function handleSelectPreset(presetMinutes: number): void {
    handleClose();
    onChange(presetMinutes === 0 ? '' : String(presetMinutes));
  }

  return (
    <>
      <RowGroup>
        <ValueRow
          label={t('entries.editor.break')}
          value={Number.isInteger(minutes) ? formatBreak(minutes) : value}
          error={error}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <Sheet
        isOpen={isOpen}
        title={t('entries.editor.break')}
        onClose={handleClose}
        footer={<Button label={t('common.done')} onPress={handleClose} />}
      >
        <View className="flex-row flex-wrap gap-x-2">
          {PRESET_MINUTES.map((presetMinutes) => (
            <Chip
              key={presetMinutes}
              label={formatBreak(presetMinutes)}
              isSelected={presetMinutes === minutes}
              onPress={() => handleSelectPreset(presetMinutes)}
            />
          ))}
        </View>
        <TextField
          label={t('entries.editor.customBreak')}
          defaultValue={value}
          onChangeText={onChange}
          onSubmitEditing={handleClose}
          placeholder="0"
          keyboardType="number-pad"
          returnKeyType="done"
          selectTextOnFocus
        />
      </Sheet>
    </>
  );
}
