import type { ReactNode } from "react";
import { View } from "react-native";
import { Link } from "../navigation/link";
import type { Destination } from "../navigation/routes";
import { Icon } from "./icon";
import { ChevronRightIcon } from "./icons";
import { Row } from "./stack";
import { Caption, TextOrNode } from "./text";
import { createStyles, SPACE } from "./theme";
import { Touchable } from "./touchable";

interface KeyFigureProps {
  label: string;
  note?: string;
  to?: Destination;
  /** Opens what is behind the figure, where that is not a screen. */
  onPress?: () => void;
  children: ReactNode;
}

export function KeyFigure({ label, note, to, onPress, children }: KeyFigureProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <Row justify="space-between">
        <Caption color="text">{label}</Caption>
        {(to ?? onPress) && <Icon shape={ChevronRightIcon} color="textMuted" size={16} />}
      </Row>
      <TextOrNode variant="figure">{children}</TextOrNode>
      {note !== undefined && <Caption>{note}</Caption>}
    </>
  );
  if (to) {
    return (
      <Link to={to} style={styles.figure}>
        {content}
      </Link>
    );
  }
  return (
    <View role="group" aria-label={label} style={styles.figure}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={{ gap: 2 }}>
          {content}
        </Touchable>
      ) : (
        content
      )}
    </View>
  );
}

/** The large figures that a screen opens on. */
export function KeyFigures({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row wrap align="stretch" style={styles.figures}>
      {children}
    </Row>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  figures: { columnGap: isWide ? SPACE.xl : SPACE.lg, rowGap: SPACE.sm },
  figure: {
    flexGrow: 1,
    // At most four to a row.
    flexBasis: "21%",
    minWidth: isWide ? 200 : 150,
    gap: 2,
    paddingVertical: SPACE.sm,
    borderTopWidth: 2,
    borderColor: colors.text,
  },
}));
