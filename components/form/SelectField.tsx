import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { ChevronDownIcon, CircleDotIcon, CircleIcon } from '@/constants/icons';
import { cardColors, sizes, spacing } from '@/constants/theme';

import { FieldFrame } from './FieldFrame';
import { ReadOnlyContext } from './FormContext';
import { PickerButton } from './PickerButton';
import { ReadOnlyField } from './ReadOnlyField';

interface SelectFieldProps<Value> {
  name: string;
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** One of many options, chosen in a sheet. */
export function SelectField<Value extends string | number>({
  name,
  label,
  options,
  value,
  onChange,
}: SelectFieldProps<Value>) {
  const isReadOnly = useContext(ReadOnlyContext);
  const [isOpen, setIsOpen] = useState(false);
  const text = options.find((option) => option.value === value)?.label ?? '';

  if (isReadOnly) return <ReadOnlyField name={name} label={label} text={text} />;

  function selectValue(newValue: Value) {
    setIsOpen(false);
    if (newValue !== value) onChange(newValue);
  }

  return (
    <FieldFrame name={name} label={label}>
      <PickerButton
        label={label}
        text={text}
        icon={ChevronDownIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onDismiss={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            {options.map((option) => {
              const isSelected = option.value === value;
              const Icon = isSelected ? CircleDotIcon : CircleIcon;
              return (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-checked={isSelected}
                  onPress={() => selectValue(option.value)}
                  style={styles.option}
                >
                  <Icon size={22} color={isSelected ? cardColors.text : cardColors.fieldBorder} />
                  <AppText variant={isSelected ? 'strong' : 'body'} style={styles.optionLabel}>
                    {option.label}
                  </AppText>
                </Touchable>
              );
            })}
          </View>
        </Sheet>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  optionLabel: { flex: 1 },
});
