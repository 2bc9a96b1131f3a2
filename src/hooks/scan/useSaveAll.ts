import { t } from '@/i18n';
import { noteSaved } from '@/services/scan/findings.service';
import { isSavedHere, listDevices } from '@/services/scan/survey-rows';
import { takingSurveyAlong } from '@/services/scan/survey.service';
import { toast } from '@/stores/overlays.store';
import type { SurveyedDevice } from '@/survey/report';
import { saveAllAsking } from '../connect/askAboutConflict';
import { useTask } from '../useTask';
import { useSavedWhileShown } from './useSavedWhileShown';

export interface SaveAll {
  /** A device that has moved counts too. */
  unsaved: number;
  isSaving: boolean;
  save(): void;
}

/** Saves what was read, with no request, and goes on if the user leaves the screen. */
export function useSaveAll(found: readonly SurveyedDevice[], onSaved?: () => void): SaveAll {
  const task = useTask();
  const saved = useSavedWhileShown();
  const unsaved = listDevices(found, saved).filter((device) => !isSavedHere(device)).length;
  return {
    unsaved,
    isSaving: task.isRunning,
    save: () =>
      task.run(async (signal) => {
        noteSaved(await takingSurveyAlong(() => saveAllAsking(found)));
        toast('success', t.scan.saved(unsaved));
        if (!signal.aborted) onSaved?.();
      }),
  };
}
