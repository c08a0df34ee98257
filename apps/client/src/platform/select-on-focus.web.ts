import type { TextInputProps } from "react-native";

/**
 * react-native-web's `selectTextOnFocus` selects in a timer. On a busy page that fires after the
 * first keystroke, which the second then replaces: "10" becomes "0".
 */
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus({ target }) {
    if (target instanceof HTMLInputElement) target.select();
  },
};
