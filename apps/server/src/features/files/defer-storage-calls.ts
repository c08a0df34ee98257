import type { Context } from "../../context";
import type { FileStorage } from "../../ports";

/**
 * For a request that transfers one file. A screen of photos sends dozens at once, and they would
 * take every database connection if they waited for a slow storage inside their transactions.
 */
export function deferStorageCalls(ctx: Context): Context {
  const storage = ctx.ports.files;
  const files: FileStorage = {
    ...storage,
    read: (path) => ctx.callExternal("storage", { read: path }, () => storage.read(path)),
    write: (path, bytes) =>
      ctx.callExternal("storage", { write: path }, () => storage.write(path, bytes)),
  };
  return { ...ctx, ports: { ...ctx.ports, files } };
}
