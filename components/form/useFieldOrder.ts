import { useContext, useEffect, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormContext } from './FormContext';

/** Registers an input with its form, and returns the props of its return key. */
export function useFieldOrder(name: string, inputRef: RefObject<TextInput | null>) {
  const { t } = useTranslation();
  const registry = useContext(FormContext);

  useEffect(() => {
    registry?.inputs.set(name, { focus: () => inputRef.current?.focus() });
    return () => void registry?.inputs.delete(name);
  }, [inputRef, name, registry]);

  const index = registry?.fieldOrder.indexOf(name) ?? -1;
  const nextName = index === -1 ? undefined : registry?.fieldOrder[index + 1];
  // iOS puts the return key of a number pad in a toolbar, which is English unless given a label.
  if (nextName === undefined)
    return { returnKeyType: 'done', inputAccessoryViewButtonLabel: t('common.done') } as const;
  return {
    returnKeyType: 'next',
    inputAccessoryViewButtonLabel: t('common.next'),
    submitBehavior: 'submit',
    onSubmitEditing: () => registry?.inputs.get(nextName)?.focus(),
  } as const;
}
