import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FlowText } from '@/i18n/describe-flow';
import { space, type Tone } from '@/theme';
import { IconTile, type IconName } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';
import { FigureLink } from './FigureLink';
import { LargeNumber } from './LargeNumber';

const LOOKS: Record<FlowText['place'], { name: IconName; tone: Tone }> = {
  solar: { name: 'wb-sunny', tone: 'warning' },
  house: { name: 'home', tone: 'primary' },
  battery: { name: 'battery-5-bar', tone: 'success' },
  grid: { name: 'electrical-services', tone: 'primary' },
};

/** Solar, house, battery and grid, two by two. What is old or at zero has no colour. */
export function FlowGrid({ deviceId, flow }: { deviceId: string; flow: FlowText[] }): ReactNode {
  return (
    <Row wrap top gap="none" style={styles.grid}>
      {flow.map((text) => {
        const { name, tone } = LOOKS[text.place];
        const isQuiet = text.figure.isOld || text.figure.exact === '0';
        return (
          <FigureLink key={text.place} deviceId={deviceId} text={text} style={styles.tile}>
            <Row>
              <IconTile name={name} tone={isQuiet ? 'muted' : tone} size={36} />
              <Text variant="strong" style={styles.name}>
                {text.label}
              </Text>
            </Row>
            <LargeNumber text={text} />
            {text.direction && (
              <Text variant="caption" tone="muted">
                {text.direction}
              </Text>
            )}
          </FigureLink>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.md, paddingTop: space.sm },
  tile: { width: '50%', paddingRight: space.sm },
  name: { flexShrink: 1 },
});
