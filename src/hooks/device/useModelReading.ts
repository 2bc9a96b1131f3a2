import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { definitionOf } from '@/services/library/models.service';
import type { PollSession } from '@/services/device/poll.service';
import { modelReader } from '@/services/device/readings.service';
import { useCustomModels } from '@/stores/models.store';
import type { PointReading } from '@/points/decode';
import type { ModelDefinition, ModelRef } from '@/sunspec/definition';
import type { Device } from '@/types/device.types';
import { usePollSession } from './usePollSession';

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
  session: PollSession<PointReading[]>;
}

export function useModelReading(deviceId: string, { id, address, length }: ModelRef): ModelReading {
  const custom = useCustomModels(({ models }) => models.find((model) => model.id === id));
  const definition = useMemo(() => definitionOf(id, custom), [id, custom]);
  const session = usePollSession<PointReading[]>(deviceId);
  useEffect(() => {
    session.setReader(modelReader(deviceId, { id, address, length }, definition));
  }, [session, deviceId, id, address, length, definition]);
  return { definition, session };
}
