import type { ReactNode } from 'react';
import type { FoundDevice } from '@/discovery/checks';
import { openDevice } from '@/hooks/routes';
import { t } from '@/i18n';
import type { Target } from '@/modbus/target';
import { identityIn } from '@/services/device/matching';
import { NO_IDENTITY, titleOf } from '@/sunspec/identity';
import type { Device } from '@/types/device.types';
import { HostCard, KIND_ICONS, KIND_TONES } from '../HostCard';

interface Props {
  device: FoundDevice;
  saved?: Device;
  /** Connects to a device that is not saved yet. */
  onOpen(target: Target): void;
}

export function UnitRow({ device: { target, finding }, saved, onOpen }: Props): ReactNode {
  const identity = identityIn(finding) ?? saved?.identity ?? NO_IDENTITY;
  return (
    <HostCard
      icon={KIND_ICONS[finding.kind]}
      tone={KIND_TONES[finding.kind]}
      title={saved?.name ?? (titleOf(identity) || t.explanation.who(finding))}
      subtitle={[t.sweep.unit(target.unitId), identity.serial].filter(Boolean).join(' · ')}
      badge={t.device.kinds[finding.kind]}
      note={saved ? t.sweep.isSaved : ''}
      onPress={() => (saved ? openDevice(saved.id) : onOpen(target))}
    />
  );
}
