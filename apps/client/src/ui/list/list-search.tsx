import { LIMITS } from "@iom/core/limits";
import { useRef, type ReactNode } from "react";
import type { TextInput } from "react-native";
import { runAction } from "../action";
import { SearchInput } from "../input";

interface ListSearchProps {
  defaultValue: string | undefined;
  onChange: (search: string) => void;
  /** Called on Enter, which also ends a hardware scanner's input. True empties the field. */
  onSubmit?: (search: string) => Promise<boolean>;
}

export function ListSearch({ defaultValue, onChange, onSubmit }: ListSearchProps): ReactNode {
  const inputRef = useRef<TextInput>(null);

  async function submitSearch(search: string): Promise<void> {
    const isHandled = search !== "" && (await onSubmit?.(search));
    if (!isHandled) return inputRef.current?.blur();
    inputRef.current?.clear();
    onChange("");
  }

  return (
    <SearchInput
      ref={inputRef}
      defaultValue={defaultValue}
      maxLength={LIMITS.nameLength}
      // The field keeps the focus for the next scan. react-native-web lacks `submitBehavior`.
      blurOnSubmit={false}
      onChangeText={onChange}
      onSubmitEditing={({ nativeEvent }) => runAction(() => submitSearch(nativeEvent.text.trim()))}
    />
  );
}
