import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAppUpdate } from "../../platform/app-update";
import { Button } from "../../ui/button";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";

/** Offers a new release of the web app. Reloading by itself could lose what is being typed. */
export function UpdateBar(): ReactNode {
  const { t } = useTranslation();
  const { colors, gutter } = useTheme();
  const installUpdate = useAppUpdate();
  if (!installUpdate) return null;
  return (
    <Row
      role="status"
      justify="space-between"
      style={{ paddingHorizontal: gutter, backgroundColor: colors.infoSurface }}
    >
      <Text variant="strong" color="info">
        {t("outbox.updateReady")}
      </Text>
      <Button variant="quiet" label={t("outbox.reload")} onPress={installUpdate} />
    </Row>
  );
}
