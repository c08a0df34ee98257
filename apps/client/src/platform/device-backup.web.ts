/** A browser's storage is in no backup that a page can control. */
export async function excludeDataFromBackup(): Promise<void> {}
