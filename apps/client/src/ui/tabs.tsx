import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { Row } from "./stack";
import { Text } from "./text";
import { createStyles, SPACE } from "./theme";
import { Touchable } from "./touchable";

export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown under the label in a picker, and searched with it. */
  detail?: string;
}

interface TabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For more tabs than a wide screen can hold, where a mouse cannot scroll sideways. */
  isWrapping?: boolean;
}

export function Tabs<Value extends string>({
  options,
  value,
  onChange,
  isWrapping,
}: TabsProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal={!isWrapping}
      showsHorizontalScrollIndicator={false}
      // After a search, the first tap would otherwise only close the keyboard.
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <Row role="tablist" wrap={isWrapping}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, isSelected && styles.selected]}
            >
              <Text
                variant={isSelected ? "strong" : "body"}
                color={isSelected ? "text" : "textMuted"}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, controlHeight }) => ({
  scroller: { flexGrow: 0 },
  tab: {
    minHeight: controlHeight,
    justifyContent: "center",
    paddingHorizontal: SPACE.md,
    borderBottomWidth: 2,
    borderColor: "transparent",
  },
  selected: { borderColor: colors.text },
}));
