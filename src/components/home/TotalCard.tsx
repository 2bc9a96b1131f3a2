import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { describeTotals } from '@/i18n/describe-findings';
import type { SiteGlance } from '@/services/site/glance';
import { space, themedStyles, usePalette } from '@/theme';
import { quantityText } from '@/utils/quantity';
import { roughTimeAgo } from '@/utils/time';
import { cardSurface } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { WatchBadge, WatchButton } from './WatchControls';

const CHART_HEIGHT = 32;
/** An inverter at 0 W still shows, and so does one that was left out. */
const MIN_BAR = 2;
/** The gaps between the bars share this much of the width. */
const ALL_GAPS = 64;

const Bar = memo(function Bar({ height, color }: { height: number; color: string }): ReactNode {
  return <View style={[useStyles().bar, { height, backgroundColor: color }]} />;
});

function Bars({ site: { totals, findings } }: { site: SiteGlance }): ReactNode {
  const [styles, colors] = [useStyles(), usePalette()];
  const troubles = new Map(findings.map(({ deviceId, id }) => [deviceId, id]));
  const gap = Math.min(space.xs, Math.floor(ALL_GAPS / totals.bars.length));
  return (
    <View style={[styles.chart, { gap }]}>
      {totals.bars.map(({ deviceId, power, share }, index) => {
        const trouble = troubles.get(deviceId);
        const tone = trouble ? (trouble === 'alarm' ? 'error' : 'warningBar') : 'bar';
        return (
          <Bar
            key={index}
            height={Math.max(MIN_BAR, Math.round(share * CHART_HEIGHT))}
            color={colors[power === null ? 'outline' : tone]}
          />
        );
      })}
    </View>
  );
}

/** The site's AC power, a bar for each inverter, and Watch. */
export function TotalCard({ site }: { site: SiteGlance }): ReactNode {
  const styles = useStyles();
  const { figure, label, barsLabel } = describeTotals(site.totals);
  const hasBars = site.totals.bars.length > 1;
  return (
    <View style={styles.card}>
      <Row wrap spread gap="none">
        <WatchBadge>
          <Text variant="caption" tone="muted">
            {figure ? t.polling.read(roughTimeAgo(site.totalAt, site.at)) : t.watch.noTotal}
          </Text>
        </WatchBadge>
        <WatchButton />
      </Row>
      {figure && (
        <Column
          gap="xs"
          accessible
          role="img"
          aria-label={t.overview.spoken(label, quantityText(figure))}
          style={styles.total}
        >
          <View>
            <Row gap="xs" wrap style={styles.baseline}>
              <Text variant="hero" maxFontSizeMultiplier={1.2}>
                {figure.number}
              </Text>
              <Text variant="title" tone="muted" maxFontSizeMultiplier={1.2}>
                {figure.unit}
              </Text>
            </Row>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
          {hasBars && <Bars site={site} />}
          {hasBars && (
            <Text variant="caption" tone="muted">
              {barsLabel}
            </Text>
          )}
        </Column>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), paddingHorizontal: space.lg },
  // The button above brings its own room.
  total: { marginTop: -space.sm, paddingBottom: space.sm, pointerEvents: 'none' },
  baseline: { alignItems: 'baseline', marginBottom: -space.xs },
  chart: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, maxWidth: 48, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
}));
