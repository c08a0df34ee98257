import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text";
import { createStyles, SPACE } from "../theme";

export function GroupHeading({
  title,
  isInTable,
}: {
  title: string;
  isInTable: boolean;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role={isInTable ? "row" : "listitem"} style={styles.heading}>
      <View role={isInTable ? "cell" : undefined}>
        <Text variant="heading">{title}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: {
    paddingTop: SPACE.lg,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
