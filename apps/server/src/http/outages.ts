import pg from "pg";

/** SQLSTATE prefixes: connection exception, read-only standby, insufficient resources, shutdown. */
const OUTAGE_SQLSTATE_PATTERN = /^(08|25006|53|57P)/;

const NETWORK_ERROR_CODES = ["ECONNREFUSED", "ECONNRESET", "EPIPE", "ETIMEDOUT"];
const NETWORK_SYSCALLS = ["connect", "getaddrinfo"];

/** The errors that pg and its pool raise themselves have no code. */
const DRIVER_MESSAGE_PATTERN =
  /^Connection terminated|is not queryable$|^timeout exceeded when trying to connect$/;

/** Whether a service that the request needs was unavailable, so that a later attempt may succeed. */
export function isOutage(error: NodeJS.ErrnoException): boolean {
  const { code = "", syscall = "", message } = error;
  if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(code);
  return (
    NETWORK_ERROR_CODES.includes(code) ||
    NETWORK_SYSCALLS.includes(syscall) ||
    DRIVER_MESSAGE_PATTERN.test(message)
  );
}
