import type { ReactNode } from 'react';
import type { FoundDevice } from '@/discovery/checks/checks';
import type { Stage } from '@/discovery/identify/inspect';
import { t } from '@/i18n';
import { identityIn } from '@/services/device/matching';
import { NO_IDENTITY, titleOf } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { CardSlice, type SliceEdges } from '../Card';
import { MenuRow } from '../Menu';
import { NumberTile } from '../NumberTile';

interface Props extends SliceEdges {
  device: FoundDevice;
  saved?: Device;
  /** Set while the device is being asked again. */
  stage: Stage | null;
  onPress(): void;
}

export function UnitRow({ device, saved, stage, onPress, ...edges }: Props): ReactNode {
  const { target, finding } = device;
  const identity = identityIn(finding) ?? saved?.identity ?? NO_IDENTITY;
  const name = saved?.name ?? (titleOf(identity) || t.explanation.who(finding));
  const facts = [identity.serial ?? t.device.kinds[finding.kind], saved && t.sweep.isSaved];
  const hint = stage ? t.home.stages[stage] : facts.filter(Boolean).join(' · ');
  return (
    <CardSlice {...edges}>
      <MenuRow
        leading={<NumberTile value={target.unitId} />}
        title={name}
        hint={hint}
        label={[t.sweep.unit(target.unitId), name, hint].join(', ')}
        onPress={onPress}
      />
    </CardSlice>
  );
}
