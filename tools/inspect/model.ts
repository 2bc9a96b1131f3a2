import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { t } from '@/i18n';
import type { GroupDefinition } from '@/sunspec/definition';
import { checkModelFileSize, parseModelFile } from '@/sunspec/model-file';
import { InvalidInput, type Print } from './output';

function lines(
  { points, groups }: Pick<GroupDefinition, 'points' | 'groups'>,
  indent: string
): string[] {
  return [
    ...points.map(({ name, type, size, access, sf, units, count }) =>
      [
        indent + name,
        `${type}[${size}]`,
        count && `× ${count}`,
        access,
        sf !== null && `sf ${sf}`,
        units,
      ]
        .filter(Boolean)
        .join('  ')
    ),
    ...groups.flatMap((group) => [
      `${indent}${group.name} × ${group.count || 'length'}`,
      ...lines(group, `${indent}  `),
    ]),
  ];
}

function load(path: string): ReturnType<typeof parseModelFile> {
  try {
    const size = checkModelFileSize(statSync(path).size);
    return size.ok ? parseModelFile(readFileSync(path)) : size;
  } catch (error) {
    throw new InvalidInput(t.models.unreadable((error as Error).message));
  }
}

export function modelCommand(file: string, print: Print): void {
  // npm runs scripts in the project's root, wherever the command was typed.
  const parsed = load(resolve(process.env.INIT_CWD ?? '', file));
  if (!parsed.ok) throw new InvalidInput(t.problems.modelFile(parsed.problem));
  const model = parsed.value;
  print(model, () => [`${model.id}  ${model.label}`, ...lines(model, '  ')]);
}
