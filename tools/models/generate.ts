// Usage: npm run models -- FOLDER, where FOLDER holds the SunSpec Alliance's model_*.json files.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseModelFile } from '@/sunspec/model-file';
import { packModel } from '@/sunspec/packed';

const folder = process.argv[2];
if (!folder) throw new Error('Name the folder that holds the model_*.json files.');

const models = readdirSync(folder)
  .filter((name) => /^model_\d+\.json$/.test(name))
  .map((name) => {
    const parsed = parseModelFile(readFileSync(join(folder, name)));
    if (!parsed.ok) throw new Error(`${name}: ${JSON.stringify(parsed.problem)}`);
    return parsed.value;
  })
  .sort((a, b) => a.id - b.id);

const quote = (text: string): string => `'${text.replace(/[\\']/g, '\\$&')}'`;

writeFileSync(
  join(__dirname, '../../src/sunspec/catalog.generated.ts'),
  `// Written by \`npm run models\`. Layout facts of the SunSpec Alliance's information models
// (sunspec/models, Apache-2.0); see THIRD_PARTY_NOTICES.md.
import type { PackedModel } from './packed';

export const PACKED_MODELS: Partial<Record<number, PackedModel>> = {
${models.map((model) => `  ${model.id}: [${packModel(model).map(quote).join(', ')}],`).join('\n')}
};
`
);
console.log(`${models.length} models written.`);
