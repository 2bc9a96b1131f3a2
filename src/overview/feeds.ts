import { builtInDefinition } from '@/sunspec/catalog';
import type { ModelRef } from '@/sunspec/definition';
import { setsOf } from '@/sunspec/model-sets';
import { modelSource } from '@/sunspec/model-source';
import type { Device } from '@/types/device.types';
import type { Feed } from './feed';
import { MODEL_KINDS, modelFacts, pointsOf, type ModelKind } from './model-facts';

function setFeeds(set: ModelRef[], title: string | null): Feed[] {
  const feedsOfKind = (kind: ModelKind): Feed[] => {
    const hasPart = MODEL_KINDS.some(
      ({ ids, role, use }) =>
        role === kind.role && use === 'main' && set.some(({ id }) => ids.includes(id))
    );
    const models = hasPart ? set.filter(({ id }) => kind.ids.includes(id)) : [];
    return models.map((model) => {
      // Different models describe one part. The same model twice is two parts.
      const nth = models.filter(({ id }) => id === model.id).indexOf(model);
      const part = { key: `${kind.role} ${set[0]?.address} ${nth}`, role: kind.role, title };
      return {
        // Always the official definition, so that an import cannot change what a figure means.
        source: modelSource(model, builtInDefinition(model.id), pointsOf(kind)),
        model,
        isFixed: kind.use === 'rating',
        describe: (readings) => [{ ...part, ...modelFacts(kind, model, readings) }],
      };
    });
  };
  return MODEL_KINDS.flatMap(feedsOfKind);
}

/** What to read for a device's overview. The first feed gives its main figure. */
export function feedsOf({ listing }: Pick<Device, 'listing'>): Feed[] {
  const sets = setsOf(listing.models);
  return sets.flatMap((set) => setFeeds(set, (sets.length > 1 && set[0]?.title) || null));
}
