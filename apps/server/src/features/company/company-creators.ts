/** Each of `creators` is an address, an `@domain` (without its subdomains), or `*` for anyone. */
export function canCreateCompany(creators: readonly string[], email: string): boolean {
  const domain = email.slice(email.lastIndexOf("@"));
  return ["*", domain, email].some((entry) => creators.includes(entry));
}
