import { randomInt, randomUUID } from "node:crypto";
import { PATH_PARAMETER_PATTERN, type Endpoint } from "@iom/core/contract/endpoint";
import { ERROR_STATUS } from "@iom/core/errors";
import { damageText, type Pick } from "../../../../packages/core/test/support/damage";
import type { TestServer } from "../support/test-server";

const URL_SUFFIXES = ["/", "%", "%00", "%ff", "%ED%A0%80", "/..%2F", "a".repeat(300)];
const QUERIES = ["limit=1&limit=2", "search=%", "search=%00", "search[a]=1", "__proto__=1", "&=&"];
const BODIES = [
  "",
  "null",
  "[]",
  '"a"',
  '{"__proto__":{}}',
  `{"id":${"[".repeat(1e5)}${"]".repeat(1e5)}}`,
];
const CONTENT_TYPES = ["text/plain", "application/octet-stream", "application/json", "a/b", ";"];

function toText(value): string {
  return typeof value === "string" ? value.toWellFormed() : (JSON.stringify(value) ?? "");
}

/** Unlike the app's transport, this encodes values of any type. */
export function encodeRequest({ method, path }: Endpoint, { bytes, ...fields }) {
  const pathname = path.replace(PATH_PARAMETER_PATTERN, (_, key) =>
    encodeURIComponent(toText(fields[key])),
  );
  if (method !== "GET" && !(bytes instanceof Uint8Array)) {
    const body = JSON.stringify({ ...fields, bytes });
    return { method, pathname, query: "", contentType: "application/json", body };
  }
  const entries = Object.entries(fields)
    .filter(([, value]) => value !== null && value !== undefined)
    .map(([key, value]) => [key, toText(value)]);
  const query = new URLSearchParams(entries).toString();
  return { method, pathname, query, contentType: "application/octet-stream", body: bytes };
}

/** Damages the path, the query, the content type or the syntax of the body. */
export function damageRequest(request, pick: Pick) {
  const changes: object[] = [
    { pathname: request.pathname + pick(URL_SUFFIXES) },
    { query: `${request.query}&${pick(QUERIES)}` },
  ];
  if (request.body) changes.push({ body: pick(BODIES) }, { contentType: pick(CONTENT_TYPES) });
  if (typeof request.body === "string") changes.push({ body: damageText(request.body, pick) });
  return { ...request, ...pick(changes) };
}

/** Returns "accepted", "refused" for a documented refusal, or else what went wrong. */
export async function sendRawRequest(server: TestServer, headers: object, request) {
  const { method, pathname, query, contentType, body } = request;
  try {
    const response = await fetch(`${server.url}${pathname}?${query}`, {
      method,
      body,
      headers: {
        ...headers,
        "content-type": contentType,
        "idempotency-key": randomUUID(),
        "x-forwarded-for": `127.1.${randomInt(255)}.${randomInt(255)}`,
      },
    });
    const text = await response.text();
    if (response.ok) return "accepted";
    const isDocumented = ERROR_STATUS[JSON.parse(text).code] === response.status;
    return isDocumented && response.status < 500 ? "refused" : `${response.status} ${text}`;
  } catch (error) {
    return String(error);
  }
}

/** For a failure's message: long runs of one character are shortened. */
export function describeRequest({ method, pathname, query, body }) {
  const bodyText = body instanceof Uint8Array ? Buffer.from(body).toString("hex") : (body ?? "");
  const text = `${method} ${pathname}?${query} ${bodyText}`;
  return text
    .replace(/(.)\1{40,}/g, (run, character) => `${character}×${run.length}`)
    .slice(0, 1500);
}
