import { i18n } from "@iom/core/locales/i18n";
import type { ReactNode } from "react";
import { isUnsent } from "../data/fields";
import { Icon } from "./icon";
import { CloudOffIcon } from "./icons";
import { Row } from "./stack";
import { Text } from "./text";

/** Flags a row whose record has a change that the server does not have. */
export function UnsentMark({ record }: { record: unknown }): ReactNode {
  if (!isUnsent(record)) return null;
  return (
    <Row gap="xs">
      <Icon shape={CloudOffIcon} color="warning" size={14} />
      <Text variant="caption" color="warning">
        {i18n.t("outbox.unsent")}
      </Text>
    </Row>
  );
}
