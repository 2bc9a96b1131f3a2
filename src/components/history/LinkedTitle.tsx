import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/theme';
import { SectionTitle } from '../Card';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  text: string;
  words: { all: string; allLabel: string };
  href: string;
}

/** Heads the first few rows of a list, and leads to the rest. */
export function LinkedTitle({ text, words, href }: Props): ReactNode {
  return (
    <Row style={styles.heading}>
      <Column fill>
        <SectionTitle text={text} isFlush />
      </Column>
      <Touchable
        aria-label={words.allLabel}
        onPress={() => router.navigate(href)}
        style={styles.link}
      >
        <Text variant="strong" tone="primary">
          {words.all}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The link's own height stands in for the gap above.
  heading: { marginTop: -space.sm },
  link: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space.xs },
});
