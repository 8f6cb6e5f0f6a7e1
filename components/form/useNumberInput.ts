import { useState } from 'react';

import { useLocalization } from '@/contexts/LocalizationContext';
import { NUMERIC_FIELDS, type NumericFieldName } from '@/domain/input/numericFields';
import { parseNumericInput } from '@/domain/input/parseNumericInput';
import { describeNumericError, describeUnderstoodValue } from '@/utils/describeNumericInput';
import { useDebouncedValue } from '@/utils/hooks/useDebouncedValue';
import { joinParts } from '@/utils/text';

interface NumberInputOptions {
  name: NumericFieldName;
  value: number | null;
  isOverRange?: boolean;
  /** Receives null while the text is empty or invalid. */
  onChange(value: number | null, isOverRange: boolean): void;
}

/** Keeps a half-typed "-" from flashing an error. */
export const ERROR_DELAY_MS = 900;

/** The text of a number field: as typed while it is edited or invalid, otherwise the stored value. */
export function useNumberInput({ name, value, isOverRange = false, onChange }: NumberInputOptions) {
  const localization = useLocalization();
  const { unitSymbol, min, isInteger, allowsOverRange } = NUMERIC_FIELDS[name];
  const [draft, setDraft] = useState<{ text: string; isEditing: boolean } | null>(null);

  // A value that arrives from elsewhere, such as dictated readings, replaces invalid text.
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    if (value !== null && draft?.isEditing === false) setDraft(null);
  }

  const storedText = value === null ? '' : localization.formatReading(value, isOverRange);
  const text = draft?.text ?? storedText;
  const result = draft ? parseNumericInput(name, text) : null;

  const invalidText = result?.status === 'invalid' ? text : null;
  const isPaused = useDebouncedValue(invalidText, ERROR_DELAY_MS) === text;
  const isAwaitingDigits = allowsOverRange && text === '>';
  const isErrorDue = !draft?.isEditing || (isPaused && !isAwaitingDigits);

  function changeText(newText: string) {
    setDraft({ text: newText, isEditing: true });
    const newResult = parseNumericInput(name, newText);
    if (newResult.status === 'valid') onChange(newResult.value, newResult.isOverRange ?? false);
    else onChange(null, false);
  }

  function finishEditing() {
    setDraft(invalidText === null ? null : { text, isEditing: false });
  }

  const unsignedKeyboardType = isInteger ? 'number-pad' : 'decimal-pad';
  return {
    readOnlyText: storedText && joinParts([storedText, unitSymbol], ' '),
    isEditing: draft?.isEditing ?? false,
    inputProps: {
      name,
      text,
      unit: unitSymbol,
      isNumeric: true,
      autoCorrect: false,
      autoCapitalize: 'none',
      // Number pads have no minus key. Android shows its text keyboard for this type.
      keyboardType: min < 0 ? 'numbers-and-punctuation' : unsignedKeyboardType,
      hint:
        result?.status === 'valid'
          ? describeUnderstoodValue(name, text, result, localization)
          : undefined,
      error:
        result?.status === 'invalid' && isErrorDue
          ? describeNumericError(name, text, result.reason, localization)
          : undefined,
      onChangeText: changeText,
      onBlur: finishEditing,
    } as const,
  };
}
