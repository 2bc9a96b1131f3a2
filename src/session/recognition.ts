import { familyOf } from '@/maps/families';
import { recognise, type Recognition } from '@/maps/recognise';
import { EXCEPTION, faultOf, isException } from '@/modbus/errors';
import { NO_IDENTITY, type Identity } from '@/sunspec/identity';
import type { KnownDevice } from '@/types/device.types';
import type { DeviceLink } from './device-session';

/** Runs one job on the device. Each request is a job, so that the user's work can come between. */
export type RunJob = <T>(job: (link: DeviceLink) => Promise<T>) => Promise<T>;

export function recognitionOf({ identity, listing }: KnownDevice): Recognition | null {
  const family = familyOf(listing.map);
  return family ? { map: family.id, identity } : null;
}

export function recogniseDevice(run: RunJob): Promise<Recognition | null> {
  return recognise((...request) => run((link) => link.read(...request)));
}

/**
 * Function 43/14. A device that refuses it, ignores it or hangs up has no identity to give. Rejects
 * where the question did not reach the device.
 */
export function askIdentification(run: RunJob): Promise<Identity> {
  return run(async (link) => {
    try {
      const { vendor, product, revision } = await link.ask((client, unitId) =>
        client.readIdentification(unitId)
      );
      return {
        manufacturer: vendor || null,
        modelName: product || null,
        serial: null,
        firmware: revision || null,
      };
    } catch (error) {
      const fault = faultOf(error);
      const isPassing = isException(fault, EXCEPTION.busy, EXCEPTION.gatewayPath);
      if (fault.kind === 'connect' || isPassing) throw error;
      return NO_IDENTITY;
    }
  });
}
