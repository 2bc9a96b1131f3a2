import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { FigureText } from '@/i18n/describe-overview';
import { Row } from '../Stack';
import { Text } from '../Text';

/** It is large already, and must stay on one line. */
export const MAX_FIGURE_SCALE = 1.2;

export function LargeNumber({ text, isHero }: { text: FigureText; isHero?: boolean }): ReactNode {
  return (
    <Row gap="xs" wrap style={styles.baseline}>
      <Text
        variant={isHero ? 'hero' : 'figure'}
        tone={text.figure.isOld ? 'muted' : 'text'}
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      >
        {text.number}
      </Text>
      <Text
        variant={isHero ? 'title' : 'lead'}
        tone="muted"
        maxFontSizeMultiplier={MAX_FIGURE_SCALE}
      >
        {text.unit}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ baseline: { alignItems: 'baseline' } });
