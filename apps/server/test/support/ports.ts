import { onTestFinished } from "vitest";
import type { Ports } from "../../src/ports";
import type { TestServer } from "./test-server";

/** Until the end of the current test. */
export function replacePort(server: TestServer, name: keyof Ports, port) {
  const original = server.ports[name];
  server.ports[name] = port;
  onTestFinished(() => {
    server.ports[name] = original;
  });
}
