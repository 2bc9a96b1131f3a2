import type { GroupDefinition, ModelDefinition } from './definition';
import type { PointDefinition } from '@/points/point';

// The built-in definitions are stored as tuples, to keep field names out of the bundle.
type Point = PointDefinition;
type PackedPoint = [
  Point['name'],
  Point['label'],
  Point['type'],
  Point['size'],
  Point['sf'],
  Point['units'],
  Point['access'],
  Point['symbols'],
];
type PackedGroup = [string, string | null, GroupDefinition['count'], PackedPoint[], PackedGroup[]];

/** A model's label, and its layout as JSON that is parsed on first use. */
export type PackedModel = readonly [label: string, layout: string];

function packGroup({ name, label, count, points, groups }: GroupDefinition): PackedGroup {
  const packedPoints = points.map((point): PackedPoint => [
    point.name,
    point.label,
    point.type,
    point.size,
    point.sf,
    point.units,
    point.access,
    point.symbols,
  ]);
  return [name, label, count, packedPoints, groups.map(packGroup)];
}

function unpackPoint([name, label, type, size, sf, units, access, symbols]: PackedPoint): Point {
  return { name, label, type, size, sf, units, access, symbols };
}

function unpackGroup([name, label, count, points, groups]: PackedGroup): GroupDefinition {
  return { name, label, count, points: points.map(unpackPoint), groups: groups.map(unpackGroup) };
}

export function packModel(model: ModelDefinition): PackedModel {
  return [model.label, JSON.stringify(packGroup({ ...model, label: null, count: 1 }))];
}

export function unpackModel(id: number, [label, layout]: PackedModel): ModelDefinition {
  const { name, points, groups } = unpackGroup(JSON.parse(layout) as PackedGroup);
  return { id, name, label, points, groups };
}
