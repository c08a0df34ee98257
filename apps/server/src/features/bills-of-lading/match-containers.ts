import { listUnique } from "@iom/core/collections";
import type { InputOf } from "@iom/core/contract/api";
import { createFieldError } from "@iom/core/errors";
import type { Context } from "../../context";
import { anyOf } from "../../db/any-of";

type BillOfLading = InputOf<"applyBillOfLading">;

export interface KnownContainer {
  id: string;
  number: string | null;
}

function assertDistinctNumbers(numbers: readonly (string | null)[]): void {
  const index = numbers.findIndex((number, position) => numbers.indexOf(number) < position);
  if (index !== -1) {
    throw createFieldError(
      `containers.${index}.number`,
      numbers[index] ? "already_used" : "required",
    );
  }
}

/** Numbers are reused, so a container that has arrived counts only under the same bill. */
function listCandidates(ctx: Context, bill: BillOfLading): Promise<KnownContainer[]> {
  const numbers = listUnique(bill.containers.map((container) => container.number));
  return ctx.db
    .selectFrom("containers")
    .select(["id", "number"])
    .where((eb) =>
      eb.or([
        eb("number", "=", anyOf(numbers)).and("arrivedOn", "is", null),
        eb("billOfLadingNumber", "=", bill.number),
      ]),
    )
    .orderBy("createdAt", "desc")
    .execute();
}

/** For each container that `bill` lists, the id of the existing one that it describes. */
export async function matchContainers(
  ctx: Context,
  bill: BillOfLading,
  importContainers: readonly KnownContainer[],
): Promise<(string | undefined)[]> {
  const { containerId, targetIndex } = bill;
  const numbers = bill.containers.map((container) => container.number);
  assertDistinctNumbers(numbers);

  const candidates = [...importContainers, ...(await listCandidates(ctx, bill))];
  if (containerId) {
    candidates.unshift(
      await ctx.db
        .selectFrom("containers")
        .select(["id", "number"])
        .where("id", "=", containerId)
        .executeTakeFirstOrThrow(),
    );
  }
  const ids = numbers.map(
    (number) => candidates.find((candidate) => candidate.number === number)?.id,
  );

  if (containerId && !ids.includes(containerId)) {
    if (ids[targetIndex]) {
      throw createFieldError(`containers.${targetIndex}.number`, "already_used");
    }
    ids[targetIndex] = containerId;
  }
  // A container entered before its number was known keeps its costs and its other imports.
  const unnumbered = importContainers.find(
    ({ id, number }) => number === null && !ids.includes(id),
  );
  ids[targetIndex] ??= unnumbered?.id;
  return ids;
}
