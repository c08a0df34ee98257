import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { setTimeout } from "node:timers/promises";
import pg from "pg";

/** The text of a query ends with a zero byte in PostgreSQL's protocol. */
const COMMIT_QUERY = "commit\0";

/** A TCP proxy between a server and PostgreSQL, which cuts connections on demand. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets = new Set<Socket>();
  const commitCuts: { isDelivered: boolean; onCut: () => void }[] = [];
  let outageCount = 0;

  function forwardConnection(client: Socket) {
    const database = connect({ ...target, noDelay: true });
    clientSockets.add(client);
    database.on("data", (chunk) => client.write(chunk));
    database.on("error", () => client.destroy());
    database.on("close", () => client.end());
    client.on("error", () => database.end());
    client.on("close", () => {
      clientSockets.delete(client);
      database.end();
    });
    client.on("data", (chunk) => {
      const cut = chunk.includes(COMMIT_QUERY) ? commitCuts.shift() : undefined;
      if (!cut || cut.isDelivered) database.write(chunk);
      if (!cut) return;
      client.destroy();
      cut.onCut();
    });
  }

  const listener = createServer({ noDelay: true }, (client) => {
    if (outageCount > 0) client.resetAndDestroy();
    else forwardConnection(client);
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${listener.address().port}`;
  url.search = "";

  return {
    url: url.href,

    /** The server cannot tell whether the next COMMIT was delivered. */
    cutNextCommit: (cut: (typeof commitCuts)[number]) => commitCuts.push(cut),

    cancelCuts: () => commitCuts.splice(0),

    async refuseConnections(durationMs: number) {
      outageCount++;
      for (const socket of clientSockets) socket.destroy();
      await setTimeout(durationMs);
      outageCount--;
    },

    stop: () => once(listener.close(), "close"),
  };
}
