import { build } from "esbuild";
import manifest from "./package.json";

// Workspace packages are TypeScript source, so they are bundled. The rest loads from node_modules.
await build({
  entryPoints: ["main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@iom/")),
});
