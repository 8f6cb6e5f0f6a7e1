import { useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import { createFormRegistry, FormContext } from './FormContext';

interface FormProps {
  fieldOrder?: readonly string[];
  /** Space kept free between the caret and the keyboard. */
  keyboardClearance?: number;
  children: ReactNode;
}

/** The footer, and a message below the field. */
export const KEYBOARD_CLEARANCE = 150;
/** Lets the screen transition finish before the keyboard opens. */
const REVEAL_DELAY_MS = 350;
/** Keeps the title of the field's card in view. */
const REVEAL_MARGIN = 72;

/** A scrolling form. It scrolls to the field that the route's `field` parameter names. */
export function Form({
  fieldOrder = [],
  keyboardClearance = KEYBOARD_CLEARANCE,
  children,
}: FormProps) {
  const [registry] = useState(() => createFormRegistry(fieldOrder));
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const { field } = useLocalSearchParams<{ field?: string }>();

  useEffect(() => {
    if (!field) return;
    const timer = setTimeout(() => {
      if (!contentRef.current) return;
      registry.views.get(field)?.measureLayout(contentRef.current, (_x, y) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - REVEAL_MARGIN), animated: false });
      });
      registry.inputs.get(field)?.focus();
    }, REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [field, registry]);

  return (
    <FormContext value={registry}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={keyboardClearance}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false} style={styles.content}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </FormContext>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.md } });
