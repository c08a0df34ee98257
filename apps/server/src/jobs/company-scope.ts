import type { JobActor } from "@iom/core/contract/audit";
import { PERMISSIONS } from "@iom/core/permissions";
import { runInScope, type Context, type Services } from "../context";

export async function listCompanyIds({ database }: Services): Promise<string[]> {
  const companies = await database.selectFrom("companies").select("id").execute();
  return companies.map((company) => company.id);
}

/** Runs a job's `work` in one company's scope, as a request would. The audit log cites `label`. */
export async function runAsJob<Result>(
  services: Services,
  companyId: string,
  label: JobActor,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  const company = await services.database
    .selectFrom("companies")
    .selectAll()
    .where("id", "=", companyId)
    .executeTakeFirstOrThrow();
  const actor = { userId: null, label, permissions: PERMISSIONS };
  return runInScope(services, { company, actor }, work);
}

/** For work that needs no name of its own in the audit log, such as printing. */
export function runAsSystem<Result>(
  services: Services,
  companyId: string,
  work: (ctx: Context) => Promise<Result>,
): Promise<Result> {
  return runAsJob(services, companyId, "system", work);
}
