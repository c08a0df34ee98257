import type { Member } from "@iom/core/contract/auth";
import { addMessages } from "@iom/core/locales/i18n";
import { shellMessages } from "@iom/core/locales/shell-messages";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SWRConfig, type SWRConfiguration } from "swr";
import { MemberContext } from "./data/member";
import { getCacheScope } from "./data/member-cache";
import { useIsReadOnly } from "./data/offline-status";
import { isRetryableError } from "./data/query-cache";
import { ReadOnlyReasonContext } from "./data/read-only-context";
import { useSession } from "./data/session";
import { useBackgroundSync } from "./data/use-background-sync";
import { useForegroundRefresh } from "./data/use-foreground-refresh";
import { openOutbox } from "./data/writes";
import { EntryLayout } from "./features/auth/entry-layout";
import { ServerSetting } from "./features/auth/server-setting";
import { SignInScreen } from "./features/auth/sign-in-screen";
import { JoinScreen } from "./features/team/join-screen";
import { useRightsRefresh } from "./features/team/use-rights-refresh";
import { loadScreens } from "./navigation/screen-loader";
import { Shell } from "./navigation/shell";
import { QueryPlaceholder } from "./ui/query-placeholder";

addMessages(shellMessages);

const QUERY_OPTIONS: SWRConfiguration = {
  // A cache of its own, dropped with the component: nothing outlives a sign-out.
  provider: () => new Map(),
  // A screen opened just after a write must not reuse the response from before it.
  dedupingInterval: 0,
  // `useForegroundRefresh` does it, on phones too.
  revalidateOnFocus: false,
  shouldRetryOnError: isRetryableError,
};

function MemberApp({ email, member }: { email: string; member: Member }): ReactNode {
  const { t } = useTranslation();
  const signedInMember = useMemo(() => ({ ...member, email }), [member, email]);
  const readOnlyReason = useIsReadOnly() ? t("errors.offline_too_long") : undefined;
  const [isOutboxLoaded, setIsOutboxLoaded] = useState(false);
  useEffect(() => openOutbox(member.id, () => setIsOutboxLoaded(true)), [member.id]);
  useBackgroundSync();
  useRightsRefresh();
  useForegroundRefresh();

  // A form must start from the unsent changes of its record.
  if (!isOutboxLoaded) return null;
  return (
    <MemberContext value={signedInMember}>
      <SWRConfig value={QUERY_OPTIONS}>
        <ReadOnlyReasonContext value={readOnlyReason}>
          <Shell />
        </ReadOnlyReasonContext>
      </SWRConfig>
    </MemberContext>
  );
}

/** Sign-in, then company setup, then the app. */
export function BackOffice(): ReactNode {
  const query = useSession();
  const session = query.data;
  useEffect(() => void loadScreens(), []);

  if (session === undefined) {
    return (
      query.error && (
        <EntryLayout>
          <QueryPlaceholder query={query} />
          <ServerSetting />
        </EntryLayout>
      )
    );
  }
  if (session === null) return <SignInScreen />;
  if (session.member === null) return <JoinScreen email={session.email} />;

  const { email, member } = session;
  return <MemberApp key={getCacheScope(member)} email={email} member={member} />;
}
