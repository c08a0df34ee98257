/** Many desktop browsers have no share sheet. */
export const CAN_SHARE_URL: boolean = "share" in navigator;

export async function shareUrl(url: string): Promise<void> {
  try {
    await navigator.share({ url });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === "AbortError";
    if (!isCancelled) throw error;
  }
}
