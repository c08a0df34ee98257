import { sumIntegers } from "@iom/core/collections";
import type { Container } from "@iom/core/contract/containers";
import { toDecimal } from "@iom/core/money/decimal";
import { CONTAINER_CAPACITIES, inferContainerSize } from "@iom/core/rules/container-sizes";
import { CM3_PER_M3 } from "@iom/core/rules/import-totals";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Legend } from "../../ui/legend";
import { Row, Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { createStyles, getSeriesColor, RADIUS, SPACE, useTheme } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";

const RIB_COUNT = 28;

/** A container from the side, filled by its orders. Full is what cartons fill in practice. */
export function ContainerLoad({ container }: { container: Container }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const theme = useTheme();
  const styles = useStyles();

  const loads = container.orders.flatMap(({ id, ref, volumeCm3 }, index) =>
    volumeCm3 === null
      ? []
      : {
          id,
          label: ref,
          volumeCm3: Number(volumeCm3),
          valueText: formatter.formatVolume(volumeCm3),
          color: getSeriesColor(theme, index),
        },
  );
  const loadedCm3 = sumIntegers(loads.map((load) => load.volumeCm3));
  if (loadedCm3 === 0) return null;
  const loadedM3 = toDecimal(loadedCm3).div(CM3_PER_M3);
  const size = container.mode === "sea" ? inferContainerSize(loadedM3) : null;
  const sizeName = size && t(`containers.sizes.${size}`);
  const capacityCm3 = size ? CONTAINER_CAPACITIES[size].usableM3 * CM3_PER_M3 : loadedCm3;
  const volume = formatter.formatVolume(loadedCm3);
  const percent = formatter.formatPercent(Math.round((100 * loadedCm3) / capacityCm3));
  const loadKey = loadedCm3 >= capacityCm3 ? "containers.fullLoad" : "containers.load";

  return (
    <Stack gap="sm" style={{ paddingVertical: SPACE.lg }}>
      <View aria-hidden style={styles.frame}>
        {loads.map(({ id, volumeCm3, color }) => (
          <View key={id} style={{ flexGrow: volumeCm3, backgroundColor: color }} />
        ))}
        <View style={{ flexGrow: Math.max(capacityCm3 - loadedCm3, 0) }} />
        <Row align="stretch" justify="space-evenly" style={StyleSheet.absoluteFill}>
          {Array.from({ length: RIB_COUNT }, (_, index) => (
            <View key={index} style={styles.rib} />
          ))}
        </Row>
      </View>
      <Row wrap gap="xs" justify="space-between">
        <Legend items={loads} />
        <Caption>{sizeName ? t(loadKey, { volume, percent, size: sizeName }) : volume}</Caption>
      </Row>
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    height: 72,
    flexDirection: "row",
    padding: 2,
    borderWidth: 2,
    borderColor: colors.text,
    borderRadius: RADIUS,
  },
  rib: { width: 1, marginVertical: SPACE.sm, opacity: 0.5, backgroundColor: colors.borderStrong },
}));
