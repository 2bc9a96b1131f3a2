import { t } from '@/i18n';
import type { GroupDefinition } from '@/sunspec/definition';
import { checkModelFileSize, parseModelFile } from '@/sunspec/model-file';
import { parseFile } from './file';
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

export function modelCommand(file: string, print: Print): void {
  const parsed = parseFile(file, checkModelFileSize, parseModelFile);
  if (!parsed.ok) throw new InvalidInput(t.problems.modelFile(parsed.problem));
  const model = parsed.value;
  print(model, () => [`${model.id}  ${model.label}`, ...lines(model, '  ')]);
}
