import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { pointRows, type PointFilter, type PointListRow } from '@/hooks/device/pointRows';
import { useKeepAwakeWhile } from '@/hooks/useKeepAwakeWhile';
import { useToggled } from '@/hooks/useToggled';
import { t } from '@/i18n';
import { hasTrend, trendNameOf } from '@/overview/point-trends';
import type { PointReading } from '@/points/decode';
import type { PointSource } from '@/points/source';
import type { Poll } from '@/services/device/poll';
import { space } from '@/theme';
import { IconButton } from '../Button';
import { Card, CardSlice, Disclosure, EmptyCard } from '../Card';
import { PollStatus, ReadProblem, useIsOld } from '../Polling';
import { SkeletonRows } from '../Pulse';
import { ListScreen } from '../Screen';
import { Column } from '../Stack';
import { PointFacts, PointTrend } from './PointDetails';
import { PointRow } from './PointRow';

interface Props {
  title: string;
  /** Names the device that the values belong to. */
  subtitle: string;
  /** Null until there is something to read. */
  source: PointSource | null;
  poll: Poll<PointReading[]>;
  filter?: PointFilter;
  onWrite?(reading: PointReading): void;
  /** What an opened row shows beyond its trend and its facts. */
  renderMore?(reading: PointReading): ReactNode;
  /** The controls, which scroll above the rows. */
  children: ReactNode;
}

/** A screen of polled points: a model's, a raw range's or a map's. */
export function PointTable({
  source,
  poll,
  filter,
  onWrite,
  renderMore,
  children,
  ...frame
}: Props): ReactNode {
  const readings = useStore(poll.store, (now) => now.lastValue);
  // Only before the first values, or the start of each poll would draw the list again.
  const isLoading = useStore(
    poll.store,
    (now) => now.isReading && now.lastError === null && !now.lastValue
  );
  const isOld = useIsOld(poll);
  const [toggled, toggle] = useToggled();
  const rows = pointRows(readings ?? [], toggled, filter);
  useKeepAwakeWhile(useStore(poll.store, ({ state }) => state === 'running'));

  const list = useRef<FlashListRef<PointListRow>>(null);
  const [isLaidOut, setLaidOut] = useState(false);
  const hasScrolled = useRef(false);
  const focusIndex = rows.findIndex(({ key }) => key === filter?.focus);
  useEffect(() => {
    if (!isLaidOut || focusIndex < 0 || hasScrolled.current) return;
    hasScrolled.current = true;
    // The row above stays in view: it is often the heading of this one's group.
    if (focusIndex > 1)
      void list.current?.scrollToIndex({ index: focusIndex - 1, animated: false });
  }, [isLaidOut, focusIndex]);

  const renderRow = ({ item, index }: { item: PointListRow; index: number }): ReactElement => {
    const edges = { isFirst: index === 0, isLast: index === rows.length - 1 };
    if (item.type === 'group') {
      return (
        <CardSlice {...edges}>
          <View style={{ paddingLeft: space.md + item.depth * space.md, paddingRight: space.md }}>
            <Disclosure label={item.title} isOpen={item.isOpen} onPress={() => toggle(item.key)} />
          </View>
        </CardSlice>
      );
    }
    const { reading, isOpen } = item;
    return (
      <PointRow {...edges} reading={reading} isOld={isOld} onToggle={toggle} onWrite={onWrite}>
        {isOpen && (
          <>
            {hasTrend(reading) && (
              <PointTrend
                deviceId={poll.deviceId}
                name={trendNameOf(reading)}
                reading={reading}
                isOld={isOld}
              />
            )}
            <PointFacts reading={reading} />
            {renderMore?.(reading)}
          </>
        )}
      </PointRow>
    );
  };

  const refresh = (): void => void poll.read();
  const nothing = <EmptyCard text={readings?.length ? t.model.noMatch : t.model.empty} />;
  const loading = isLoading ? (
    <Card>
      <SkeletonRows />
    </Card>
  ) : null;

  return (
    <ListScreen
      {...frame}
      ref={list}
      action={source && <IconButton icon="refresh" label={t.device.refresh} onPress={refresh} />}
      pinned={<PollStatus poll={poll} />}
      onLoad={() => setLaidOut(true)}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      onRefresh={refresh}
      refreshing={false}
      footer={rows.length > 0 ? null : readings ? nothing : loading}
    >
      <Column gap="sm" style={{ paddingBottom: space.sm }}>
        {children}
        <ReadProblem poll={poll} />
      </Column>
    </ListScreen>
  );
}
