import { memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';

import type { NumericFieldName } from '@/domain/input/numericFields';

import { DictationInput } from './DictationInput';
import { ReadOnlyContext } from './FormContext';
import { ReadOnlyField } from './ReadOnlyField';
import { useNumberInput } from './useNumberInput';

interface NumberFieldProps<Name extends NumericFieldName> {
  name: Name;
  value: number | null;
  onChange(name: NoInfer<Name>, value: number | null): void;
  /** Defaults to the translation of `name`. */
  label?: string;
  isFlagged?: boolean;
  error?: string;
  onBlur?(): void;
}

function NumberFieldComponent<Name extends NumericFieldName>({
  name,
  value,
  onChange,
  label: customLabel,
  isFlagged,
  error,
  onBlur,
}: NumberFieldProps<Name>) {
  const { t } = useTranslation();
  const isReadOnly = useContext(ReadOnlyContext);
  const { inputProps, readOnlyText } = useNumberInput({
    name,
    value,
    onChange: (newValue) => onChange(name, newValue),
  });
  const label = customLabel ?? t(`field.${name as NumericFieldName}`);

  if (isReadOnly) {
    return <ReadOnlyField name={name} label={label} text={readOnlyText} variant="reading" />;
  }
  return (
    <DictationInput
      {...inputProps}
      label={label}
      isFlagged={isFlagged}
      error={inputProps.error ?? error}
      onBlur={() => {
        inputProps.onBlur();
        onBlur?.();
      }}
    />
  );
}

export const NumberField = memo(NumberFieldComponent) as typeof NumberFieldComponent;
