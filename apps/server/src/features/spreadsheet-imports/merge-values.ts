/** Lays `values` over `stored`. An undefined value, which is a blank cell, changes nothing. */
export function mergeValues<Stored extends object, Key extends keyof Stored>(
  stored: Stored,
  values: { [Name in Key]?: NoInfer<Stored[Name]> },
): { merged: Stored; changedKeys: Key[] } {
  const merged = { ...stored };
  const changedKeys: Key[] = [];
  for (const key of Object.keys(values) as Key[]) {
    const value = values[key];
    if (value === undefined || value === stored[key]) continue;
    merged[key] = value;
    changedKeys.push(key);
  }
  return { merged, changedKeys };
}
