import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FailedAttempt } from '@/discovery/checks/causes';
import { useCauseText } from '@/hooks/connect/useCauseText';
import { whenOnline } from '@/hooks/connect/whenOnline';
import { reportError } from '@/hooks/useTask';
import { t } from '@/i18n';
import { describeUnitsLeft } from '@/i18n/describe-survey';
import { keepSearching } from '@/services/scan/survey.service';
import type { SurveyedHost } from '@/survey/report';
import { space } from '@/theme';
import { Button } from '../Button';
import { DeviceRow, type DeviceRowProps } from '../DeviceRow';
import { Row } from '../Stack';
import { Text } from '../Text';
import type { RowFrame } from './FoundRows';

type Look = Pick<DeviceRowProps, 'icon' | 'detail' | 'link'>;

function lookOf({ state, speaksModbus }: SurveyedHost): Look {
  const { emptyGateway, lookingCloser, notChecked, why } = t.scan;
  if (!speaksModbus)
    return { icon: 'more-horiz', detail: state === 'unfinished' ? notChecked : lookingCloser };
  if (state === 'searching') return { icon: 'lan', detail: emptyGateway.searching };
  return { icon: 'lan', detail: emptyGateway.ended, link: why };
}

function SilentHostRow({ failure, ...frame }: RowFrame & { failure: FailedAttempt }): ReactNode {
  const { headline } = useCauseText(failure);
  return (
    <DeviceRow
      {...frame}
      icon="question-mark"
      tone="muted"
      title={failure.target.host}
      detail={headline}
      link={headline === t.explanation.mustEnable ? t.scan.how : t.scan.why}
    />
  );
}

/** A host at which no device has been found. */
export function HostRow({ host, ...frame }: RowFrame & { host: SurveyedHost }): ReactNode {
  const failure = host.state === 'done' && !host.speaksModbus && host.failure;
  if (failure) return <SilentHostRow {...frame} failure={failure} />;
  return <DeviceRow {...frame} {...lookOf(host)} tone="muted" title={host.host} />;
}

export function ClosedHostsRow({ count, ...frame }: RowFrame & { count: number }): ReactNode {
  return (
    <DeviceRow
      {...frame}
      icon="question-mark"
      tone="muted"
      title={t.scan.closed(count)}
      detail={t.scan.closedHint}
    />
  );
}

/** Stands below the last row of a host whose units have not all been asked. */
export function UnitsLeft({ search }: { search?: SurveyedHost }): ReactNode {
  if (search?.state !== 'unfinished') return null;
  return (
    <Row wrap gap="none" style={styles.unitsLeft}>
      <Text variant="caption" tone={search.wasCutShort ? 'warning' : 'muted'} style={styles.units}>
        {describeUnitsLeft(search)}
      </Text>
      <Button
        kind="plain"
        label={t.scan.keepSearching}
        onPress={() => whenOnline(() => keepSearching(search.host).catch(reportError))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  unitsLeft: { columnGap: space.md, paddingHorizontal: space.md },
  units: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
