import type { ReactNode } from "react";
import { Row } from "./stack";
import { Swatch } from "./status";
import { Caption } from "./text";
import { SPACE } from "./theme";

interface LegendItem {
  label: string;
  color: string;
  valueText?: string;
}

export function Legend({ items }: { items: readonly LegendItem[] }): ReactNode {
  return (
    <Row wrap style={{ columnGap: SPACE.lg, rowGap: SPACE.xs, flexShrink: 1 }}>
      {items.map(({ label, color, valueText }) => (
        <Row key={label + color} gap="xs">
          <Swatch color={color} />
          <Caption>{label}</Caption>
          {valueText !== undefined && <Caption color="text">{valueText}</Caption>}
        </Row>
      ))}
    </Row>
  );
}
