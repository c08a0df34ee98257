import type { AuditAction, AuditField, AuditValue } from "@iom/core/contract/audit";
import { isHidden } from "@iom/core/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Amount } from "../../ui/amount";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { SPACE } from "../../ui/theme";

function FieldValue({ value }: { value: AuditValue }): ReactNode {
  const { t } = useTranslation();
  if (isHidden(value)) return <Amount variant="caption" value={value} />;
  if (value === null) return <Caption>{t("audit.emptyValue")}</Caption>;
  return <Caption color="text">{value}</Caption>;
}

interface FieldChangesProps {
  action: AuditAction;
  /** Put before the fields. */
  name?: string | null;
  fields: readonly AuditField[];
  numberOfLines?: number;
}

/** "Alert threshold 20 → 48" for each field, wrapped over as few lines as fit. */
export function FieldChanges({
  action,
  name,
  fields,
  numberOfLines,
}: FieldChangesProps): ReactNode {
  return (
    <Row wrap align="flex-start" style={{ columnGap: SPACE.lg }}>
      {name && (
        <Caption color="text" numberOfLines={numberOfLines}>
          {name}
        </Caption>
      )}
      {fields.map(({ label, before, after }, index) => (
        <Caption key={index} numberOfLines={numberOfLines}>
          {label} {action !== "create" && <FieldValue value={before} />}
          {action === "update" && " → "}
          {action !== "delete" && <FieldValue value={after} />}
        </Caption>
      ))}
    </Row>
  );
}
