import { useState } from 'react';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { conflictOf, pickModel, saveCustomModel } from '@/services/library/models.service';
import { confirm, toast } from '@/stores/overlays.store';
import { useTask } from '../useTask';

export interface Import {
  isRunning: boolean;
  /** Why the last file was not imported. */
  rejection: string | null;
  start(): void;
}

async function mayReplace(id: number): Promise<boolean> {
  const conflict = conflictOf(id);
  if (!conflict) return true;
  const words = conflict.isImported ? t.models.replaceImported : t.models.replaceBuiltIn;
  return confirm(words.title(id), words.body(conflict.label), t.models.replace);
}

/** Lets the user import one file. Resolves to why it was rejected, if it was. */
type ImportFile = () => Promise<string | void>;

export const importModel: ImportFile = async () => {
  const parsed = await pickModel();
  if (!parsed) return;
  if (!parsed.ok) return t.problems.modelFile(parsed.problem);
  if (!(await mayReplace(parsed.value.id))) return;
  await saveCustomModel(parsed.value);
  toast('success', t.models.imported(parsed.value.id));
};

export function useImport(importFile: ImportFile): Import {
  const { isRunning, run } = useTask();
  const [rejection, setRejection] = useState<string | null>(null);
  const start = (): void =>
    run(async () => {
      setRejection(null);
      setRejection((await importFile().catch(describeError)) ?? null);
    });
  return { isRunning, rejection, start };
}
