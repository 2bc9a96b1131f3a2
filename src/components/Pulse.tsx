import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type DimensionValue,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { t } from '@/i18n';
import { radius, space, usePalette, type Tone } from '@/theme';
import { Column, Row } from './Stack';

interface PulseProps {
  periodMs: number;
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function Pulse({ periodMs, delayMs = 0, style, children }: PulseProps): ReactNode {
  const isStill = useReducedMotion();
  const timing = { animationDuration: periodMs, animationDelay: delayMs };
  return (
    <Animated.View style={[style, !isStill && [motion.pulse, timing]]}>{children}</Animated.View>
  );
}

export function BusyDots({ tone = 'primary' }: { tone?: Tone }): ReactNode {
  const backgroundColor = usePalette()[tone];
  return (
    <Row gap="xs" aria-hidden>
      {[0, 150, 300].map((delayMs) => (
        <Pulse
          key={delayMs}
          periodMs={450}
          delayMs={delayMs}
          style={[styles.dot, { backgroundColor }]}
        />
      ))}
    </Row>
  );
}

/** Stands in for rows of a name and a value while they load. */
export function SkeletonRows({ rows = 6 }: { rows?: number }): ReactNode {
  const backgroundColor = usePalette().skeleton;
  const bar = (width: DimensionValue): ReactNode => (
    <View style={[styles.bar, { width, backgroundColor }]} />
  );
  return (
    <Pulse periodMs={1000}>
      <Column
        gap="xl"
        accessible
        role="progressbar"
        aria-label={t.common.loading}
        style={styles.rows}
      >
        {Array.from({ length: rows }, (_, index) => (
          <Row key={index} spread>
            {bar(index % 2 ? '35%' : '50%')}
            {bar('22%')}
          </Row>
        ))}
      </Column>
    </Pulse>
  );
}

const motion = css.create({
  pulse: {
    animationName: css.keyframes({ from: { opacity: 0.35 }, to: { opacity: 1 } }),
    animationDirection: 'alternate',
    animationFillMode: 'backwards',
    animationIterationCount: 'infinite',
  },
});

const styles = StyleSheet.create({
  dot: { width: 6, height: 6, borderRadius: 3 },
  rows: { paddingVertical: space.sm },
  bar: { height: 20, borderRadius: radius.tile },
});
