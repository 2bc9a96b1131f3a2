import { builtInDefinition } from '@/sunspec/catalog';
import type { ModelRef } from '@/sunspec/definition';
import { setsOf } from '@/sunspec/model-sets';
import { modelSource } from '@/sunspec/model-source';
import type { Device } from '@/types/device.types';
import type { Feed } from './feed';
import { MODEL_KINDS, modelFacts, pointsOf, type ModelKind } from './model-facts';
import type { PartRole } from './part';

/** Different models describe one part. The same model twice is two parts. */
function partCountOf(set: ModelRef[], role: PartRole): number {
  const mainIds = MODEL_KINDS.flatMap((kind) =>
    kind.role === role && kind.use === 'main' ? kind.ids : []
  );
  return Math.max(...mainIds.map((mainId) => set.filter(({ id }) => id === mainId).length));
}

function setFeeds(set: ModelRef[], title: string | null): Feed[] {
  const feedsOfKind = (kind: ModelKind): Feed[] => {
    const partCount = partCountOf(set, kind.role);
    const models = partCount > 0 ? set.filter(({ id }) => kind.ids.includes(id)) : [];
    return models.map((model) => {
      const twins = models.filter(({ id }) => id === model.id);
      // A second input model on a single inverter holds more of its inputs.
      const nth = Math.min(twins.indexOf(model), partCount - 1);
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
