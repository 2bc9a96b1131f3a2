import { t } from '@/i18n';
import { describeModel } from '@/i18n/describe-points';
import { pickFile } from '@/platform/files';
import { useCustomModels, type CustomModel } from '@/stores/models.store';
import { useEntitlement } from '@/stores/settings.store';
import { builtInDefinition } from '@/sunspec/catalog';
import type { ModelDefinition } from '@/sunspec/definition';
import { checkModelFileSize, parseModelFile, type ModelFileProblem } from '@/sunspec/model-file';
import type { Result } from '@/utils/result';
import { readRows } from '../app/rows.service';
import { deleteRow, putRow } from '../app/storage.service';
import { modelRow } from './stored-model';

export async function loadCustomModels(): Promise<void> {
  useCustomModels.getState().setAll(await readRows('customModels', modelRow));
}

const importOf = (id: number): CustomModel | undefined =>
  useCustomModels.getState().models.find((each) => each.id === id);

/** An imported definition stands in front of the built-in one. */
export function definitionOf(id: number, custom = importOf(id)): ModelDefinition | null {
  return custom?.definition ?? builtInDefinition(id);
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
  const model = { id, label, definition, importedAt: Date.now() };
  await putRow('customModels', { ...model, definition: JSON.stringify(definition) });
  useCustomModels.getState().put(model);
}

export async function deleteCustomModel(id: number): Promise<void> {
  await deleteRow('customModels', id);
  useCustomModels.getState().remove(id);
}
