import { t } from '@/i18n';
import { useEnvironment } from '@/stores/environment.store';
import { toast } from '@/stores/overlays.store';

/** For a tap that needs the network, which offline would seem to do nothing. */
export function whenOnline(act: () => void): void {
  if (useEnvironment.getState().online) act();
  else toast('error', t.network.offline);
}
