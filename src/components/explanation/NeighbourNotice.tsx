import type { ReactNode } from 'react';
import type { FoundDevice } from '@/discovery/checks/checks';
import { identityIn } from '@/discovery/identify/inspect';
import { lookFor } from '@/hooks/scan/openSurvey';
import { t } from '@/i18n';
import { nameOf } from '@/services/device/devices.service';
import { savedAs } from '@/services/device/matching';
import { useDevices } from '@/stores/devices.store';
import type { Device } from '@/types/device.types';
import { Notice } from '../Notice';

interface Props {
  neighbour: FoundDevice;
  missing: Device;
}

/** Says whose answer the checks got, where it is not that of the saved device. */
export function NeighbourNotice({ neighbour, missing }: Props): ReactNode {
  const [saved] = savedAs(
    useDevices((store) => store.devices),
    [neighbour]
  );
  const { target, finding } = neighbour;
  const whose = {
    name: saved?.name ?? t.explanation.who(finding),
    serial: identityIn(finding)?.serial,
  };
  return (
    <Notice
      text={t.explanation.neighbour(whose, target, {
        name: nameOf(missing),
        serial: missing.identity.serial,
      })}
      action={{ label: t.explanation.lookForIt, onPress: () => lookFor(missing) }}
    />
  );
}
