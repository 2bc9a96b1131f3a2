import type { FoundDevice } from '@/discovery/checks/checks';
import { t } from '@/i18n';
import { siteName, siteOf, startSite, switchSite } from '@/services/site/sites.service';
import { toast } from '@/stores/overlays.store';
import { currentSite, type Site } from '@/stores/sites.store';

export interface SiteAnswer {
  value: 'other-site';
  label: string;
  /** Leaves the current site. What answered is then matched and saved in the other one. */
  take(): Promise<void>;
}

/** The answer to "another device" that says: I am somewhere else, at a new site or a saved one. */
export async function siteAnswerTo(found: readonly FoundDevice[]): Promise<SiteAnswer> {
  let known: Site | undefined;
  for (const { target, finding } of found) known ??= await siteOf(target, finding);
  return {
    value: 'other-site',
    label: known ? t.sites.knownAt(siteName(known)) : t.sites.newSite,
    async take() {
      await (known ? switchSite(known.id) : startSite());
      toast('success', (known ? t.sites.switched : t.sites.started)(siteName(currentSite())));
    },
  };
}
