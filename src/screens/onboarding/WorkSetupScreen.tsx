import Building from 'lucide-react-native/icons/building-2';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { finishOnboarding } from '../../actions/auth/onboardingActions';
import {
  ActionBar,
  AppText,
  Button,
  Icon,
  OptionCard,
  ScreenLayout,
  ScreenScroll,
} from '../../components';
import OnboardingHeader from '../../components/onboarding/OnboardingHeader';
import PageIntro from '../../components/onboarding/PageIntro';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';
import { spacing } from '../../utils/theme';

const text = TEXT.auth.onboarding;

const CHOICES = [
  { name: 'solo', icon: User, tone: 'primary', route: null },
  { name: 'create', icon: Building, tone: 'info', route: 'CreateOrganization' },
  { name: 'join', icon: Ticket, tone: 'onSite', route: 'JoinOrganization' },
] as const;

export default function WorkSetupScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { route } = CHOICES[selectedIndex];
  const [submitChoice] = useAsyncAction(async () =>
    route ? navigation.navigate(route) : dispatch(finishOnboarding()),
  );
  return (
    <ScreenLayout>
      <OnboardingHeader step={2} />
      <ScreenScroll>
        <PageIntro title={text.workTitle} message={text.workMessage} />
        <View
          role="radiogroup"
          aria-label={text.workTitle}
          style={styles.choices}
        >
          {CHOICES.map(({ name, icon, tone }, index) => (
            <OptionCard
              key={name}
              {...text.choices[name]}
              icon={icon}
              tone={tone}
              isSelected={index === selectedIndex}
              onSelect={() => setSelectedIndex(index)}
            />
          ))}
        </View>
        <View style={styles.hint}>
          <Icon source={Sparkles} size={16} />
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            {text.trialHint}
          </AppText>
        </View>
      </ScreenScroll>
      <ActionBar>
        <Button
          label={route ? TEXT.common.continue : text.startTrial}
          onPress={submitChoice}
        />
      </ActionBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  choices: { flexGrow: 1, gap: spacing.md },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
