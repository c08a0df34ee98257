import type { FileKind } from "@iom/core/file-kinds";
import type { Random } from "../random";
import type { World } from "../world";

/** Only the first rows of a query are candidates, so that actors compete for them. */
const CANDIDATE_COUNT = 3;

class NoCandidateError extends Error {}

interface ActionContext {
  company: World["company"];
  random: Random;
  /** One of the first rows of a query. Without any, the action is skipped. */
  drawRow: (text: string) => Promise<Record<string, unknown>>;
  /** Some of the first rows of a query. Without any, the action is skipped. */
  drawRows: (text: string) => Promise<Record<string, unknown>[]>;
  /** Queues a file with the write, and returns its key. */
  attachFile: (kind: FileKind) => string;
}

/** A request, declared under the name of its endpoint. */
export interface Action {
  /** How many times it is drawn for each company. */
  weight: number;
  /** A member by default. */
  role?: keyof World["devicesByRole"];
  /** The table that gains one row, whose id or note is the input's. */
  insertsInto?: string;
  buildInput(context: ActionContext): unknown;
}

export type Actions = Record<string, Action>;

/** Returns false if the company has no record to act on. */
export async function performAction(world: World, name: string, action: Action, random: Random) {
  const device = random.drawItem(world.devicesByRole[action.role ?? "member"]);
  const id = random.drawUuid();
  const uploads = [];

  async function drawRows(text: string) {
    const rows = await world.query(`${text} limit ${CANDIDATE_COUNT}`);
    if (rows.length === 0) throw new NoCandidateError();
    // A child, so that the number of rows does not shift the later draws.
    return random.createChild(text).drawItems(rows, CANDIDATE_COUNT);
  }

  async function drawRow(text: string) {
    return (await drawRows(text))[0];
  }

  function attachFile(kind: FileKind) {
    const key = random.drawUuid();
    uploads.push({ key, kind, name: `${kind}.pdf` });
    return key;
  }

  try {
    const context = { company: world.company, random, drawRow, drawRows, attachFile };
    const input = await action.buildInput(context);
    await world.sendRequest(device, { id, endpointName: name, input, uploads });
    return true;
  } catch (error) {
    if (error instanceof NoCandidateError) return false;
    throw error;
  }
}
