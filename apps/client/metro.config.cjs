const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("woff2");

// Expo has one entry point, so each bundle of `scripts/export-web.ts` selects its root by extension.
const { WEB_BUNDLE } = process.env;
if (WEB_BUNDLE) config.resolver.sourceExts.unshift(`${WEB_BUNDLE}.tsx`);

module.exports = config;
