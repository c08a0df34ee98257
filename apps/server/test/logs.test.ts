import { expect, onTestFinished } from "vitest";
import { serializeError } from "../src/logging/serialize-error";
import { test } from "./support/api-test";
import { addSupplier } from "./support/builders";
import { replacePort } from "./support/ports";
import { createEmail } from "./support/test-server";

test("a request is logged without its search text", async ({ server, api }) => {
  await api.listSuppliers({ search: "Confidential" });
  expect(server.logLines.join()).toContain('"url":"/api/suppliers?[query]"');
  expect(server.logLines.join()).not.toContain("Confidential");
});

test("a sign-in logs neither the address, the code nor the token", async ({ server }) => {
  const { email, token, api } = await server.createCompany();
  await api.getCompany({});
  const code = server.inbox.listMails(email)[0].subject.slice(0, 6);
  const log = server.logLines.join();
  expect(log).not.toContain(email);
  expect(log).not.toContain(token);
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test("a database error names the constraint, and not the row", async ({ server, api }) => {
  await server.query("alter table suppliers add constraint never check (false) not valid");
  onTestFinished(() => server.query("alter table suppliers drop constraint never"));
  await expect(addSupplier(api, { name: "Secret Works" })).rejects.toMatchObject({
    code: "internal",
  });
  expect(server.errorLogs.at(-1)).toMatchObject({
    err: { message: "SQLSTATE 23514 (ExecConstraints, suppliers, never)" },
  });
  expect(server.logLines.join()).not.toMatch(/secret works/i);
});

test("a database error does not quote a parameter", async ({ server }) => {
  const error = await server.query("select $1::uuid", ["a\n    at Secret"]).catch((error) => error);
  expect(error.message).toContain("Secret");
  expect(JSON.stringify(serializeError(error))).not.toContain("Secret");
});

test("a failing job logs no credentials, key or token from a URL", async ({ server }) => {
  const token = "ab".repeat(32);
  const cause = new Error(`cannot open smtps://user:p@ssw0rd@host/${token}?userkey=k3y`);
  const error = Object.assign(new Error("send failed", { cause }), { headers: { key: "k3y" } });
  replacePort(server, "mail", { send: () => Promise.reject(error) });
  await server.createVisitor().requestSignInCode({ email: createEmail() });
  await server.drainJobs();

  expect(server.errorLogs.at(-1)).toMatchObject({
    err: { message: "send failed: cannot open smtps://[credentials]@host/[token]?[query]" },
  });
  expect(server.logLines.join()).not.toMatch(new RegExp(`ssw0rd|k3y|${token}`));
});

test("a refused email logs the SMTP code, and not the server's text", async ({ server }) => {
  const email = createEmail();
  server.inbox.failDeliveries(email, 1);
  await server.createVisitor().requestSignInCode({ email });
  await server.drainJobs();
  expect(server.logLines.join()).toContain("the SMTP server answered RCPT TO with code 550");
  expect(server.logLines.join()).not.toContain("mailbox unavailable");
});
