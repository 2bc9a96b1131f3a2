import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LiveOverview } from '@/hooks/device/useLiveOverview';
import { t } from '@/i18n';
import type { FlowText } from '@/i18n/describe-flow';
import {
  describeFacts,
  describeMain,
  describeMissing,
  describeTables,
  type FigureText,
} from '@/i18n/describe-overview';
import { healthOfState } from '@/overview/health';
import { mainRoleOf, type Part } from '@/overview/part';
import { unitOfRole } from '@/points/roles';
import { space, themedStyles, TOUCH_SIZE } from '@/theme';
import { Badge } from '../Badge';
import { cardSurface } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Trend } from '../Trend';
import { FigureLink, isSameFigure } from './FigureLink';
import { FigureTable, inCommonColumns } from './FigureTable';
import { FlowGrid } from './FlowGrid';
import { HEALTH_TONES, STATE_ICONS } from './health';
import { LargeNumber, MAX_FIGURE_SCALE } from './LargeNumber';
import { LiveStatus } from './LiveStatus';

interface FigureProps {
  deviceId: string;
  text: FigureText;
}

function MainFigure({
  deviceId,
  text,
  isLeading,
}: FigureProps & { isLeading: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <FigureLink deviceId={deviceId} text={text} style={styles.main}>
      <LargeNumber text={text} isHero={isLeading} />
      <Text variant="small" tone="muted">
        {text.label}
      </Text>
    </FigureLink>
  );
}

function NoFigure({ part }: { part: Part }): ReactNode {
  const styles = useStyles();
  const reason = describeMissing(part);
  return (
    <Column gap="none" accessible style={styles.main}>
      <Text variant="title" tone="muted" maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {t.overview.missing[part.role]}
      </Text>
      {reason && (
        <Text variant="small" tone="muted">
          {reason}
        </Text>
      )}
    </Column>
  );
}

const SmallFigure = memo(
  function SmallFigure({ deviceId, text }: FigureProps): ReactNode {
    const styles = useStyles();
    return (
      <FigureLink deviceId={deviceId} text={text} style={styles.fact}>
        <Text variant="value" tone={text.figure.isOld ? 'muted' : 'text'}>
          {text.text}
        </Text>
        <Text variant="caption" tone="muted">
          {text.label}
        </Text>
      </FigureLink>
    );
  },
  (before, now) => isSameFigure(before.text, now.text)
);

interface Props {
  deviceId: string;
  part: Part;
  /** Given to the part that leads the screen. */
  live?: LiveOverview;
  /** A hybrid leads with these, and its main figure only names the trend. */
  flow?: FlowText[];
  /** Stands under the trend. */
  footer?: ReactNode;
}

/** One inverter, meter or battery: is it working, and how much? */
export const PartCard = memo(function PartCard({
  deviceId,
  part,
  live,
  flow,
  footer,
}: Props): ReactNode {
  const styles = useStyles();
  const { state, isOld } = part;
  const [main, facts, tables] = [describeMain(part), describeFacts(part), describeTables(part)];
  const isLeading = live !== undefined;
  const badge = state && (
    <Badge
      text={t.overview.states[state]}
      icon={STATE_ICONS[state]}
      tone={isOld ? 'muted' : HEALTH_TONES[healthOfState(state)]}
    />
  );
  const tableRows = inCommonColumns(tables).map((table, index) => (
    <View key={table.heading} style={(index > 0 || !isLeading) && styles.ruled}>
      <FigureTable deviceId={deviceId} table={table} />
    </View>
  ));
  return (
    <Column>
      <Column gap={isLeading ? 'md' : 'sm'} style={[styles.card, isLeading && styles.leading]}>
        <View>
          {isLeading && (
            <Row wrap spread gap="none">
              {badge ?? (
                <Text variant="section" tone="primary">
                  {t.overview.parts[part.role]}
                </Text>
              )}
              <LiveStatus live={live} />
            </Row>
          )}
          {flow ? (
            <FlowGrid deviceId={deviceId} flow={flow} />
          ) : (
            <Row wrap spread top>
              {main ? (
                <MainFigure deviceId={deviceId} text={main} isLeading={isLeading} />
              ) : (
                <NoFigure part={part} />
              )}
              {!isLeading && badge}
            </Row>
          )}
          {flow && main && (
            <View style={[styles.facts, styles.underFlow]}>
              <SmallFigure deviceId={deviceId} text={main} />
            </View>
          )}
        </View>
        <Trend
          deviceId={deviceId}
          name={part.key}
          unit={unitOfRole(mainRoleOf(part))}
          isOld={isOld}
          isLow={!isLeading}
        />
        {footer}
        {facts.length > 0 && (
          <Row wrap spread style={styles.facts}>
            {facts.map((text) => (
              <SmallFigure key={text.role} deviceId={deviceId} text={text} />
            ))}
          </Row>
        )}
        {!isLeading && tableRows}
      </Column>
      {isLeading && tables.length > 0 && (
        <Column gap="xs" style={[styles.card, styles.tables]}>
          {tableRows}
        </Column>
      )}
    </Column>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), paddingHorizontal: space.lg, paddingVertical: space.md },
  leading: { paddingTop: space.sm },
  tables: { paddingBottom: space.xs },
  main: { flexShrink: 1 },
  facts: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.rule },
  underFlow: { marginTop: space.md, marginBottom: -space.sm },
  fact: { minHeight: TOUCH_SIZE, justifyContent: 'center' },
  ruled: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.rule },
}));
