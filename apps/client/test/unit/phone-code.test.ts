// The phone's type check has no DOM library. These tests cover what its types still allow.
import { fileURLToPath } from "node:url";
import { build } from "esbuild";
import { beforeAll, describe, expect, test } from "vitest";

const WEB_PACKAGE_PATTERN =
  /^(node:|react-dom|react-native-web$|leaflet|idb-keyval|comlink|pdfjs-dist|onnxruntime|barcode-detector|zxing-wasm|workbox|@fontsource)/;

const FORBIDDEN_PATTERNS = {
  "DOM element": /\bjsxs?\d*\(\s*"\w+"/g,
  "Node global": /(?<![\w.$"/-])(crypto|WebAssembly|process(?!\.env\b))\.\w+/g,
  "Intl member that Hermes lacks": /\bIntl\.(?!Collator|DateTimeFormat|NumberFormat)\w+/g,
  "method that Hermes lacks": /\.(toSorted|formatToParts|formatRange|throwIfAborted)\(/g,
  "TextDecoder for another encoding than UTF-8": /new TextDecoder\((?!\)|"utf-8")/g,
  "Blob, which cannot hold bytes on a phone": /new Blob\(|createObjectURL/g,
};

/** Bundles the project's own modules that the phone's entry point reaches. */
function bundlePhoneCode(platform: string) {
  const keepPackagesExternal = {
    name: "keep-packages-external",
    setup({ onResolve }) {
      onResolve({ filter: /^[^.]|\.html$/ }, ({ path }) =>
        path.startsWith("@iom/") ? null : { external: true },
      );
    },
  };
  const suffixes = [`.${platform}`, ".native", ""];
  return build({
    absWorkingDir: fileURLToPath(new URL("../..", import.meta.url)),
    entryPoints: ["./index.ts"],
    resolveExtensions: suffixes.flatMap((suffix) => [`${suffix}.ts`, `${suffix}.tsx`]),
    plugins: [keepPackagesExternal],
    bundle: true,
    format: "esm",
    minifyWhitespace: true,
    metafile: true,
    write: false,
  });
}

describe.each(["ios", "android"])("the code that %s reaches", (platform) => {
  let bundle;
  beforeAll(async () => {
    bundle = await bundlePhoneCode(platform);
  }, 60_000);

  test("imports no web module or package", () => {
    const modules = Object.values(bundle.metafile.inputs);
    const paths = modules.flatMap(({ imports }) => imports.map(({ path }) => path));
    expect(paths).toContain("expo-secure-store");
    expect(paths.filter((path) => path.includes(".web."))).toEqual([]);
    expect(paths.filter((path) => WEB_PACKAGE_PATTERN.test(path))).toEqual([]);
  });

  test.each(Object.entries(FORBIDDEN_PATTERNS))("uses no %s", (_name, pattern) => {
    expect(bundle.outputFiles[0].text.match(pattern)).toBeNull();
  });
});
