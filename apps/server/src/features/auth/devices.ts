import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { AppPlatform, Device } from "@iom/core/contract/auth";
import Bowser from "bowser";
import type { SessionContext } from "../../http/handler";

const SYSTEM_NAMES: Record<AppPlatform, string> = { android: "Android", ios: "iOS" };

function describeClient(
  appPlatform: AppPlatform | null,
  userAgent: string | null,
): Pick<Device, "isPhoneApp" | "browser" | "system"> {
  if (appPlatform) return { isPhoneApp: true, browser: null, system: SYSTEM_NAMES[appPlatform] };
  if (!userAgent) return { isPhoneApp: false, browser: null, system: null };
  const { browser, os } = Bowser.parse(userAgent);
  // Bowser names an unknown browser with an empty string.
  return { isPhoneApp: false, browser: browser.name || null, system: os.name ?? null };
}

export async function listDevices({
  services,
  session,
}: SessionContext): Promise<OutputOf<"listDevices">> {
  const rows = await services.database
    .selectFrom("internal.sessions")
    .select(["id", "appPlatform", "userAgent", "createdAt", "lastActiveAt"])
    .where("email", "=", session.email)
    .where("expiresAt", ">", services.ports.clock.now())
    .orderBy((eb) => eb("id", "=", session.id), "desc")
    .orderBy("lastActiveAt", "desc")
    .execute();
  return rows.map((row) => ({
    id: row.id,
    ...describeClient(row.appPlatform, row.userAgent),
    signedInAt: row.createdAt.toISOString(),
    lastActiveAt: row.lastActiveAt.toISOString(),
    isCurrent: row.id === session.id,
  }));
}

export async function signOutDevice(
  { services, session }: SessionContext,
  { id }: InputOf<"signOutDevice">,
): Promise<void> {
  await services.database
    .deleteFrom("internal.sessions")
    .where("email", "=", session.email)
    .where("id", "=", id)
    .execute();
}

export async function signOutOtherDevices({ services, session }: SessionContext): Promise<void> {
  await services.database
    .deleteFrom("internal.sessions")
    .where("email", "=", session.email)
    .where("id", "<>", session.id)
    .execute();
}
