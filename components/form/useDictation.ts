import { useEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface DictationOptions {
  text: string;
  /** Number pads have no dictation key, so such a field changes its keyboard. */
  hasNumberPad: boolean;
  onBlur?(): void;
}

/**
 * An app can neither start nor detect the keyboard's dictation. This focuses the input with a
 * keyboard that has the dictation key, and reports `isDictating` until the input loses focus.
 */
export function useDictation({ text, hasNumberPad, onBlur }: DictationOptions) {
  const inputRef = useRef<TextInput>(null);
  const isSwitchingKeyboard = useRef(false);
  const [isDictating, setIsDictating] = useState(false);
  const [selection, setSelection] = useState<TextInputProps['selection']>();

  // Runs after the new keyboard type has reached the input. iOS applies it on the next focus.
  useEffect(() => {
    if (!selection) return;
    if (isSwitchingKeyboard.current) inputRef.current?.blur();
    inputRef.current?.focus();
    // A lasting selection would move the caret back during dictation.
    const frameId = requestAnimationFrame(() => setSelection(undefined));
    return () => cancelAnimationFrame(frameId);
  }, [selection]);

  function startDictation() {
    const isFocused = Boolean(inputRef.current?.isFocused());
    isSwitchingKeyboard.current = hasNumberPad && isFocused && !isDictating;
    setIsDictating(true);
    // Dictating a number again replaces it; dictated text continues at the end.
    setSelection({ start: hasNumberPad ? 0 : text.length, end: text.length });
  }

  function handleBlur() {
    if (isSwitchingKeyboard.current) {
      isSwitchingKeyboard.current = false;
      return;
    }
    setIsDictating(false);
    onBlur?.();
  }

  return { inputRef, selection, isDictating, startDictation, handleBlur };
}
