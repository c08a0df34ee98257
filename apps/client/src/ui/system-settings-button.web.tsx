/** A page cannot open the browser's settings. */
export function SystemSettingsButton(): null {
  return null;
}
