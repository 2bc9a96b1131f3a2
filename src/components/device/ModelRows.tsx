import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { labelOf } from '@/services/library/models.service';
import { useCustomModels } from '@/stores/models.store';
import { COMMON_MODEL_ID, type ModelRef } from '@/sunspec/definition';
import { CardSlice, SectionTitle, type SliceEdges } from '../Card';
import { MenuRow } from '../Menu';
import { NumberTile } from '../NumberTile';

export interface ModelListRow extends SliceEdges {
  model: ModelRef;
  /** Set on the row that starts a section. */
  heading: string | null;
}

/** One section, or one for each Common model where the chain holds several. */
export function modelRows(models: ModelRef[]): ModelListRow[] {
  const commons = models.filter(({ id }) => id === COMMON_MODEL_ID);
  const startsSection = (index: number): boolean =>
    index === 0 || (commons.length > 1 && models[index]?.id === COMMON_MODEL_ID);
  let sections = 0;
  return models.map((model, index) => {
    const isFirst = startsSection(index);
    if (isFirst) sections++;
    const heading =
      commons.length > 1 ? t.device.commonSection(sections, model.title) : t.device.models;
    return {
      model,
      heading: isFirst ? heading : null,
      isFirst,
      isLast: index === models.length - 1 || startsSection(index + 1),
    };
  });
}

export function ModelRow({
  deviceId,
  row: { model, heading, ...edges },
}: {
  deviceId: string;
  row: ModelListRow;
}): ReactNode {
  const label = useCustomModels(({ models }) => labelOf(model.id, models));
  return (
    <>
      {heading !== null && <SectionTitle text={heading} />}
      <CardSlice {...edges}>
        <MenuRow
          leading={<NumberTile value={model.id} />}
          title={label}
          label={t.device.modelRow(model.id, label)}
          hint={t.device.modelFacts(model.length, model.address)}
          onPress={() =>
            router.navigate(`/device/${deviceId}/model?model=${model.id}&address=${model.address}`)
          }
        />
      </CardSlice>
    </>
  );
}
