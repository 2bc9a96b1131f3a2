import { builtInDefinition } from '@/sunspec/catalog';
import { COMMON_MODEL_ID, type ModelRef } from '@/sunspec/definition';
import { setsOf } from '@/sunspec/model-sets';
import { modelSource } from '@/sunspec/model-source';
import type { Device } from '@/types/device.types';
import type { Feed } from './feed';
import { STANDARD_MAKE } from './makes';
import type { Make } from './makes/make';
import { modelFacts } from './model-facts';
import { MODEL_KINDS, pointsOf, type ModelKind } from './model-kinds';
import { ModelValues } from './model-values';
import type { PartRole } from './part';

/** Every source that describes this part gives it this key. */
export const partKeyOf = (role: PartRole, [first]: readonly ModelRef[], nth = 0): string =>
  `${role} ${first?.address ?? 'map'} ${nth}`;

/** Different models describe one part. The same model twice is two parts. */
export function partCountOf(set: ModelRef[], role: PartRole): number {
  const mainIds = MODEL_KINDS.flatMap((kind) =>
    kind.role === role && kind.use === 'main' ? kind.ids : []
  );
  return Math.max(...mainIds.map((mainId) => set.filter(({ id }) => id === mainId).length));
}

/** Where a meter's Common model says whether it is at the grid. */
function meterPlaceFeeds(set: ModelRef[], { gridMeter }: Make): Feed[] {
  const [model] = set;
  const { option, positive } = gridMeter ?? {};
  if (!option || model?.id !== COMMON_MODEL_ID || partCountOf(set, 'meter') === 0) return [];
  const describe: Feed['describe'] = (readings) => {
    if (!option.test(new ModelValues(model, readings).text('Opt') ?? '')) return [];
    const key = partKeyOf('meter', set);
    return [
      {
        key,
        role: 'meter',
        title: null,
        provesPart: false,
        isAtGrid: true,
        positiveGrid: positive,
      },
    ];
  };
  const source = modelSource(model, builtInDefinition(model.id), ['Opt']);
  return [{ source, model, isFixed: true, describe }];
}

function setFeeds(set: ModelRef[], title: string | null, make: Make): Feed[] {
  const listsBattery = partCountOf(set, 'battery') > 0;
  const feedsOfKind = (kind: ModelKind): Feed[] => {
    const partCount = partCountOf(set, kind.role);
    const models = partCount > 0 ? set.filter(({ id }) => kind.ids.includes(id)) : [];
    return models.map((model) => {
      const twins = models.filter(({ id }) => id === model.id);
      // A second input model on a single inverter holds more of its inputs.
      const nth = Math.min(twins.indexOf(model), partCount - 1);
      return {
        // Always the official definition, so that an import cannot change what a figure means.
        source: modelSource(model, builtInDefinition(model.id), pointsOf(kind)),
        model,
        isFixed: kind.use === 'rating',
        describe(readings) {
          const meant = readings.map((reading) => make.correct?.(reading) ?? reading);
          return modelFacts(kind, new ModelValues(model, meant), make, listsBattery).map(
            (facts) => ({ ...facts, key: partKeyOf(facts.role, set, nth), title })
          );
        },
      };
    });
  };
  return [...MODEL_KINDS.flatMap(feedsOfKind), ...meterPlaceFeeds(set, make)];
}

/** What to read for a device's overview. The first feed gives its main figure. */
export function feedsOf({ listing }: Pick<Device, 'listing'>, make = STANDARD_MAKE): Feed[] {
  const sets = setsOf(listing.models);
  return sets.flatMap((set) => setFeeds(set, (sets.length > 1 && set[0]?.title) || null, make));
}
