import { z } from "zod";
import { StartupError } from "./run-process";

/** The address of an HTTP service, to which paths are appended. */
export const BaseUrl = z
  .url({ protocol: /^https?$/, error: "must be an http or https URL", abort: true })
  .regex(/^[^@?#]+$/, "must have no credentials, query or fragment")
  .transform((url) => url.replace(/\/+$/, ""));

/** An empty variable counts as unset, since templates and container tools leave such lines. */
export function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const entries = Object.entries(environment).map(([name, value]) => [name, value?.trim()]);
  const { data, error } = schema.safeParse(
    Object.fromEntries(entries.filter(([, value]) => value)),
  );
  if (error) {
    throw createSettingsError(error.issues.map((issue) => `${issue.path.join()} ${issue.message}`));
  }
  return data;
}

export function createSettingsError(problems: readonly string[]): StartupError {
  return new StartupError(`Invalid settings: ${problems.join("; ")}.`);
}
