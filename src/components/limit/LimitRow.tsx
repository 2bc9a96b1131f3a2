import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useTask } from '@/hooks/useTask';
import { askToRemoveLimit, openLimitForm } from '@/hooks/write/limitActions';
import { useLimitWatch } from '@/hooks/write/useLimitWatch';
import { t } from '@/i18n';
import {
  describeLimitEnd,
  describeLimitOrigin,
  describeLimitTitle,
  describePercent,
  describeProof,
} from '@/i18n/describe-limit';
import { describeHolding } from '@/i18n/describe-limit-plan';
import { limitControlsOf } from '@/limit/controls';
import { isInForce } from '@/limit/proof';
import type { PowerLimit } from '@/limit/record';
import { limitIn, NO_LIMIT } from '@/limit/state';
import { useOverview } from '@/services/device/monitors.service';
import { limitsOf, useLimits, useLiveLimit, useOpenLimit } from '@/stores/limits.store';
import { space, themedStyles, TOUCH_SIZE, type Tone } from '@/theme';
import type { Device, WriteFunction } from '@/types/device.types';
import { Button, IconButton } from '../Button';
import { Card } from '../Card';
import { BusyDots } from '../Pulse';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { LimitSetback } from './LimitSetback';

const MINUTE_MS = 60000;
/** For this long the overview tells of a limit that ended without this phone. */
const NEWS_MS = 24 * 60 * MINUTE_MS;

interface Props {
  device: Device;
}

function toneOf({ proof, stage }: PowerLimit): Tone {
  if (stage !== 'set' || proof.kind === 'power-above') return 'warning';
  return isInForce(proof) ? 'success' : 'muted';
}

const useIsOld = (deviceId: string): boolean =>
  useOverview(deviceId, ({ parts }) => parts[0]?.isOld ?? true);

function OwnLimit({
  device: { id },
  limit,
  onRemove,
}: Props & { limit: PowerLimit; onRemove(): void }): ReactNode {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const isOld = useIsOld(id);
  const { state, inDoubt } = useLiveLimit(id);
  return (
    <Column gap="none">
      <Row gap="xs">
        <Column fill>
          <Text variant="headline">{describeLimitTitle(limit)}</Text>
        </Column>
        <IconButton icon="edit" label={t.limit.change} onPress={() => openLimitForm(id)} />
        <Button
          kind="plain"
          label={limit.stage === 'setting' ? t.limit.undo : t.limit.remove}
          onPress={onRemove}
        />
      </Row>
      <Column gap="xs" style={styles.remarks}>
        <Text variant="caption" tone="muted">
          {describeLimitOrigin(limit, now)}
        </Text>
        {limit.stage !== 'set' && state ? (
          <Text variant="small">{describeHolding(state, inDoubt)}</Text>
        ) : (
          <Text variant="status" tone={isOld ? 'muted' : toneOf(limit)}>
            {describeProof(limit)}
          </Text>
        )}
      </Column>
    </Column>
  );
}

/** The way to a limit, with what is known of one that this phone did not set. */
function LimitOffer({ device: { id } }: Props): ReactNode {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const isOld = useIsOld(id);
  const isThrottled = useOverview(id, ({ parts }) => parts[0]?.state === 'limited');
  const last = useLimits((all) => limitsOf(id, all).at(-1));
  const { state } = useLiveLimit(id);
  const percent = state && limitIn(state);
  const isLimited = typeof percent === 'number' && percent < NO_LIMIT;
  const sinceEnd = last?.end ? now - last.end.at : Infinity;
  const isNews = last && last.end?.kind !== 'removed' && sinceEnd < NEWS_MS;
  // For a moment after a limit has gone, the state still says "limited".
  const hasOtherCause = isThrottled && percent === NO_LIMIT && sinceEnd > MINUTE_MS;
  const remark =
    (isNews && t.limit.ended(describePercent(last.percent), describeLimitEnd(last, now))) ||
    (isLimited && t.limit.notOurs) ||
    (hasOtherCause && t.limit.otherCause);
  return (
    <Column gap="none">
      <Row wrap spread gap="xs">
        {isLimited && (
          <Text variant="headline" tone={isOld ? 'muted' : 'text'}>
            {t.limit.foreign(describePercent(percent))}
          </Text>
        )}
        <Button kind="plain" icon="speed" label={t.limit.title} onPress={() => openLimitForm(id)} />
      </Row>
      {remark && (
        <Text variant="caption" tone="muted" style={styles.remarks}>
          {remark}
        </Text>
      )}
    </Column>
  );
}

function Limit({ device }: Props): ReactNode {
  const styles = useStyles();
  const { run } = useTask();
  const limit = useOpenLimit(device.id);
  const { isWriting, setback } = useLiveLimit(device.id);
  const remove = (writeFunction?: WriteFunction): void =>
    run((signal) => askToRemoveLimit(device, signal, writeFunction));
  if (isWriting) {
    return (
      <Row style={styles.busy}>
        <BusyDots tone="primary" />
        <Text variant="small">{t.write.writing}</Text>
      </Row>
    );
  }
  return (
    <Column gap="none" style={setback && styles.remarks}>
      {limit ? (
        <OwnLimit device={device} limit={limit} onRemove={() => remove()} />
      ) : (
        <LimitOffer device={device} />
      )}
      {setback && <LimitSetback {...setback} deviceId={device.id} onRemove={remove} />}
    </Column>
  );
}

function WatchedLimit({ device }: Props): ReactNode {
  const styles = useStyles();
  useLimitWatch(device.id);
  const isUnsupported = useLiveLimit(device.id).state === null;
  if (useOpenLimit(device.id) === null && isUnsupported) return null;
  return (
    <Column style={styles.ruled}>
      <Limit device={device} />
    </Column>
  );
}

/** An inverter's power limit, under its trend. Nothing for a device that takes none. */
export function LimitRow({ device }: Props): ReactNode {
  const isOurs = useOpenLimit(device.id) !== null;
  return isOurs || limitControlsOf(device).length > 0 ? <WatchedLimit device={device} /> : null;
}

/** This phone's limit on a device that gives no figures to put it under. */
export function LimitCard({ device }: Props): ReactNode {
  if (useOpenLimit(device.id) === null) return null;
  return (
    <Card>
      <Limit device={device} />
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  // A button brings its own height, so the card's gap below it is taken back.
  ruled: {
    paddingTop: space.xs,
    marginBottom: -space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  remarks: { paddingBottom: space.sm },
  busy: { minHeight: TOUCH_SIZE },
}));
