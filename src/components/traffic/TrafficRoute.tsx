import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { parseTarget } from '@/discovery/input';
import type { Target } from '@/modbus/target';
import { GoneScreen } from '../GoneScreen';
import { TrafficScreen } from './TrafficScreen';

export function TrafficRoute(): ReactNode {
  const params = useLocalSearchParams<Partial<Record<keyof Target, string>>>();
  const { host = '', port = '', unitId = '', timeoutMs = '', pauseMs = '', framing = '' } = params;
  const target = parseTarget({ host, port, unitId, timeoutMs, pauseMs, framing });
  return target.ok ? <TrafficScreen target={target.value} /> : <GoneScreen />;
}
