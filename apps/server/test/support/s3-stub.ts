import { createHash, createHmac } from "node:crypto";
import { startHttpStub, type StubRequest } from "./http-stub";

const CREDENTIALS = {
  region: "fr-par",
  accessKeyId: "test-key-id",
  secretAccessKey: "test/s3+secret",
};

function hashSha256(data: string | Buffer) {
  return createHash("sha256").update(data).digest("hex");
}

function signHmac(key: string | Buffer, data: string) {
  return createHmac("sha256", key).update(data).digest();
}

/** AWS Signature Version 4, written without the library that the client signs with. */
function computeAuthorization({ method, url, headers, body }: StubRequest) {
  const headerNames = ["host", "x-amz-content-sha256", "x-amz-date"];
  const signedHeaders = headerNames.join(";");
  const headerLines = headerNames.map((name) => `${name}:${String(headers[name])}\n`).join("");
  const canonicalRequest = [method, url.pathname, "", headerLines, signedHeaders, hashSha256(body)];

  const timestamp = String(headers["x-amz-date"]);
  const scopeParts = [timestamp.slice(0, 8), CREDENTIALS.region, "s3", "aws4_request"];
  const scope = scopeParts.join("/");
  const signingKey = scopeParts.reduce(signHmac, `AWS4${CREDENTIALS.secretAccessKey}`);
  const text = ["AWS4-HMAC-SHA256", timestamp, scope, hashSha256(canonicalRequest.join("\n"))];
  const signature = signHmac(signingKey, text.join("\n")).toString("hex");
  return `AWS4-HMAC-SHA256 Credential=${CREDENTIALS.accessKeyId}/${scope}, SignedHeaders=${signedHeaders}, Signature=${signature}`;
}

function buildError(status: number, code: string) {
  return { status, body: `<?xml version="1.0"?><Error><Code>${code}</Code></Error>` };
}

export async function startS3Stub() {
  const objects = new Map<string, Buffer>();
  const stub = await startHttpStub((request) => {
    const path = request.url.pathname;
    if (request.headers.authorization !== computeAuthorization(request)) {
      return buildError(403, "SignatureDoesNotMatch");
    }
    if (!path.startsWith("/files/")) return buildError(404, "NoSuchBucket");
    if (request.method === "PUT") {
      objects.set(path, request.body);
      return {};
    }
    return objects.has(path) ? { body: objects.get(path) } : buildError(404, "NoSuchKey");
  });
  return Object.assign(stub, { settings: { ...CREDENTIALS, bucketUrl: `${stub.url}/files` } });
}
