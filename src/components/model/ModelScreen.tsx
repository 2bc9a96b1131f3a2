import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { isUnimplemented } from '@/hooks/device/pointRows';
import { useModelReading, useRoutedModel } from '@/hooks/device/useModelReading';
import { useModelView } from '@/hooks/device/useModelView';
import { openWrite } from '@/hooks/routes';
import { t } from '@/i18n';
import type { PointReading } from '@/points/decode';
import { nameOf } from '@/services/device/devices.service';
import { labelOf } from '@/services/library/models.service';
import { useCustomModels } from '@/stores/models.store';
import { COMMON_MODEL_ID, type ModelRef } from '@/sunspec/definition';
import type { Device } from '@/types/device.types';
import { Field } from '../Field';
import { GoneScreen } from '../GoneScreen';
import { PointTable } from '../points/PointTable';
import { PollControls } from '../Polling';
import { IconToggle } from '../Toggle';
import { FitNotice } from './FitNotice';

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
  const { point: focus } = useLocalSearchParams<{ point?: string }>();
  const deviceId = device.id;
  const reading = useModelReading(deviceId, model);
  const { source, poll } = reading;
  const view = useModelView(model.id, poll, focus !== undefined);
  const { search, hidesUnimplemented } = view;
  const label = useCustomModels(({ models }) => labelOf(model.id, models));
  const missing = useStore(poll.store, (now) => now.lastValue?.filter(isUnimplemented).length ?? 0);
  const write = (row: PointReading): void => openWrite({ deviceId, source, reading: row, model });

  return (
    <PointTable
      title={t.model.title(model.id, label)}
      subtitle={ownerOf(device, model)}
      source={source}
      poll={poll}
      filter={{ search, hidesUnimplemented, focus }}
      onWrite={write}
    >
      <PollControls
        poll={poll}
        onToggle={view.setPolling}
        lead={
          <Field
            isBare
            label={t.model.search}
            placeholder={t.model.searchBriefly}
            returnKeyType="search"
            clearButtonMode="always"
            value={search}
            onChangeText={view.setSearch}
          />
        }
      >
        <IconToggle
          icon="visibility-off"
          caption={t.model.hideBriefly}
          label={t.model.hide(missing)}
          isOn={hidesUnimplemented}
          onChange={view.setHiding}
        />
      </PollControls>
      <FitNotice model={model} reading={reading} />
    </PointTable>
  );
}

export function ModelScreen({ device }: { device: Device }): ReactNode {
  const model = useRoutedModel(device);
  return model ? <ModelTable device={device} model={model} /> : <GoneScreen text={t.model.moved} />;
}
