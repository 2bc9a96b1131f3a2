import { t } from '@/i18n';
import { pickFile } from '@/platform/files';
import { useCustomModels, type CustomModel } from '@/stores/models.store';
import { confirm } from '@/stores/overlays.store';
import { useEntitlement } from '@/stores/settings.store';
import { builtInDefinition, builtInLabel } from '@/sunspec/catalog';
import type { ModelDefinition } from '@/sunspec/definition';
import { checkModelFileSize, parseModelFile, type ModelFileProblem } from '@/sunspec/model-file';
import type { Result } from '@/utils/result';
import { deleteRow, putRow, storage } from '../app/storage.service';

function publish(models: CustomModel[]): void {
  useCustomModels.setState({ models: models.sort((a, b) => a.id - b.id) });
}

const allBut = (id: number): CustomModel[] =>
  useCustomModels.getState().models.filter((each) => each.id !== id);

export async function loadCustomModels(): Promise<void> {
  publish(await storage().getAllAsync<CustomModel>('SELECT * FROM customModels', []));
}

/** An imported definition stands in front of the built-in one. */
export function definitionOf(id: number, custom: CustomModel | undefined): ModelDefinition | null {
  return custom ? (JSON.parse(custom.definition) as ModelDefinition) : builtInDefinition(id);
}

export function labelOf(id: number, custom: CustomModel[]): string {
  return custom.find((each) => each.id === id)?.label ?? builtInLabel(id) ?? t.device.unknownModel;
}

async function mayReplace(id: number): Promise<boolean> {
  const earlier = useCustomModels.getState().models.find((each) => each.id === id);
  const label = earlier?.label ?? builtInLabel(id);
  if (label === null) return true;
  const words = earlier ? t.models.replaceImported : t.models.replaceBuiltIn;
  return confirm(words.title(id), words.body(label), t.models.replace);
}

/** Null when the user backs out. A rejected file changes nothing. */
export async function importModel(): Promise<Result<ModelDefinition, ModelFileProblem> | null> {
  const file = useEntitlement.getState().plus ? await pickFile() : null;
  if (!file) return null;
  const size = checkModelFileSize(file.size);
  const parsed = size.ok ? parseModelFile(await file.bytes()) : size;
  if (!parsed.ok) return parsed;

  const { id, label } = parsed.value;
  if (!(await mayReplace(id))) return null;
  const model = { id, label, definition: JSON.stringify(parsed.value), importedAt: Date.now() };
  await putRow('customModels', model);
  publish([...allBut(id), model]);
  return parsed;
}

export async function deleteCustomModel(id: number): Promise<void> {
  await deleteRow('customModels', id);
  publish(allBut(id));
}
