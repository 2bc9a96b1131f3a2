import {
  CHOMPING_MODE,
  constructFromEvents,
  defineMappingTag,
  defineScalarTag,
  EVENT_ID,
  FAILSAFE_SCHEMA,
  intYaml11Tag,
  nullYaml11Tag,
  parseEvents,
  SCALAR_STYLE,
  YAMLException,
  type Event,
} from 'js-yaml';
import { fail, ok, type Result } from '@/utils/result';
import { LIST_LIMITS, type ListProblem } from './list';

/** What stands in another file: a `!secret`, an `!include`, or an alias without its anchor. */
export class Elsewhere {
  constructor(readonly name: string) {}
}

export type Mapping = Map<unknown, unknown>;

export const listOf = (node: unknown): unknown[] => (Array.isArray(node) ? node : [node]);

/** As in Home Assistant's PyYAML, a later `<<` overrides an earlier one. js-yaml's does not. */
const mappingTag = defineMappingTag<{ own: Mapping; merged: [unknown, unknown][] }, Mapping>(
  'tag:yaml.org,2002:map',
  {
    create: () => ({ own: new Map(), merged: [] }),
    addPair: ({ own, merged }, key, value) => {
      if (key !== '<<') {
        own.set(key, value);
        return '';
      }
      const sources = listOf(value);
      for (const source of [...sources].reverse()) {
        const pairs: Mapping = source instanceof Map ? source : new Map([[key, source]]);
        const amount = Math.max(sources.length, merged.length + pairs.size);
        if (amount > LIST_LIMITS.mergedKeys) return 'merged aliases exceeded';
        merged.push(...pairs);
      }
      return '';
    },
    // Home Assistant takes the last of a repeated key.
    has: () => false,
    keys: (mapping) => mapping.keys(),
    get: (mapping, key) => mapping.get(key),
    finalize: ({ own, merged }) => (merged.length > 0 ? new Map([...merged, ...own]) : own),
    identify: () => false,
  }
);

/** Whole numbers are YAML 1.1's, where 070 is 56. Decimals and 64-bit numbers stay exact as text. */
const SCHEMA = FAILSAFE_SCHEMA.withTags(
  mappingTag,
  nullYaml11Tag,
  defineScalarTag<number | string>(intYaml11Tag.tagName, {
    ...intYaml11Tag,
    resolve: (source, ...rest) => {
      const number = intYaml11Tag.resolve(source, ...rest);
      return typeof number === 'number' && !Number.isSafeInteger(number) ? source : number;
    },
  }),
  defineScalarTag('!', {
    matchByTagPrefix: true,
    resolve: (name) => new Elsewhere(name),
    identify: () => false,
  })
);

/** Events point into the source, so this tag is appended to it. */
const LOOSE_ALIAS_TAG = '!alias';

/** A list for pasting into another file may use that file's anchors. */
function withLooseAliasesTagged(events: Event[], text: string): Event[] {
  const anchors = new Set<string>();
  return events.map((event) => {
    if (!('anchorStart' in event) || event.anchorStart < 0) return event;
    const name = text.slice(event.anchorStart, event.anchorEnd);
    if (event.type !== EVENT_ID.ALIAS) anchors.add(name);
    if (anchors.has(name)) return event;
    return {
      type: EVENT_ID.SCALAR,
      valueStart: event.anchorStart,
      valueEnd: event.anchorEnd,
      tagStart: text.length,
      tagEnd: text.length + LOOSE_ALIAS_TAG.length,
      anchorStart: -1,
      anchorEnd: -1,
      style: SCALAR_STYLE.PLAIN,
      chomping: CHOMPING_MODE.CLIP,
      indent: -1,
      fast: true,
    };
  });
}

/** The documents of a YAML file, read as Home Assistant reads them. */
export function parseYaml(given: string): Result<unknown[], ListProblem> {
  // A copy from a forum has no-break spaces, and often its code fence.
  const text = given.replace(/\u00a0/g, ' ').replace(/^```.*/gm, '');
  try {
    const events = parseEvents(text, { maxDepth: LIST_LIMITS.depth });
    const options = {
      source: text + LOOSE_ALIAS_TAG,
      schema: SCHEMA,
      maxAliases: LIST_LIMITS.aliases,
    };
    return ok(constructFromEvents(withLooseAliasesTagged(events, text), options));
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    const { reason, mark } = error;
    if (reason.includes('nesting exceeded')) return fail({ kind: 'too-deep' });
    if (reason.includes('aliases exceeded')) return fail({ kind: 'too-many-aliases' });
    return fail({ kind: 'not-yaml', line: mark && mark.line + 1, found: reason });
  }
}
