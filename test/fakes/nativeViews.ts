import { cloneElement } from 'react';
import { Keyboard, StyleSheet, Text, TextInput, View } from 'react-native';

const SCREEN_SIZE = { width: 390, height: 844 };
const LIST_ROW_HEIGHT = 70;

let focusedInput = null;

/** The accessibility label of the input that has focus, or null. */
export function getFocusedLabel() {
  return focusedInput?.props['aria-label'] ?? null;
}

export function moveFocus(input) {
  const previousInput = focusedInput;
  if (input === previousInput) return;
  focusedInput = input;
  previousInput?.props.onBlur?.({ nativeEvent: {} });
  input?.props.onFocus?.({ nativeEvent: {} });
}

/** React Native's jest mocks lack focus, layout and the `id` alias. This adds them. */
export function simulateNativeViews() {
  Keyboard.dismiss = () => moveFocus(null);

  // Testing Library resolves `aria-labelledby` through `nativeID`, which the real Text sets from `id`.
  const renderText = Text.prototype.render;
  Text.prototype.render = function () {
    const { id, nativeID } = this.props;
    return cloneElement(renderText.call(this), { nativeID: id ?? nativeID });
  };

  Object.assign(TextInput.prototype, {
    focus() {
      moveFocus(this);
    },
    blur() {
      if (this.isFocused()) moveFocus(null);
    },
    isFocused() {
      return focusedInput === this;
    },
    componentDidMount() {
      if (this.props.autoFocus) this.focus();
    },
    componentWillUnmount() {
      if (this.isFocused()) focusedInput = null;
    },
  });

  Object.assign(View.prototype, {
    componentDidMount() {
      this.props.onLayout?.({ nativeEvent: { layout: { x: 0, y: 0, ...SCREEN_SIZE } } });
    },
    measureLayout(_ancestor, onMeasured) {
      // FlashList positions its rows absolutely.
      const isListRow = StyleSheet.flatten(this.props.style)?.position === 'absolute';
      onMeasured(0, 0, SCREEN_SIZE.width, isListRow ? LIST_ROW_HEIGHT : SCREEN_SIZE.height);
    },
  });
}
