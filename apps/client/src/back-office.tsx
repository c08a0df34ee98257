import type { Member } from "@iom/core/contract/auth";
import type { AppError } from "@iom/core/errors";
import { addMessages } from "@iom/core/locales/i18n";
import { messages } from "@iom/core/locales/messages";
import { useEffect, useMemo, type ReactNode } from "react";
import { AppState } from "react-native";
import { SWRConfig, type SWRConfiguration } from "swr";
import { MemberContext } from "./data/member";
import { refreshQueries } from "./data/query-cache";
import { useSession } from "./data/session";
import { openOutbox } from "./data/writes";
import { EntryLayout } from "./features/auth/entry-layout";
import { SignInScreen } from "./features/auth/sign-in-screen";
import { JoinScreen } from "./features/team/join-screen";
import { useRightsRefresh } from "./features/team/use-rights-refresh";
import { Shell } from "./navigation/shell";
import { QueryPlaceholder } from "./ui/query-placeholder";

addMessages(messages);

const QUERY_OPTIONS: SWRConfiguration = {
  // A cache of its own, dropped with the component: nothing outlives a sign-out.
  provider: () => new Map(),
  // A screen opened just after a write must not reuse the response from before it.
  dedupingInterval: 0,
  // Done through AppState, which also exists on phones.
  revalidateOnFocus: false,
  shouldRetryOnError: (error: AppError) => error.status >= 500,
};

function MemberApp({ email, member }: { email: string; member: Member }): ReactNode {
  const signedInMember = useMemo(() => ({ ...member, email }), [member, email]);
  useEffect(() => openOutbox(member.id), [member.id]);
  useRightsRefresh();
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void refreshQueries();
    });
    return () => subscription.remove();
  }, []);

  return (
    <MemberContext value={signedInMember}>
      <SWRConfig value={QUERY_OPTIONS}>
        <Shell />
      </SWRConfig>
    </MemberContext>
  );
}

/** Sign-in, then company setup, then the app. */
export function BackOffice(): ReactNode {
  const query = useSession();
  const session = query.data;

  if (session === undefined) {
    return (
      query.error && (
        <EntryLayout>
          <QueryPlaceholder query={query} />
        </EntryLayout>
      )
    );
  }
  if (session === null) return <SignInScreen />;
  if (session.member === null) return <JoinScreen email={session.email} />;

  const { email, member } = session;
  // Another person, or other rights, start from an empty cache.
  return (
    <MemberApp key={[member.id, ...member.permissions].join()} email={email} member={member} />
  );
}
