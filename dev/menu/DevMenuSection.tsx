import type { ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';

import { styles } from './styles';

interface DevMenuSectionProps<Option extends string> {
  title: string;
  options: readonly Option[];
  selectedOption?: Option;
  onSelect: (option: Option) => void;
}

export function DevMenuSection<Option extends string>({
  title,
  options,
  selectedOption,
  onSelect,
}: DevMenuSectionProps<Option>): ReactNode {
  return (
    <View>
      <Text style={styles.sectionTitle}>{title}</Text>
      <View style={styles.options}>
        {options.map((option) => {
          const isSelected = option === selectedOption;
          return (
            <Pressable
              key={option}
              role="button"
              onPress={() => onSelect(option)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Text style={[styles.optionLabel, isSelected && styles.selectedOptionLabel]}>
                {option}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
