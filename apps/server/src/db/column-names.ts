// Names are camelCase in TypeScript and snake_case in PostgreSQL. Kysely's CamelCasePlugin copies each
// query's tree and converts each row's keys anew, which took a tenth of a request's time.
import {
  PostgresDialect,
  PostgresQueryCompiler,
  type KyselyPlugin,
  type QueryCompiler,
  type UnknownRow,
} from "kysely";

export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
}

/** Every row must have the same keys. */
export function renameKeys(
  rows: readonly object[],
  renameKey: (key: string) => string,
): UnknownRow[] {
  const names = Object.keys(rows[0] ?? {}).map((key) => ({ key, newKey: renameKey(key) }));
  // V8 keeps objects copied from one template in its fast layout.
  const template: UnknownRow = Object.fromEntries(names.map(({ newKey }) => [newKey, null]));
  return rows.map((row) => {
    const renamedRow = { ...template };
    for (const { key, newKey } of names) renamedRow[newKey] = row[key as keyof typeof row];
    return renamedRow;
  });
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(toSnakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export const camelCaseResults: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: async ({ result }) => ({
    ...result,
    rows: renameKeys(result.rows, toCamelCase),
  }),
};
