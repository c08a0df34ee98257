import type { TextInputProps } from "react-native";

/** Input props that select the text on focus, so that typing replaces it. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
