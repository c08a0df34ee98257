import type { CargoLine } from "@iom/core/contract/deliveries";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "../../ui/icon";
import { CheckIcon, PackageMinusIcon } from "../../ui/icons";
import { Picture } from "../../ui/picture";
import { Row, Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, LARGE_TOUCH_TARGET, RADIUS, SPACE } from "../../ui/theme";
import { Touchable } from "../../ui/touchable";
import { usePortalImage } from "../portal-api";
import { useQuantityText } from "../round/use-quantity-text";
import { ShortPickDialog } from "./short-pick-dialog";
import type { Ticks } from "./use-ticks";

export function PickLine({ line, ticks }: { line: CargoLine; ticks: Ticks }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const photo = usePortalImage(line.thumbnailFileKey);
  const getQuantityText = useQuantityText();
  const [isShortOpen, setIsShortOpen] = useState(false);
  const tick = ticks.getTick(line);
  const details = [
    line.sku,
    line.unitsPerCarton > 1 && t("portal.cartonOf", { size: line.unitsPerCarton }),
  ];

  return (
    <Row align="stretch" style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={tick !== undefined}
        onPress={() => ticks.setTick(line, tick ? undefined : { qty: line.qty, reason: null })}
        style={styles.main}
      >
        <View style={[styles.box, tick && (tick.reason ? styles.short : styles.ticked)]}>
          {tick && <Icon shape={CheckIcon} color="background" size={24} />}
        </View>
        <Picture source={photo} style={styles.photo} />
        <Stack grow>
          <Text variant="strong" style={styles.quantity}>
            {getQuantityText({ ...line, ...tick })}
          </Text>
          <Text>{line.name}</Text>
          <Caption>{details.filter(Boolean).join(" · ")}</Caption>
          {tick?.reason && (
            <Caption color="warning">
              {t("roundPortals.picker.instead", {
                reason: tick.reason,
                quantity: getQuantityText(line),
              })}
            </Caption>
          )}
        </Stack>
      </Touchable>
      <Touchable
        aria-label={t("roundPortals.picker.shortOf", { name: line.name })}
        onPress={() => setIsShortOpen(true)}
        style={styles.shortButton}
      >
        <Icon shape={PackageMinusIcon} color="textMuted" size={24} />
        <Caption>{t("roundPortals.picker.short")}</Caption>
      </Touchable>
      {isShortOpen && (
        <ShortPickDialog
          line={line}
          tick={tick}
          onSave={(shortTick) => ticks.setTick(line, shortTick)}
          onClose={() => setIsShortOpen(false)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.border },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  box: {
    width: 36,
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS,
    borderColor: colors.text,
  },
  ticked: { borderColor: colors.success, backgroundColor: colors.success },
  short: { borderColor: colors.warning, backgroundColor: colors.warning },
  photo: { width: 64, aspectRatio: 1 },
  quantity: { fontSize: 20, lineHeight: 26 },
  shortButton: { minWidth: LARGE_TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
}));
