import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { PointSource } from '@/points/source';
import type { Poll } from '@/services/device/poll';
import { definitionOf } from '@/services/library/models.service';
import { useCustomModels } from '@/stores/models.store';
import type { PointReading } from '@/points/decode';
import type { ModelRef } from '@/sunspec/definition';
import { fitOf, forcedCopyOf, type Fit } from '@/sunspec/fit';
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
  source: PointSource;
  poll: Poll<PointReading[]>;
  fit: Fit;
  /** Whether the user has asked to see a model of another layout by its definition. */
  isForced: boolean;
  setForced(isForced: boolean): void;
}

function countIn(readings: PointReading[] | null, name: string): number | undefined {
  const value = readings?.find(({ slot }) => slot.path === name)?.value;
  return value?.kind === 'present' ? Number(value.exact) : undefined;
}

export function useModelReading(deviceId: string, { id, address, length }: ModelRef): ModelReading {
  const custom = useCustomModels(({ models }) => models.find((model) => model.id === id));
  const definition = definitionOf(id, custom);
  const [isForced, setForced] = useState(false);
  const source = useMemo(() => {
    const applied = isForced && definition ? forcedCopyOf(definition) : definition;
    return modelSource({ id, address, length }, applied);
  }, [id, address, length, definition, isForced]);
  const poll = usePointsPoll(deviceId, source);
  const fit = useStore(poll.store, ({ lastValue }) =>
    definition ? fitOf(definition, { id, length }, (name) => countIn(lastValue, name)) : 'exact'
  );
  return { source, poll, fit, isForced, setForced };
}
