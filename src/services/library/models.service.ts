import { t } from '@/i18n';
import { describeModel } from '@/i18n/describe-points';
import { pickFile } from '@/platform/files';
import { useCustomModels, type CustomModel } from '@/stores/models.store';
import { useEntitlement } from '@/stores/settings.store';
import { builtInDefinition } from '@/sunspec/catalog';
import type { ModelDefinition } from '@/sunspec/definition';
import { checkModelFileSize, parseModelFile, type ModelFileProblem } from '@/sunspec/model-file';
import type { Result } from '@/utils/result';
import { deleteRow, putRow, storage } from '../app/storage.service';

export async function loadCustomModels(): Promise<void> {
  const models = await storage().getAllAsync<CustomModel>('SELECT * FROM customModels', []);
  useCustomModels.getState().setAll(models);
}

const importOf = (id: number): CustomModel | undefined =>
  useCustomModels.getState().models.find((each) => each.id === id);

/** One object for each import, since a model's source is known by its definition. */
const parsedImports = new WeakMap<CustomModel, ModelDefinition>();

/** An imported definition stands in front of the built-in one. */
export function definitionOf(id: number, custom = importOf(id)): ModelDefinition | null {
  if (!custom) return builtInDefinition(id);
  const parsed = parsedImports.get(custom) ?? (JSON.parse(custom.definition) as ModelDefinition);
  parsedImports.set(custom, parsed);
  return parsed;
}

export function labelOf(id: number, custom: CustomModel[]): string {
  return custom.find((each) => each.id === id)?.label ?? describeModel(id) ?? t.device.unknownModel;
}

/** The definition that an import with this ID would replace. */
export function conflictOf(id: number): { label: string; isImported: boolean } | null {
  const earlier = importOf(id);
  const label = earlier?.label ?? describeModel(id);
  return label === null ? null : { label, isImported: earlier !== undefined };
}

/** Lets the user choose a file, and checks it. Null when they back out. */
export async function pickModel(): Promise<Result<ModelDefinition, ModelFileProblem> | null> {
  const file = useEntitlement.getState().plus ? await pickFile() : null;
  if (!file) return null;
  const size = checkModelFileSize(file.size);
  return size.ok ? parseModelFile(await file.bytes()) : size;
}

export async function saveCustomModel(definition: ModelDefinition): Promise<void> {
  const { id, label } = definition;
  const model = { id, label, definition: JSON.stringify(definition), importedAt: Date.now() };
  await putRow('customModels', model);
  useCustomModels.getState().put(model);
}

export async function deleteCustomModel(id: number): Promise<void> {
  await deleteRow('customModels', id);
  useCustomModels.getState().remove(id);
}
