import type { ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import { createStyles, spacing } from '../../utils/theme';
import AppText from '../AppText';
import Logo from '../Logo';

interface BrandCoverProps {
  title?: string;
  message?: string;
  children?: ReactNode;
}

/** An opaque layer over the whole window, for launch, the app lock and the app switcher. */
export default function BrandCover({
  title = TEXT.common.appName,
  message = TEXT.common.tagline,
  children,
}: BrandCoverProps) {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <StatusBar barStyle="light-content" />
      <Logo size={128} />
      <AppText
        variant="display"
        color="onEmphasis"
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="onEmphasisSecondary" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: colors.surfaceEmphasis,
  },
  title: { marginTop: spacing.md },
  action: { alignSelf: 'stretch', marginTop: spacing.xxl },
}));
