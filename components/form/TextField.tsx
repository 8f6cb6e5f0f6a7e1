import { memo, useContext, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { TEXT_LIMITS } from '@/constants/limits';
import type strings from '@/constants/locales/en.json';
import { countCharacters, removeDictationPlaceholders } from '@/utils/text';

import { DictationInput, type DictationInputHandle, type NativeInputProps } from './DictationInput';
import { ReadOnlyContext } from './FormContext';
import { ReadOnlyField } from './ReadOnlyField';
import { useUnsavedTextWarning } from './useUnsavedTextWarning';

export type FieldName = keyof typeof strings.field;

interface TextFieldProps<Name extends FieldName> extends NativeInputProps {
  ref?: Ref<DictationInputHandle>;
  name: Name;
  value: string;
  onChange(name: NoInfer<Name>, value: string): void;
  /** Defaults to the translation of `name`. */
  label?: string;
  isLabelHidden?: boolean;
  maxLength?: number;
  error?: string;
  onFocus?(): void;
}

/** Owns its text while it is edited, since rewriting a focused input ends dictation on iOS. */
function TextFieldComponent<Name extends FieldName>({
  name,
  value,
  onChange,
  label: customLabel,
  maxLength = TEXT_LIMITS.line,
  error,
  ...inputProps
}: TextFieldProps<Name>) {
  const { t } = useTranslation();
  const isReadOnly = useContext(ReadOnlyContext);
  const [draft, setDraft] = useState<string | null>(null);
  const label = customLabel ?? t(`field.${name as FieldName}`);
  const countExcess = (text: string) =>
    countCharacters(removeDictationPlaceholders(text)) - maxLength;
  const excessCount = draft === null ? 0 : countExcess(draft);
  useUnsavedTextWarning(excessCount > 0, label, maxLength);

  if (isReadOnly) {
    return (
      <ReadOnlyField
        name={name}
        label={inputProps.isLabelHidden ? undefined : label}
        text={value}
      />
    );
  }

  function handleChangeText(text: string) {
    setDraft(text);
    if (countExcess(text) <= 0) onChange(name, removeDictationPlaceholders(text));
  }

  return (
    <DictationInput
      {...inputProps}
      name={name}
      label={label}
      text={draft ?? value}
      onChangeText={handleChangeText}
      // Text over the limit stays on screen, so that the user decides what to cut.
      onBlur={() => excessCount <= 0 && setDraft(null)}
      error={excessCount > 0 ? t('limit.text', { limit: maxLength, count: excessCount }) : error}
    />
  );
}

export const TextField = memo(TextFieldComponent) as typeof TextFieldComponent;
