import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGoBack } from '@/hooks/useGoBack';
import { t } from '@/i18n';
import { CONTROL_HEIGHT, MAX_CONTENT_WIDTH, space, TOUCH_SIZE, usePalette } from '@/theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The floating tab bar, its margin, and some air. */
const TAB_BAR_CLEARANCE = 116;
/** Keeps a field's error, and the button below it, above the keyboard. */
const KEYBOARD_CLEARANCE = 96;
/** The longest built-in model name needs these on a small phone with large text. */
const MAX_TITLE_LINES = 4;

export function Backdrop({ children }: { children?: ReactNode }): ReactNode {
  const { gradient, glow } = usePalette();
  const { top } = useSafeAreaInsets();
  const backgroundImage = `radial-gradient(ellipse 50% 32% at 71% 41%, ${glow}, ${glow.slice(0, 7)}00)`;
  return (
    <>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.fill, { backgroundImage, paddingTop: top }]}>
        <View style={styles.page}>{children}</View>
      </View>
    </>
  );
}

interface Frame {
  title: string;
  /** A second line in the top bar, such as a device's address. */
  subtitle?: string;
  /** A tab has a large title that scrolls away, and no way back. */
  isTab?: boolean;
  /** Makes a tab's title a button. */
  titleButton?: { label: string; onPress(): void };
  /** Stands at the right end of the top bar, or of a tab's title. */
  action?: ReactNode;
}

function TopBar({ title, subtitle, action }: Frame): ReactNode {
  const goBack = useGoBack();
  return (
    <Row style={styles.bar}>
      <IconButton icon="arrow-back-ios-new" label={t.common.back} onPress={goBack} />
      <Column fill gap="none">
        <Text
          variant="headline"
          role="heading"
          centered
          numberOfLines={MAX_TITLE_LINES}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" tone="muted" centered maxFontSizeMultiplier={1.2}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.slot}>{action}</View>
    </Row>
  );
}

function TabTitle({ title, titleButton, action }: Frame): ReactNode {
  const heading = (
    <Text
      variant="title"
      role="heading"
      numberOfLines={2}
      maxFontSizeMultiplier={1.4}
      style={styles.shrinks}
    >
      {title}
    </Text>
  );
  return (
    <Row spread gap="none" style={styles.title}>
      {titleButton ? (
        <Touchable
          aria-label={titleButton.label}
          onPress={titleButton.onPress}
          style={styles.titleButton}
        >
          {heading}
          <Icon name="expand-more" size={28} />
        </Touchable>
      ) : (
        heading
      )}
      {action}
    </Row>
  );
}

function Body({ children, ...frame }: Frame & { children: ReactNode }): ReactNode {
  return (
    <Column>
      {frame.isTab && <TabTitle {...frame} />}
      {children}
    </Column>
  );
}

function FormScroll(props: KeyboardAwareScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}

function useContentPadding(isTab?: boolean, dockHeight = 0): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: space.lg,
    paddingBottom: bottom + dockHeight + (isTab ? TAB_BAR_CLEARANCE : space.xl),
  };
}

function Page({ children, ...frame }: Frame & { children: ReactNode }): ReactNode {
  return (
    <Backdrop>
      {!frame.isTab && <TopBar {...frame} />}
      {children}
    </Backdrop>
  );
}

export function Screen({ children, ...frame }: Frame & { children: ReactNode }): ReactNode {
  return (
    <Page {...frame}>
      <FormScroll contentContainerStyle={useContentPadding(frame.isTab)}>
        <Body {...frame}>{children}</Body>
      </FormScroll>
    </Page>
  );
}

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'onRefresh'
  | 'refreshing'
  | 'onEndReached'
  | 'onLoad'
>;

interface ListScreenProps<Item> extends Frame, ListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** What scrolls above the rows. */
  children?: ReactNode;
  /** Stays under the top bar while the rows scroll. */
  pinned?: ReactNode;
  footer?: ReactElement | null;
  /** A `Dock`, for which the rows leave room. */
  docked?: ReactNode;
}

// Rows that arrive above the fold must not move the form out from under the user's thumb.
const FIXED_SCROLL_POSITION = { disabled: true };
/** What FlashList draws ahead on a phone; on the web it would draw twice as far. */
const DRAW_DISTANCE = 250;

/** Holds a button at the bottom, however the rows grow. They fade out above it. */
export function Dock({ isTab, children }: { isTab?: boolean; children: ReactNode }): ReactNode {
  const [, , ground] = usePalette().gradient;
  const margin = Math.max(useSafeAreaInsets().bottom, space.md);
  const paddingBottom = margin + (isTab ? TAB_BAR_CLEARANCE - space.xl : 0);
  return (
    <View style={styles.dock}>
      <LinearGradient colors={[`${ground}00`, ground]} style={styles.fade} />
      <View style={[styles.docked, { backgroundColor: ground, paddingBottom }]}>{children}</View>
    </View>
  );
}

/** A screen whose rows are virtualised, however many there are. */
export function ListScreen<Item>({
  title,
  subtitle,
  isTab,
  titleButton,
  action,
  children,
  pinned,
  footer,
  docked,
  ...list
}: ListScreenProps<Item>): ReactNode {
  const frame = { title, subtitle, isTab, titleButton, action };
  return (
    <Page {...frame}>
      {pinned}
      <FlashList
        {...list}
        drawDistance={DRAW_DISTANCE}
        renderScrollComponent={FormScroll}
        maintainVisibleContentPosition={FIXED_SCROLL_POSITION}
        contentContainerStyle={useContentPadding(isTab, docked ? CONTROL_HEIGHT + space.sm : 0)}
        ListHeaderComponent={<Body {...frame}>{children}</Body>}
        ListFooterComponent={footer}
      />
      {docked}
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  bar: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  dock: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  fade: { height: space.md },
  docked: { paddingHorizontal: space.lg, paddingTop: space.xs },
  slot: { width: TOUCH_SIZE },
  title: {
    minHeight: TOUCH_SIZE,
    marginTop: space.sm,
    marginBottom: -space.xs,
    paddingLeft: space.xs,
  },
  titleButton: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
});
