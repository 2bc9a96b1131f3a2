import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { causeOf } from '@/discovery/checks/causes';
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

function lookOf({ state, speaksModbus, failure }: SurveyedHost): Look {
  const { emptyGateway, how, why } = t.scan;
  if (state === 'looking') return { icon: 'more-horiz', detail: t.scan.lookingCloser };
  if (state === 'searching') return { icon: 'lan', detail: emptyGateway.searching };
  if (speaksModbus) return { icon: 'lan', detail: emptyGateway.ended, link: why };
  if (state === 'unfinished' || !failure) return { icon: 'more-horiz', detail: t.scan.notChecked };
  const detail = t.explanation.headlines[causeOf(failure.fault)];
  return { icon: 'question-mark', detail, link: detail === t.explanation.mustEnable ? how : why };
}

/** A host at which no device has been found. */
export function HostRow({ host, ...frame }: RowFrame & { host: SurveyedHost }): ReactNode {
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
