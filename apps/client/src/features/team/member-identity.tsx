import type { TeamMember } from "@iom/core/contract/team";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMember } from "../../data/member";
import { Stack } from "../../ui/stack";
import { Caption, Text } from "../../ui/text";

/** The name over the email, or the email alone. */
export function MemberIdentity({ member: { id, name, email } }: { member: TeamMember }): ReactNode {
  const { t } = useTranslation();
  const isSignedInMember = useMember().id === id;
  const label = name ?? email;
  return (
    <Stack>
      <Text variant="strong">{isSignedInMember ? t("team.you", { name: label }) : label}</Text>
      {name !== null && <Caption>{email}</Caption>}
    </Stack>
  );
}
