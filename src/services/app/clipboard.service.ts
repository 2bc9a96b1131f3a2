import { setStringAsync } from 'expo-clipboard';
import { t } from '@/i18n';
import { toast } from '@/stores/overlays.store';

export async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) toast('success', t.common.copied);
  else toast('error', t.common.notCopied);
}
