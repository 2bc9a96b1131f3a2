import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Equipment } from '@/overview/equipment';
import { SMALL_PHONE_WIDTH, space, type Tone } from '@/theme';
import { Badge } from './Badge';
import { CardSlice, type SliceEdges } from './Card';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const EQUIPMENT_ICONS: Record<Equipment, IconName> = {
  inverter: 'solar-power',
  meter: 'electric-meter',
  battery: 'battery-charging-full',
  system: 'hub',
  weather: 'thermostat',
  combiner: 'account-tree',
  other: 'memory',
};

export interface DeviceRowProps extends SliceEdges {
  icon: IconName;
  /** Of the icon and the status. */
  tone?: Tone;
  title: string;
  /** Under the title: an address, or a reason. */
  detail: string;
  figure?: string | null;
  isOld?: boolean;
  /** Under the figure. */
  status?: string | null;
  /** With `footnote`, it makes a third line. */
  badge?: string;
  footnote?: string;
  /** Something measured that deserves a look, on a line of its own. */
  note?: string | null;
  /** What a screen reader says, in place of the row's words in their order. */
  label?: string;
  /** Says where a tap leads, at the right end. */
  link?: string;
  /** Of a row that opens to more rows. */
  isOpen?: boolean;
  /** One of those rows. */
  isInner?: boolean;
  /** Cuts a long line short, so that the row keeps its height. Not with large text or a small phone. */
  isBrief?: boolean;
  onPress(): void;
  /** Stands below the row, outside its touch target. */
  children?: ReactNode;
}

/** A device or a host in a list, with its main figure and its state. */
export function DeviceRow(props: DeviceRowProps): ReactNode {
  const { tone = 'primary', title, detail, figure, status, badge, footnote, note } = props;
  const { link, isOpen } = props;
  const { width, fontScale } = useWindowDimensions();
  const wraps = fontScale > 1 || width < SMALL_PHONE_WIDTH || !props.isBrief;
  const oneLine = !wraps && { numberOfLines: 1 };
  const words = [title, figure, status, detail, badge, footnote, note];
  return (
    <CardSlice isFirst={props.isFirst} isLast={props.isLast}>
      <Touchable
        aria-label={props.label ?? words.filter(Boolean).join(', ')}
        aria-expanded={isOpen}
        onPress={props.onPress}
        style={[styles.row, props.isInner && styles.inner]}
      >
        <IconTile name={props.icon} tone={tone} size={40} />
        <Column fill gap="none">
          <Row wrap={wraps} gap="none" style={styles.head}>
            <Text variant="strong" {...oneLine} ellipsizeMode="middle" style={styles.title}>
              {title}
            </Text>
            {!!figure && (
              <Text variant="value" tone={props.isOld ? 'muted' : 'text'}>
                {figure}
              </Text>
            )}
          </Row>
          <Row wrap={wraps} spread gap="none" style={styles.line}>
            <Text variant="caption" tone="muted" {...oneLine} style={!wraps && styles.detail}>
              {detail}
            </Text>
            <Row gap="xs" style={styles.status}>
              {!!status && (
                <Text variant="status" tone={tone} {...oneLine} style={styles.status}>
                  {status}
                </Text>
              )}
              {isOpen !== undefined && (
                <Icon name={isOpen ? 'expand-less' : 'expand-more'} size={18} />
              )}
            </Row>
          </Row>
          {!!(badge ?? footnote) && (
            <Row wrap gap="none" style={styles.line}>
              {!!badge && <Badge isQuiet text={badge} />}
              <Text variant="caption" tone="muted">
                {footnote}
              </Text>
            </Row>
          )}
          {!!note && (
            <Text variant="caption" tone="warning" style={styles.line}>
              {note}
            </Text>
          )}
        </Column>
        {!!link && (
          <Text variant="status" tone="primary">
            {link}
          </Text>
        )}
      </Touchable>
      {props.children}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
  inner: { paddingLeft: space.md + space.lg },
  status: { flexShrink: 1 },
  detail: { flex: 1 },
  head: { columnGap: space.sm, alignItems: 'baseline' },
  // Where that leaves no room for the figure, as with large text, the figure takes the next line.
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  line: { columnGap: 6, paddingTop: 2 },
});
