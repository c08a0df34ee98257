import { join } from "node:path";
import { build } from "esbuild";

/** Any import that is neither relative nor a workspace package. */
const externalPackages = {
  name: "external-packages",
  setup({ onResolve }) {
    onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path.startsWith("@iom/") ? undefined : { external: true },
    );
  },
};

/** Bundles the server, so that a restart compiles nothing. Returns its path. */
export async function bundleServer(outputDirectory: string) {
  const outfile = join(outputDirectory, "main.js");
  await build({
    entryPoints: [join(import.meta.dirname, "server-main.ts")],
    outfile,
    bundle: true,
    platform: "node",
    format: "esm",
    plugins: [externalPackages],
  });
  return outfile;
}
