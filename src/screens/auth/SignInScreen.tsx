import { zodResolver } from '@hookform/resolvers/zod';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { AppText, Banner, Button, FormTextField, Logo } from '../../components';
import HeroLayout from '../../components/auth/HeroLayout';
import { TEXT } from '../../constant/text';
import { useAppForm } from '../../hooks/useAppForm';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppNavigation } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { spacing } from '../../utils/theme';
import { EMAIL_FIELD_PROPS, emailSchema } from './signInForm';
import SignInIllustration from './SignInIllustration';
import { useRevocationCheck } from './useRevocationCheck';
import { useSendCode } from './useSendCode';

const resolver = zodResolver(z.object({ email: emailSchema }));

function Hero({ hasNotice }: { hasNotice: boolean }) {
  const isShortScreen = useIsShortScreen();
  return (
    <>
      <View style={styles.introduction}>
        <View style={styles.brand}>
          <Logo size={44} />
          <AppText variant="title" color="onEmphasis">
            {TEXT.common.appName}
          </AppText>
        </View>
        {!(isShortScreen && hasNotice) && (
          <>
            <AppText
              role="heading"
              variant={isShortScreen ? 'title' : 'display'}
              color="onEmphasis"
              style={!isShortScreen && styles.spaciousTitle}
            >
              {TEXT.common.tagline}
            </AppText>
            <AppText color="onEmphasisSecondary">{TEXT.auth.pitch}</AppText>
          </>
        )}
      </View>
      {!isShortScreen && !hasNotice && <SignInIllustration />}
    </>
  );
}

export default function SignInScreen() {
  const navigation = useAppNavigation();
  const notice = useAppSelector(state => state.auth.notice);
  const { control, getValues, handleSubmit, setError } = useAppForm({
    resolver,
    values: { email: notice?.email ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const [sendCode, isSending] = useSendCode(message =>
    setError('email', { message }),
  );
  useRevocationCheck(notice?.reason === 'expired');
  const submitForm = handleSubmit(values => sendCode(values));
  return (
    <HeroLayout hero={<Hero hasNotice={!!notice} />}>
      {notice && (
        <Banner
          tone="info"
          icon={Info}
          {...TEXT.auth.signOutNotices[notice.reason]}
        />
      )}
      <FormTextField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <View>
        <Button
          label={TEXT.auth.sendCode}
          isLoading={isSending}
          onPress={submitForm}
          style={styles.sendButton}
        />
        <Button
          label={TEXT.auth.usePassword}
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('PasswordSignIn', getValues())}
        />
        {!notice && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {TEXT.auth.trialHint}
          </AppText>
        )}
      </View>
    </HeroLayout>
  );
}

const styles = StyleSheet.create({
  introduction: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.lg,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  spaciousTitle: { marginTop: spacing.xl },
  sendButton: { marginBottom: spacing.sm },
});
