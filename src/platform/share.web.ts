/** The preview has no share sheet. */
export async function shareText(): Promise<'opened' | 'unavailable'> {
  return 'unavailable';
}
