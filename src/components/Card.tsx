import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, type Palette } from '@/theme';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function cardSurface(colors: Palette): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderWidth: 1,
    borderRadius: radius.card,
  };
}

interface CardProps {
  title?: string;
  /** For content whose touch targets bring their own height. */
  isTight?: boolean;
  children: ReactNode;
}

export function Card({ title, isTight, children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={isTight ? 'none' : 'md'} style={[styles.card, isTight && styles.tight]}>
      {title && (
        <Text variant="headline" role="heading" centered style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </Column>
  );
}

export function EmptyCard({ text }: { text: string }): ReactNode {
  return (
    <Card>
      <Text variant="small" tone="muted" centered>
        {text}
      </Text>
    </Card>
  );
}

export interface SliceEdges {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card, for cards that a virtualised list draws row by row. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: SliceEdges & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <View style={styles.rule} />}
      {children}
    </View>
  );
}

interface DisclosureProps {
  label: string;
  isOpen: boolean;
  onPress(): void;
  children?: ReactNode;
}

/** The line that opens and closes what lies below it. */
export function Disclosure({ label, isOpen, onPress, children }: DisclosureProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.disclosure}
    >
      <Icon name={isOpen ? 'expand-more' : 'chevron-right'} />
      <Text variant="headline" style={styles.disclosureLabel}>
        {label}
      </Text>
      {children}
    </Touchable>
  );
}

/** `isFlush` is for a title that already has a gap above it. */
export function SectionTitle({ text, isFlush }: { text: string; isFlush?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Text
      variant="section"
      tone="primary"
      role="heading"
      style={[styles.section, isFlush && styles.flush]}
    >
      {text}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { ...cardSurface(colors), padding: space.lg },
  tight: { paddingVertical: space.xs },
  title: { paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.rule },
  slice: {
    backgroundColor: colors.card,
    borderColor: colors.cardBorder,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  rule: { height: 1, marginLeft: space.lg, backgroundColor: colors.rule },
  disclosure: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  disclosureLabel: { flex: 1 },
  section: { paddingHorizontal: space.xs, paddingTop: space.lg, paddingBottom: space.sm },
  flush: { paddingTop: space.xs },
}));
