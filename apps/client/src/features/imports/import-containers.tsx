import type { Import } from "@iom/core/contract/imports";
import { isStageReached } from "@iom/core/lifecycles/import-lifecycle";
import { getContainerName, getContainerRoute } from "@iom/core/rules/container-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "../../navigation/link";
import { toRecord } from "../../navigation/routes";
import { listActions, type OptionalAction } from "../../ui/action";
import { Button } from "../../ui/button";
import { EmptyNote } from "../../ui/empty-state";
import { Section } from "../../ui/section";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";
import { createStyles, SPACE } from "../../ui/theme";
import { useFormatter } from "../../ui/use-formatter";
import { useBillOfLadingAction } from "../bills-of-lading/use-bill-of-lading-action";
import { ArrivalStatus } from "../containers/arrival-status";

/** Each container with its vessel and ETA. */
export function ImportContainers({
  order,
  action,
}: {
  order: Import;
  action: OptionalAction;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const scanAction = useBillOfLadingAction({ importId: order.id });
  const actions = listActions([!isStageReached(order.status, "arrived") && scanAction, action]);
  return (
    <Section title={t("containers.title")}>
      {order.containers.length === 0 && <EmptyNote>{t("imports.noContainer")}</EmptyNote>}
      {order.containers.map((container) => {
        const { id, vesselName, eta, etaSource, arrivedOn } = container;
        return (
          <Link key={id} to={toRecord("Container", id)} style={styles.row}>
            <Text variant="strong">{getContainerName(container, t)}</Text>
            <Caption>
              {[vesselName, getContainerRoute(container)].filter(Boolean).join(" · ")}
            </Caption>
            {eta && etaSource && !arrivedOn && (
              <Caption>
                {t("tracking.etaWithSource", {
                  date: formatter.formatDate(eta),
                  source: t(`tracking.source.${etaSource}`),
                })}
              </Caption>
            )}
            <ArrivalStatus container={container} />
          </Link>
        );
      })}
      {actions.length > 0 && (
        <Stack gap="sm" style={{ paddingTop: SPACE.md }}>
          {actions.map((props) => (
            <Button key={props.label} {...props} />
          ))}
        </Stack>
      )}
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { gap: 2, paddingVertical: SPACE.md, borderBottomWidth: 1, borderColor: colors.border },
}));
