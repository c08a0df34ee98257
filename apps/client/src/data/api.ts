import { createApiClient } from "@iom/core/contract/client";
import { sendRequest } from "@iom/core/contract/transport";
import type { AppError } from "@iom/core/errors";
import { randomUUID } from "expo-crypto";
import { z } from "zod";
import { getConnection } from "../platform/connection";
import { Observable } from "./observable";

// The web app's content security policy forbids the code generation that zod would try.
z.config({ jitless: true });

export type ServerStatus = "reachable" | "unreachable" | "unauthenticated";

/** What the latest request showed. */
export const serverStatus = new Observable<ServerStatus>("reachable");

/** How many requests the server has refused for lack of a right. */
export const forbiddenCount = new Observable(0);

/** Calls the server at once. Screens read with `useQuery` and write with `writes` instead. */
export const api = createApiClient({
  createId: randomUUID,
  async send(endpoint, input, idempotencyKey) {
    try {
      const output = await sendRequest(getConnection(), endpoint, input, idempotencyKey);
      serverStatus.setValue("reachable");
      return output;
    } catch (error) {
      const { code } = error as AppError;
      serverStatus.setValue(
        code === "unreachable" || code === "unauthenticated" ? code : "reachable",
      );
      if (code === "forbidden") forbiddenCount.setValue(forbiddenCount.getValue() + 1);
      throw error;
    }
  },
});
