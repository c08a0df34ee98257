import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { refreshQueries } from "../data/query-cache";
import type { Query } from "../data/use-query";
import { describeError } from "./describe-error";
import { EmptyState } from "./empty-state";
import { CircleAlertIcon, CloudOffIcon, LockIcon } from "./icons";
import { Stack } from "./stack";
import { createStyles, SPACE } from "./theme";

const SKELETON_WIDTHS = ["60%", "90%", "75%", "85%"] as const;

/** A skeleton while the query has no data, or its error with a way to retry. */
export function QueryPlaceholder({ query }: { query: Query<unknown> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (query.error?.code === "forbidden") {
    return <EmptyState icon={LockIcon} title={describeError(query.error)} />;
  }
  const retryAction = { label: t("common.retry"), onPress: refreshQueries };
  if (query.error?.code === "unreachable") {
    return (
      <EmptyState
        icon={CloudOffIcon}
        title={t("common.notOnDevice")}
        hint={describeError(query.error)}
        actions={[retryAction]}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon={CircleAlertIcon}
        title={describeError(query.error)}
        actions={[retryAction]}
      />
    );
  }
  return (
    <Stack gap="lg" role="progressbar" aria-label={t("common.loading")} style={styles.skeleton}>
      {SKELETON_WIDTHS.map((width) => (
        <View key={width} style={[styles.bar, { width }]} />
      ))}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { paddingVertical: SPACE.lg },
  bar: { height: SPACE.xl, backgroundColor: colors.surface },
}));
