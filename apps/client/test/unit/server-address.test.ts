import { expect, onTestFinished, test } from "vitest";
import { startHttpStub } from "../../../server/test/support/http-stub";
import { findServerProblem, ServerOrigin } from "../../src/features/auth/server-address";

test.each([
  [" App.Example.com ", "https://app.example.com"],
  ["app.example.com:8443/", "https://app.example.com:8443"],
  ["HTTPS://app.example.com/imports?search=mug", "https://app.example.com"],
  ["http://localhost:3000", "http://localhost:3000"],
  ["http://10.0.2.2:3000", "http://10.0.2.2:3000"],
])("the address %j has the origin %s", (address, origin) => {
  expect(ServerOrigin.parse(address)).toBe(origin);
});

test.each([
  ["http://app.example.com", "https_required"],
  ["http://localhost.example.com", "https_required"],
  ["owner@example.com", "invalid_server_address"],
  ["my server", "invalid_server_address"],
  ["ftp://example.com", "invalid_server_address"],
])("the address %j is refused with %s", (address, code) => {
  expect(ServerOrigin.safeParse(address).error.issues).toMatchObject([{ message: code }]);
});

test.each([
  [200, "<html></html>", "server_unrecognized"],
  [200, '{"status":"ok"}', "server_unrecognized"],
  [404, "", "server_unrecognized"],
  [502, "", "server_unavailable"],
])("a health check that answers %i %j means %s", async (status, body, code) => {
  const server = await startHttpStub(() => ({ status, body }));
  onTestFinished(server.stop);

  expect(await findServerProblem(server.url)).toBe(code);
});
