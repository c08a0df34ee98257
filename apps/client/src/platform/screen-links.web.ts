/** React Navigation reads the address bar by itself. */
export const screenLinkOptions = { prefixes: [] };
