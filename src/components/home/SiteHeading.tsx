import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { space } from '@/theme';
import { SectionTitle } from '../Card';
import { EventsLink } from '../history/EventsLink';
import { VisitCard } from '../history/VisitCard';
import { Row } from '../Stack';
import { WatchBadge, WatchButton } from './WatchControls';

export function FindingsHeading({ troubled }: { troubled: number }): ReactNode {
  return (
    <View style={styles.findings}>
      <SectionTitle text={t.findings.heading(troubled)} isFlush />
    </View>
  );
}

interface OthersProps {
  all: number;
  troubled: number;
  /** Watch stands here where the site has no total. */
  hasWatch: boolean;
}

export function OthersHeading({ all, troubled, hasWatch }: OthersProps): ReactNode {
  const title = troubled === 0 ? t.sites.devices(all) : t.home.others(all - troubled);
  return (
    <>
      <VisitCard />
      <Row wrap gap="none" style={styles.others}>
        <View style={styles.title}>{troubled < all && <SectionTitle text={title} isFlush />}</View>
        <EventsLink />
        {hasWatch && (
          <Row gap="none">
            <WatchBadge />
            <WatchButton />
          </Row>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  findings: { paddingTop: space.sm },
  others: { columnGap: space.lg, justifyContent: 'flex-end', paddingRight: space.xs },
  title: { flexGrow: 1, paddingTop: space.xs },
});
