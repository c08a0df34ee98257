import { createHash } from "node:crypto";
import { AwsClient } from "aws4fetch";
import type { FileStorage } from "../ports";

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_COUNT = 3;

export interface S3Settings {
  /** With the bucket in its host name or in its path, and no trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Storage({ bucketUrl, ...credentials }: S3Settings): FileStorage {
  const client = new AwsClient({ ...credentials, service: "s3", retries: RETRY_COUNT });

  async function sendRequest(
    method: string,
    path: string,
    body?: Uint8Array,
  ): Promise<ArrayBuffer> {
    // A signed hash makes the service refuse bytes that were damaged on the way.
    const sha256 = createHash("sha256")
      .update(body ?? "")
      .digest("hex");
    const response = await client.fetch(`${bucketUrl}/${path}`, {
      method,
      body,
      headers: { "x-amz-content-sha256": sha256 },
      redirect: "manual",
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response.arrayBuffer();

    const errorCode = /<Code>(\w+)<\/Code>/.exec(await response.text())?.[1] ?? response.statusText;
    throw new Error(`S3 answered ${method} with status ${response.status} ${errorCode}`);
  }

  return {
    async write(path, bytes) {
      await sendRequest("PUT", path, bytes);
    },
    read: async (path) => Buffer.from(await sendRequest("GET", path)),
  };
}
