import { router } from 'expo-router';
import { t } from '@/i18n';
import { questionsOf, rowsOf, unitIdsOf, type Answers } from '@/maps/lists/list';
import type { MapRow } from '@/maps/map-row';
import { addValues, pickList, saveCustomMap } from '@/services/library/maps.service';
import { findDevice } from '@/stores/devices.store';
import { namedValuesOf, useMaps, type PickedList } from '@/stores/maps.store';
import { confirm, toast } from '@/stores/overlays.store';
import { useEntitlement } from '@/stores/settings.store';

/** Resolves to whether the device now has the values. */
export async function addAfterAsking(deviceId: string, rows: readonly MapRow[]): Promise<boolean> {
  const own = new Set(namedValuesOf(deviceId).map(({ name }) => name));
  const clashes = rows.filter(({ name }) => own.has(name));
  const { replaceTitle, replaceBody, replace } = t.maps;
  const mayAdd =
    !clashes[0] ||
    (await confirm(replaceTitle(clashes.length), replaceBody(clashes[0].name), replace));
  if (!mayAdd) return false;
  await addValues(deviceId, rows);
  toast('success', t.maps.added(rows.length));
  return true;
}

/** Stores the map, and gives its values to the device that it was picked for. False on Cancel. */
export async function keepMap({ name, deviceId }: PickedList, rows: MapRow[]): Promise<boolean> {
  const { title, body } = t.maps.replaceImported;
  const isTaken = useMaps.getState().customMaps.some(({ id }) => id === name);
  if (isTaken && !(await confirm(title(name), body, t.models.replace))) return false;
  await saveCustomMap({ id: name, rows, importedAt: Date.now() });
  if (!deviceId) toast('success', t.maps.imported(name));
  else if (await addAfterAsking(deviceId, rows)) router.dismissTo(`/device/${deviceId}/values`);
  return true;
}

/** The unit ID that the list was written for, where that is not the device's. */
export function otherUnitOf({ list, deviceId }: PickedList, answers: Answers): number | null {
  const [only, ...more] = unitIdsOf(list);
  const unitId = parseInt(answers.unit ?? (more.length === 0 ? only : undefined) ?? '', 10);
  const own = deviceId ? findDevice(deviceId)?.connection.unitId : undefined;
  return own === undefined || Number.isNaN(unitId) || unitId === own ? null : unitId;
}

/**
 * Lets the user pick a register list, and resolves to why it was rejected, if it was. One that has
 * questions, or entries that are left out, goes on to the Import screen.
 */
export async function importMap(deviceId?: string): Promise<string | void> {
  if (!useEntitlement.getState().plus) return router.navigate('/upgrade');
  const file = await pickList();
  if (!file) return;
  if (!file.ok) return t.problems.mapFile(file.problem);

  const picked = { ...file.value, deviceId };
  const taken = questionsOf(picked.list, {}).length === 0 ? rowsOf(picked.list, {}) : null;
  if (taken && !taken.ok) return t.problems.mapFile(taken.problem);
  if (taken?.value.skipped.length === 0 && otherUnitOf(picked, {}) === null) {
    await keepMap(picked, taken.value.rows);
  } else {
    useMaps.setState({ picked });
    router.navigate('/import');
  }
}
