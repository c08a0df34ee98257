import { PERMISSIONS } from "@iom/core/permissions";
import { runInScope, type Context, type Services } from "../context";

const SYSTEM_ACTOR = { userId: null, label: "system", permissions: PERMISSIONS };

export async function listCompanyIds({ database }: Services): Promise<string[]> {
  const companies = await database.selectFrom("companies").select("id").execute();
  return companies.map((company) => company.id);
}

/** Runs a job's `work` in one company's scope, as a request would. */
export async function runAsSystem<Result>(
  services: Services,
  companyId: string,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const company = await services.database
    .selectFrom("companies")
    .selectAll()
    .where("id", "=", companyId)
    .executeTakeFirstOrThrow();
  return runInScope(services, { company, actor: SYSTEM_ACTOR }, work);
}
