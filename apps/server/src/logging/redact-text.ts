/** Shorter than a token, so that most of one is hidden too when a link was cut in copying. */
const LINK_TOKEN_PATTERN = /(?<=\/|%2F)[0-9a-f]{16,}/gi;
const URL_CREDENTIALS_PATTERN = /(?<=:\/\/)[^\s/]+(?=@)/g;
const QUERY_STRING_PATTERN = /\?[^\s"]+/g;

/** Hides what a URL may carry: credentials, a link's token, and search text or keys in its query. */
export function redactText(text: string): string {
  return text
    .replace(QUERY_STRING_PATTERN, "?[query]")
    .replace(URL_CREDENTIALS_PATTERN, "[credentials]")
    .replace(LINK_TOKEN_PATTERN, "[token]");
}
