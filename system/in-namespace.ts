import { canMakeSites, NEEDS_NAMESPACES } from '@tools/sockets/site';

/** A `describe` that is skipped, with a message, where no network namespace can be made. */
export function describeInNamespace(name: string, body: () => void): void {
  if (canMakeSites()) return describe(name, body);
  console.warn(`Skipping "${name}": ${NEEDS_NAMESPACES}`);
  describe.skip(name, body);
}
