import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import type { PointSource } from '@/points/source';
import type { Poll } from '@/services/device/poll';
import { definitionOf } from '@/services/library/models.service';
import { useCustomModels } from '@/stores/models.store';
import type { PointReading } from '@/points/decode';
import type { ModelDefinition, ModelRef } from '@/sunspec/definition';
import { modelSource } from '@/sunspec/model-source';
import type { Device } from '@/types/device.types';
import { usePointsPoll } from './usePoll';

/** A model that moves is followed only where its ID leaves no doubt which one it is. */
export function useRoutedModel({ listing: { models } }: Device): ModelRef | undefined {
  const params = useLocalSearchParams<{ model: string; address: string }>();
  const alike = models.filter(({ id }) => id === Number(params.model));
  const [wasAlone] = useState(alike.length === 1);
  const [firstList] = useState(String(alike.map(({ address }) => address)));
  if (wasAlone && alike.length === 1) return alike[0];
  if (String(alike.map(({ address }) => address)) !== firstList) return undefined;
  return alike.find(({ address }) => address === Number(params.address));
}

export interface ModelReading {
  definition: ModelDefinition | null;
  source: PointSource;
  poll: Poll<PointReading[]>;
}

export function useModelReading(deviceId: string, { id, address, length }: ModelRef): ModelReading {
  const custom = useCustomModels(({ models }) => models.find((model) => model.id === id));
  const definition = useMemo(() => definitionOf(id, custom), [id, custom]);
  const source = useMemo(
    () => modelSource({ id, address, length }, definition),
    [id, address, length, definition]
  );
  return { definition, source, poll: usePointsPoll(deviceId, source) };
}
