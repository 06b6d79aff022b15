import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TEXT } from '../../constant/text';
import { SECTIONS } from '../../domain/notes/note';
import { spacing } from '../../utils/theme';
import Card from '../Card';
import Pulse from '../Pulse';
import ScreenScroll from '../ScreenScroll';
import { SkeletonLine } from '../Skeleton';
import SectionHeading from './SectionHeading';

const SECOND_LINE_WIDTHS = ['68%', '84%', '56%', '75%'] as const;

/** `children` go above the sections. */
export default function NoteSkeleton({ children }: { children?: ReactNode }) {
  return (
    <ScreenScroll>
      {children}
      {SECTIONS.map((section, index) => (
        <Card key={section} style={styles.card}>
          <SectionHeading section={section} />
          <Pulse
            role="progressbar"
            aria-label={TEXT.common.loading}
            style={styles.lines}
          >
            <SkeletonLine width="100%" />
            <SkeletonLine width={SECOND_LINE_WIDTHS[index]} />
          </Pulse>
        </Card>
      ))}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  lines: { gap: spacing.md },
});
