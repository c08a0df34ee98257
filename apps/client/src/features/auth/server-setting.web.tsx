/** A web page talks to the server that served it. */
export function ServerSetting(): null {
  return null;
}
