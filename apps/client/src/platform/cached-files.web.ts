/** A page cannot clear the HTTP cache. The server does, with `Clear-Site-Data`. */
export async function clearCachedFiles(): Promise<void> {}
