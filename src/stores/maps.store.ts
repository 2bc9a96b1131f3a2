import { create } from 'zustand';
import type { RegisterList } from '@/maps/lists/list';
import type { MapRow } from '@/maps/map-row';

/** A map from a file. Its name is its id. */
export interface CustomMap {
  id: string;
  rows: readonly MapRow[];
  importedAt: number;
}

/** A file on its way to becoming a map. */
export interface PickedList {
  name: string;
  list: RegisterList;
  /** The device that gets its values too. */
  deviceId?: string;
}

/** What the form for a named value starts from. */
export interface ValueDraft {
  deviceId: string;
  row: MapRow;
  /** As last read, for the form's preview. */
  words: readonly number[] | null;
  isNew: boolean;
}

interface Maps {
  /** By device id. */
  namedValues: Readonly<Record<string, readonly MapRow[]>>;
  /** In the order of their names. */
  customMaps: CustomMap[];
  picked: PickedList | null;
  draft: ValueDraft | null;
  setDraft(draft: ValueDraft): void;
  setAll(namedValues: Maps['namedValues'], customMaps: CustomMap[]): void;
  setNamedValues(deviceId: string, rows: readonly MapRow[]): void;
  putCustomMap(map: CustomMap): void;
  removeCustomMap(id: string): void;
}

const NO_ROWS: readonly MapRow[] = [];

const byName = (maps: CustomMap[]): CustomMap[] =>
  [...maps].sort((a, b) => a.id.localeCompare(b.id));

export const useMaps = create<Maps>((set, get) => {
  const allBut = (id: string): CustomMap[] => get().customMaps.filter((each) => each.id !== id);
  return {
    namedValues: {},
    customMaps: [],
    picked: null,
    draft: null,
    setDraft: (draft) => set({ draft }),
    setAll: (namedValues, customMaps) => set({ namedValues, customMaps: byName(customMaps) }),
    setNamedValues: (deviceId, rows) =>
      set({ namedValues: { ...get().namedValues, [deviceId]: rows } }),
    putCustomMap: (map) => set({ customMaps: byName([...allBut(map.id), map]) }),
    removeCustomMap: (id) => set({ customMaps: allBut(id) }),
  };
});

export function namedValuesOf(deviceId: string, maps = useMaps.getState()): readonly MapRow[] {
  return maps.namedValues[deviceId] ?? NO_ROWS;
}

export const useNamedValues = (deviceId: string): readonly MapRow[] =>
  useMaps((maps) => namedValuesOf(deviceId, maps));
