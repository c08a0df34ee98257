import { groupBy } from "@iom/core/collections";
import type { InputOf, OutputOf } from "@iom/core/contract/api";
import type { BankLine, BankLineDetails } from "@iom/core/contract/bank-lines";
import type { Page } from "@iom/core/contract/paging";
import { AppError } from "@iom/core/errors";
import { LIMITS } from "@iom/core/limits";
import { getTargetKey } from "@iom/core/rules/bank/match-targets";
import {
  createSuggester,
  selectCertain,
  type Suggestion,
} from "@iom/core/rules/bank/suggest-matches";
import { sql } from "kysely";
import type { Context } from "../../context";
import { fetchPage, getSortDirection } from "../../db/paging";
import { buildSearchCondition } from "../../db/search";
import { mapInTimeSlices } from "../../time-slices";
import { selectStoredFile } from "../files/select-stored-file";
import { loadCitedTargets, loadOpenTargets, type Target } from "./load-targets";
import { listMatches } from "./match-rows";
import { selectLines, type LineRow } from "./select-lines";

interface SuggestedLine extends LineRow {
  suggestions: Suggestion<Target>[];
}

function isUnmatched(line: LineRow): boolean {
  return line.status === "unmatched";
}

async function addSuggestions(ctx: Context, lines: readonly LineRow[]): Promise<SuggestedLine[]> {
  const suggestMatches = createSuggester(await loadOpenTargets(ctx, lines.filter(isUnmatched)));
  return mapInTimeSlices(lines, (line) => ({
    suggestions: isUnmatched(line) ? suggestMatches(line) : [],
    ...line,
  }));
}

async function addMatches(ctx: Context, lines: readonly SuggestedLine[]): Promise<BankLine[]> {
  const lineIds = lines.map((line) => line.id);
  const storedMatches = await listMatches(ctx, "bankLineId", lineIds);
  const readableTargets = await loadCitedTargets(ctx, storedMatches);
  const matchesByLine = groupBy(storedMatches, (match) => match.bankLineId);

  return lines.map((line) => {
    const lineMatches = matchesByLine.get(line.id) ?? [];
    const matches = lineMatches.flatMap((match) => {
      const target = readableTargets.get(getTargetKey(match));
      return target ? [{ ...match, target }] : [];
    });
    return { ...line, matches, hasHiddenMatches: matches.length < lineMatches.length };
  });
}

export async function listBankLines(
  ctx: Context,
  query: InputOf<"listBankLines">,
): Promise<Page<BankLine>> {
  const { filter, search, sort } = query;
  const direction = getSortDirection(query);
  const lines = selectLines(ctx)
    .where((eb) => (filter === "all" ? eb.lit(true) : eb("status", "=", filter)))
    .where(await buildSearchCondition(ctx, search, "bankLines"))
    .orderBy(sort === "amount" ? "amount" : "date", direction)
    .orderBy("seq", direction);
  const page = await fetchPage(lines, query);
  return { ...page, items: await addMatches(ctx, await addSuggestions(ctx, page.items)) };
}

export async function getBankLine(ctx: Context, id: string): Promise<BankLineDetails> {
  const rows = await selectLines(ctx).where("id", "=", id).execute();
  const [line] = await addMatches(ctx, await addSuggestions(ctx, rows));
  if (!line) throw new AppError("not_found");

  const proofStatus = sql<BankLineDetails["proofStatus"]>`case
    when proof_file_key is not null then 'stored'
    when proof_url is null or proof_provider not in (select provider from bank_connections) then 'none'
    else coalesce(proof_download_status::text, 'available')
  end`;
  // The one below it in the list, or else the first.
  const nextUnmatchedId = sql<string | null>`(
    select id from bank_lines where status = 'unmatched' and id <> line.id
    order by (date, seq) > (line.date, line.seq), date desc, seq desc limit 1
  )`;
  const details = await ctx.db
    .selectFrom("bankLines as line")
    .select([proofStatus.as("proofStatus"), nextUnmatchedId.as("nextUnmatchedId")])
    .select(selectStoredFile("line.proofFileKey").as("proofFile"))
    .where("id", "=", id)
    .executeTakeFirstOrThrow();
  return { ...line, ...details };
}

export async function listCertainMatches(ctx: Context): Promise<OutputOf<"listCertainMatches">> {
  const lines = await selectLines(ctx)
    .where("status", "=", "unmatched")
    .orderBy("date")
    .orderBy("seq")
    .execute();
  const certainLines = selectCertain(await addSuggestions(ctx, lines));
  return {
    count: certainLines.length,
    lines: await addMatches(ctx, certainLines.slice(0, LIMITS.matchLineCount)),
  };
}
