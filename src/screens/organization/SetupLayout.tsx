import type { ReactNode } from 'react';
import {
  ActionBar,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
} from '../../components';
import OnboardingHeader from '../../components/onboarding/OnboardingHeader';
import PageIntro from '../../components/onboarding/PageIntro';
import { useUser } from '../../hooks/useSession';

interface SetupLayoutProps {
  title: string;
  message: string;
  actions: ReactNode;
  children?: ReactNode;
}

/** The frame of the create and join screens, in onboarding and afterwards. */
export default function SetupLayout({
  title,
  message,
  actions,
  children,
}: SetupLayoutProps) {
  const { isOnboarded } = useUser();
  return (
    <ScreenLayout>
      {isOnboarded ? <ScreenHeader /> : <OnboardingHeader step={2} />}
      <ScreenScroll>
        <PageIntro title={title} message={message} />
        {children}
      </ScreenScroll>
      <ActionBar>{actions}</ActionBar>
    </ScreenLayout>
  );
}
