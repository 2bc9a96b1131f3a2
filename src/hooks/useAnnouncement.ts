import { useEffect } from 'react';
import { announce } from '@/platform/screenReader';

/** Has a screen reader say `text` when it appears, and again only when it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
