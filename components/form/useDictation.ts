import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';

interface DictationOptions {
  text: string;
  keyboardType?: TextInputProps['keyboardType'];
  onBlur?(): void;
}

/**
 * An app can neither start nor detect the keyboard's dictation. This focuses the input with a
 * keyboard that has the dictation key, and reports `isDictating` until the input loses focus.
 */
export function useDictation({ text, keyboardType = 'default', onBlur }: DictationOptions) {
  const inputRef = useRef<TextInput>(null);
  const isRefocusing = useRef(false);
  const [isDictating, setIsDictating] = useState(false);
  const [request, setRequest] = useState<{
    selection: TextInputProps['selection'];
    changesKeyboard: boolean;
  }>();
  // Number pads have no dictation key.
  const hasNumberPad = keyboardType !== 'default';

  /** Focusing a focused input does nothing, so it is blurred first when the keyboard must (re)open. */
  const focusInput = useCallback((changesKeyboard = false) => {
    const input = inputRef.current;
    if (input?.isFocused() && (changesKeyboard || !Keyboard.isVisible())) {
      isRefocusing.current = true;
      input.blur();
    }
    input?.focus();
  }, []);

  // Runs after the new keyboard type has reached the input.
  useEffect(() => {
    if (!request) return;
    focusInput(request.changesKeyboard);
    // A lasting selection would move the caret back during dictation.
    const frameId = requestAnimationFrame(() => setRequest(undefined));
    return () => cancelAnimationFrame(frameId);
  }, [focusInput, request]);

  function startDictation() {
    // Dictating a number again replaces it; dictated text continues at the end.
    const selection = { start: hasNumberPad ? 0 : text.length, end: text.length };
    setRequest({ selection, changesKeyboard: hasNumberPad && !isDictating });
    setIsDictating(true);
  }

  function handleBlur() {
    if (isRefocusing.current) {
      isRefocusing.current = false;
      return;
    }
    setIsDictating(false);
    onBlur?.();
  }

  const dictationProps = {
    selection: request?.selection,
    selectTextOnFocus: isDictating && hasNumberPad,
    keyboardType: isDictating ? 'default' : keyboardType,
    onBlur: handleBlur,
  };
  return { inputRef, dictationProps, isDictating, startDictation, focusInput };
}
