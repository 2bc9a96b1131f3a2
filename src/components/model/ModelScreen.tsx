import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { isUnimplemented, pointRows, type PointListRow } from '@/hooks/device/pointRows';
import { useModelReading, useRoutedModel } from '@/hooks/device/useModelReading';
import { openWrite } from '@/hooks/routes';
import { useToggled } from '@/hooks/useToggled';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import type { PointReading } from '@/points/decode';
import { COMMON_MODEL_ID, type ModelRef } from '@/sunspec/definition';
import { space } from '@/theme';
import type { Device } from '@/types/device.types';
import { IconButton } from '../Button';
import { Card, CardSlice, Disclosure, EmptyCard } from '../Card';
import { Field } from '../Field';
import { GoneScreen } from '../GoneScreen';
import { PollControls, ReadProblem, TableCaption, useIsOld } from '../Polling';
import { SkeletonRows } from '../Pulse';
import { ListScreen } from '../Screen';
import { Toggle } from '../Toggle';
import { PointRow } from './PointRow';

/** A later Common model starts another device, such as a meter, whose values are not the first one's. */
function ownerOf(device: Device, model: ModelRef): string {
  const commons = device.listing.models.filter(
    ({ id, address }) => id === COMMON_MODEL_ID && address <= model.address
  );
  return commons.length > 1
    ? t.device.commonSection(commons.length, commons.at(-1)?.title)
    : nameOf(device);
}

function ModelTable({ device, model }: { device: Device; model: ModelRef }): ReactNode {
  const { definition, source, poll } = useModelReading(device.id, model);
  const readings = useStore(poll.store, (now) => now.lastValue);
  const isOld = useIsOld(poll);
  const hasFailed = useStore(
    poll.store,
    ({ lastError, isReading }) => lastError !== null || !isReading
  );
  const [search, setSearch] = useState('');
  const [hidesUnimplemented, setHides] = useState(false);
  const [toggled, toggle] = useToggled();

  const rows = useMemo(
    () => pointRows(readings ?? [], { search, hidesUnimplemented, toggled }),
    [readings, search, hidesUnimplemented, toggled]
  );

  const deviceId = device.id;
  const write = useCallback(
    (reading: PointReading) => openWrite({ deviceId, source, reading, model }),
    [deviceId, source, model]
  );

  const renderRow = ({ item, index }: { item: PointListRow; index: number }): ReactElement => {
    const edges = { isFirst: index === 0, isLast: index === rows.length - 1 };
    if (item.type === 'point') {
      const isWritable = item.reading.slot.point.access === 'RW';
      return (
        <PointRow
          {...edges}
          reading={item.reading}
          isOld={isOld}
          isOpen={toggled.has(item.key)}
          isWritable={isWritable}
          onToggle={toggle}
          onWrite={write}
        />
      );
    }
    return (
      <CardSlice {...edges}>
        <View style={{ paddingLeft: space.md + item.depth * space.md, paddingRight: space.md }}>
          <Disclosure label={item.title} isOpen={item.isOpen} onPress={() => toggle(item.key)} />
        </View>
      </CardSlice>
    );
  };

  const refresh = (): void => void poll.read();
  const loading = hasFailed ? null : (
    <Card>
      <SkeletonRows />
    </Card>
  );
  const nothing = <EmptyCard text={readings?.length ? t.model.noMatch : t.model.empty} />;

  return (
    <ListScreen
      title={t.model.title(model.id, definition?.label ?? t.device.unknownModel)}
      action={<IconButton icon="refresh" label={t.device.refresh} onPress={refresh} />}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={renderRow}
      onRefresh={refresh}
      refreshing={false}
      footer={rows.length > 0 ? null : readings ? nothing : loading}
    >
      <Card isTight>
        <PollControls poll={poll} />
        <Toggle
          label={t.model.hide(readings?.filter(isUnimplemented).length ?? 0)}
          isOn={hidesUnimplemented}
          onChange={setHides}
        />
      </Card>
      <Field
        isBare
        label={t.model.search}
        returnKeyType="search"
        value={search}
        onChangeText={setSearch}
      />
      <ReadProblem poll={poll} />
      <TableCaption title={ownerOf(device, model)} poll={poll} />
    </ListScreen>
  );
}

export function ModelScreen({ device }: { device: Device }): ReactNode {
  const model = useRoutedModel(device);
  return model ? <ModelTable device={device} model={model} /> : <GoneScreen text={t.model.moved} />;
}
