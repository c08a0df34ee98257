/** A web page gets no position while another app is in front. */
export async function startBackgroundSharing(_token: string): Promise<boolean> {
  return false;
}

export async function stopBackgroundSharing(_token: string | null): Promise<void> {}
