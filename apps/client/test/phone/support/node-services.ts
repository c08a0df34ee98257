import { readFile } from "node:fs/promises";
import { extractPages } from "../../../../../dev/reading/extract-pages";

export { startTestServer } from "../../../../server/test/support/test-server";

/** The positioned text of a sample document's first page. */
export async function readSampleText(name: string) {
  const bytes = await readFile(new URL(`../../../../../dev/samples/${name}`, import.meta.url));
  const [page] = await extractPages(bytes);
  return page;
}
