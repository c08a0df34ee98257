import { AppError, ERROR_STATUS, type ErrorBody } from "../errors";
import { listPathParameters, PATH_PARAMETER_PATTERN, type Endpoint } from "./endpoint";

// This module imports no schema, so a page can call the API without loading zod.

export const IDEMPOTENCY_HEADER = "idempotency-key";
export const ATTEMPT_HEADER = "idempotency-attempt";

const JSON_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 300_000;

/** What a proxy, or a server that is stopping, answers in place of the API. */
const GATEWAY_STATUSES = [502, 503, 504];

export interface Connection {
  baseUrl: string;
  headers: Record<string, string>;
}

export interface DownloadStream {
  name: string;
  contentType: string;
  /** Fails if the connection ends before the file does. */
  body: ReadableStream<Uint8Array>;
}

type Route = Pick<Endpoint, "method" | "path">;
type Fields = Record<string, unknown>;

let lastAttempt = 0;

/** Follows the clock, so that it still grows after the app restarts. */
function takeNextAttempt(): number {
  lastAttempt = Math.max(Date.now(), lastAttempt + 1);
  return lastAttempt;
}

function omitPathParameters(path: string, fields: Fields): Fields {
  const parameters = listPathParameters(path);
  return Object.fromEntries(Object.entries(fields).filter(([key]) => !parameters.includes(key)));
}

function encodeValue(value: unknown): string {
  return encodeURIComponent(value as string | number | boolean);
}

function fillPath(path: string, fields: Fields): string {
  return path.replace(PATH_PARAMETER_PATTERN, (_, key: string) => encodeValue(fields[key]));
}

/** The path with its parameters filled in, and the other fields as a query string. */
export function buildUrl(path: string, fields: Fields): string {
  const query = Object.entries(omitPathParameters(path, fields))
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([key, value]) => `${key}=${encodeValue(value)}`)
    .join("&");
  return fillPath(path, fields) + (query && `?${query}`);
}

function encodeRequest(
  { method, path }: Route,
  { bytes, ...fields }: Fields,
): { url: string; contentType?: string; body?: string | Uint8Array<ArrayBuffer> } {
  if (method === "GET") return { url: buildUrl(path, fields) };
  if (bytes) {
    const body = bytes as Uint8Array<ArrayBuffer>;
    return { url: buildUrl(path, fields), contentType: "application/octet-stream", body };
  }
  const body = JSON.stringify(omitPathParameters(path, fields));
  return { url: fillPath(path, fields), contentType: "application/json", body };
}

async function assertSuccess(response: Response): Promise<void> {
  // A proxy with a lower limit than ours answers with a page of its own.
  if (response.status === 413) throw new AppError("payload_too_large");

  if (!response.ok) {
    const { code, params, fields } = (await response.json()) as ErrorBody;
    if (code in ERROR_STATUS) throw new AppError(code, params, fields);
    throw new AppError(GATEWAY_STATUSES.includes(response.status) ? "unreachable" : "internal");
  }
}

function describeAttachment({ headers }: Response): Omit<DownloadStream, "body"> {
  return {
    name: decodeURIComponent(headers.get("content-disposition")?.split("''")[1] ?? ""),
    contentType: headers.get("content-type") ?? "",
  };
}

async function decodeResponse(response: Response): Promise<unknown> {
  await assertSuccess(response);
  if (!response.headers.has("content-disposition")) return response.json();
  return { ...describeAttachment(response), bytes: new Uint8Array(await response.arrayBuffer()) };
}

/** Starts a download of any size. It has no timeout: `signal` cancels it. */
export async function openDownload(
  { baseUrl, headers }: Connection,
  { path }: Route,
  input: Fields,
  signal: AbortSignal,
): Promise<DownloadStream> {
  const response = await fetch(baseUrl + buildUrl(path, input), { headers, signal });
  await assertSuccess(response);
  // A captive portal answers 200 with a page of its own.
  if (!response.body || !response.headers.has("content-disposition"))
    throw new AppError("unreachable");
  return { ...describeAttachment(response), body: response.body };
}

/** Rejects with an AppError only: `unreachable` when no valid answer came back in time. */
export async function sendRequest(
  connection: Connection,
  route: Route,
  input: Fields,
  idempotencyKey?: string,
): Promise<unknown> {
  const { url, contentType, body } = encodeRequest(route, input);
  const headers = { ...connection.headers };
  if (contentType) headers["content-type"] = contentType;
  if (idempotencyKey) {
    headers[IDEMPOTENCY_HEADER] = idempotencyKey;
    headers[ATTEMPT_HEADER] = String(takeNextAttempt());
  }

  const controller = new AbortController();
  const timeoutMs = input.bytes ? UPLOAD_TIMEOUT_MS : JSON_TIMEOUT_MS;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const request = { method: route.method, headers, body, signal: controller.signal };
    return await decodeResponse(await fetch(connection.baseUrl + url, request));
  } catch (error) {
    throw error instanceof AppError ? error : new AppError("unreachable");
  } finally {
    clearTimeout(timer);
  }
}
