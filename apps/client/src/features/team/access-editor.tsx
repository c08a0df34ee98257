import { endpoints } from "@iom/core/contract/api";
import {
  hasPermissions,
  LANDED_COST_RIGHTS,
  RIGHTS,
  ROLES,
  type Right,
  type Role,
} from "@iom/core/permissions";
import type { ReactNode } from "react";
import {
  useController,
  useWatch,
  type Control,
  type FieldPath,
  type FieldValues,
} from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Checkbox } from "../../ui/checkbox";
import { SelectField } from "../../ui/form/select-field";
import { Icon } from "../../ui/icon";
import { CheckIcon, LockIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row, Stack } from "../../ui/stack";
import { Caption } from "../../ui/text";

/** What takes two rights at once. */
const COMBINATIONS = [
  { name: "landedCost", required: LANDED_COST_RIGHTS },
  { name: "supplierPayments", required: endpoints.createPaymentDraft.access },
] as const;

function Combinations({ rights }: { rights: readonly Right[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {COMBINATIONS.map(({ name, required }) => {
        const isGranted = hasPermissions(rights, required);
        const color = isGranted ? "success" : "textMuted";
        return (
          <Row key={name} gap="sm" align="flex-start">
            <Icon shape={isGranted ? CheckIcon : LockIcon} color={color} size={16} />
            <Stack grow>
              <Caption color={color}>
                {t(`team.${name}.${isGranted ? "granted" : "missing"}`)}
              </Caption>
            </Stack>
          </Row>
        );
      })}
    </Stack>
  );
}

interface RightTogglesProps {
  rights: readonly Right[];
  onChange: (rights: Right[]) => void;
}

function RightToggles({ rights, onChange }: RightTogglesProps): ReactNode {
  const { t } = useTranslation();

  function setRight(right: Right, isGranted: boolean): void {
    onChange(RIGHTS.filter((other) => (other === right ? isGranted : rights.includes(other))));
  }

  return (
    <Section title={t("team.rightsTitle")} isPadded>
      {RIGHTS.map((right) => (
        <Checkbox
          key={right}
          label={t(`team.rights.${right}`)}
          hint={t(`team.rightHints.${right}`)}
          isChecked={rights.includes(right)}
          onChange={(isGranted) => setRight(right, isGranted)}
        />
      ))}
      <Combinations rights={rights} />
    </Section>
  );
}

interface AccessEditorProps<Values extends FieldValues> {
  control: Control<Values>;
  roleName: FieldPath<Values>;
  rightsName: FieldPath<Values>;
}

/** The role, and for a member the rights. */
export function AccessEditor<Values extends FieldValues>({
  control,
  roleName,
  rightsName,
}: AccessEditorProps<Values>): ReactNode {
  const { t } = useTranslation();
  const role: Role = useWatch({ control, name: roleName });
  const { field: rights } = useController({ control, name: rightsName });
  return (
    <>
      <SelectField
        control={control}
        name={roleName}
        label={t("team.role")}
        hint={t(`team.roleHints.${role}`)}
        options={ROLES.map((value) => ({ value, label: t(`team.roles.${value}`) }))}
      />
      {role === "member" && <RightToggles rights={rights.value} onChange={rights.onChange} />}
    </>
  );
}
