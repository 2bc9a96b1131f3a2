/** The preview has no share sheet. */
export async function openShareSheet(): Promise<'opened' | 'unavailable'> {
  return 'unavailable';
}
