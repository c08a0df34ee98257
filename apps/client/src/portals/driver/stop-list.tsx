import type { DriverRound, DriverStop } from "@iom/core/contract/deliveries";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StopSummary } from "../../features/deliveries/stop-summary";
import { Section } from "../../ui/section";
import { createStyles } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";

interface StopListProps {
  title: string;
  round: DriverRound;
  stops: readonly DriverStop[];
  onSelect?: (stopId: string) => void;
}

export function StopList({ title, round, stops, onSelect }: StopListProps): ReactNode {
  const styles = useStyles();
  if (stops.length === 0) return null;

  function renderStop(stop: DriverStop): ReactNode {
    const number = round.stops.indexOf(stop) + 1;
    const summary = <StopSummary stop={stop} number={number} timeZone={round.timeZone} />;
    if (!onSelect) return <View style={styles.row}>{summary}</View>;
    return (
      <Touchable onPress={() => onSelect(stop.id)} style={styles.row}>
        {summary}
      </Touchable>
    );
  }

  return (
    <Section title={title}>
      <View role="list">
        {stops.map((stop) => (
          <View key={stop.id} role="listitem">
            {renderStop(stop)}
          </View>
        ))}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", borderBottomWidth: 1, borderColor: colors.border },
}));
