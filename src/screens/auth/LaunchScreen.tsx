import { StatusBar, View } from 'react-native';
import { restoreSession } from '../../actions/auth/sessionActions';
import { AppText, Button, Logo } from '../../components';
import { TEXT } from '../../constant/text';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { createStyles, spacing } from '../../utils/theme';

export default function LaunchScreen() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(
    state => state.auth.status === 'restoreFailed',
  );
  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Logo size={128} />
      <AppText variant="display" color="onEmphasis" style={styles.name}>
        {TEXT.common.appName}
      </AppText>
      <AppText color="onEmphasisSecondary" isCentered>
        {hasFailed ? TEXT.common.loadError.message : TEXT.common.tagline}
      </AppText>
      {hasFailed && (
        <Button
          label={TEXT.common.tryAgain}
          variant="accent"
          size="small"
          onPress={() => dispatch(restoreSession())}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xxl,
    backgroundColor: colors.surfaceEmphasis,
  },
  name: { marginTop: spacing.md },
}));
