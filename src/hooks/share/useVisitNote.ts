import { useEffect, useState } from 'react';
import { describeError } from '@/i18n/describe';
import { loadVisitNote, saveVisitNote } from '@/services/history/visit-note.service';

export interface NoteField {
  value: string;
  error: string | undefined;
  onChangeText(note: string): void;
}

/** The note is stored as it is typed, so leaving the screen loses nothing. */
export function useVisitNote(): NoteField {
  const [note, setNote] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  useEffect(() => {
    loadVisitNote().then(
      (stored) => setNote((typed) => typed ?? stored),
      (failure: unknown) => setError(describeError(failure))
    );
  }, []);
  return {
    value: note ?? '',
    error,
    onChangeText(typed) {
      setNote(typed);
      void saveVisitNote(typed)
        .then(() => undefined, describeError)
        .then(setError);
    },
  };
}
