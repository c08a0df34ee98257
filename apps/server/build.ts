import { build } from "esbuild";
import readerManifest from "../../packages/reader/package.json";
import manifest from "./package.json";

const dependencyNames = Object.keys({ ...manifest.dependencies, ...readerManifest.dependencies });

// Workspace packages are TypeScript source, so they are bundled. The rest loads from node_modules.
await build({
  entryPoints: ["main.ts"],
  outdir: "dist",
  bundle: true,
  platform: "node",
  target: "node20",
  format: "esm",
  sourcemap: true,
  external: dependencyNames.filter((name) => !name.startsWith("@iom/")),
});
