import { create } from 'zustand';

export interface CustomModel {
  id: number;
  label: string;
  /** The definition as JSON, parsed only when a device needs it. */
  definition: string;
  importedAt: number;
}

export const useCustomModels = create<{ models: CustomModel[] }>(() => ({ models: [] }));
