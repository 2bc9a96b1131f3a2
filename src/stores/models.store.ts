import { create } from 'zustand';
import type { ModelDefinition } from '@/sunspec/definition';

export interface CustomModel {
  id: number;
  label: string;
  definition: ModelDefinition;
  importedAt: number;
}

interface CustomModels {
  /** In the order of their IDs. */
  models: CustomModel[];
  setAll(models: CustomModel[]): void;
  put(model: CustomModel): void;
  remove(id: number): void;
}

export const useCustomModels = create<CustomModels>((set, get) => {
  const allBut = (id: number): CustomModel[] => get().models.filter((each) => each.id !== id);
  return {
    models: [],
    setAll: (models) => set({ models: [...models].sort((a, b) => a.id - b.id) }),
    put: (model) => get().setAll([...allBut(model.id), model]),
    remove: (id) => set({ models: allBut(id) }),
  };
});
