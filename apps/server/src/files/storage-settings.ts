import { z } from "zod";
import { BaseUrl, createSettingsError, parseEnvironment } from "../environment";
import type { S3Settings } from "./s3-storage";

export type StorageSettings = S3Settings | { directory: string };

const S3Value = z.string("is required with the other S3_* settings");

const S3Environment = z.object({
  S3_BUCKET_URL: S3Value.pipe(BaseUrl),
  S3_REGION: S3Value,
  S3_ACCESS_KEY_ID: S3Value,
  S3_SECRET_ACCESS_KEY: S3Value,
});

export const StorageEnvironment = S3Environment.partial().extend({
  FILES_DIRECTORY: z.string().optional(),
});

export function readStorageSettings(environment: NodeJS.ProcessEnv): StorageSettings {
  const { FILES_DIRECTORY: directory, ...s3 } = parseEnvironment(StorageEnvironment, environment);
  if (Object.keys(s3).length === 0) return { directory: directory ?? ".data/files" };
  if (directory) throw createSettingsError(["FILES_DIRECTORY cannot be set with S3_* settings"]);

  const data = parseEnvironment(S3Environment, environment);
  return {
    bucketUrl: data.S3_BUCKET_URL,
    region: data.S3_REGION,
    accessKeyId: data.S3_ACCESS_KEY_ID,
    secretAccessKey: data.S3_SECRET_ACCESS_KEY,
  };
}
