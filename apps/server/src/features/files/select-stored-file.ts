import type { StoredFile } from "@iom/core/contract/files";
import { sql, type RawBuilder } from "kysely";

/** The file whose key is in `column`, for a query that lists records with their files. */
export function selectStoredFile(column: string): RawBuilder<StoredFile | null> {
  return sql`(
    select json_build_object('key', id, 'name', name, 'contentType', content_type)
    from files where files.id = ${sql.ref(column)}
  )`;
}
