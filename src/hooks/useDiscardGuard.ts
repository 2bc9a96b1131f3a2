import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { confirm } from '@/stores/overlays.store';
import { useGoBack } from './useGoBack';

interface Words {
  title: string;
  body: string;
  confirm: string;
}

/** Asks before a changed form is left. Returns the way to leave unasked, as after a save. */
export function useDiscardGuard(isChanged: boolean, words: Words): () => void {
  const [isLeaving, setLeaving] = useState(false);
  const goBack = useGoBack();
  const allowLeaving = usePreventRemove(isChanged && !isLeaving, ({ repeat }) => {
    void confirm(words.title, words.body, words.confirm).then((leaves) => {
      setLeaving(leaves);
      if (leaves) repeat();
    });
  });
  return () => {
    setLeaving(true);
    allowLeaving();
    goBack();
  };
}
