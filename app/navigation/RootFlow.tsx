import type { InitialState } from '@react-navigation/native';
import { useState } from 'react';

import { useAppClock } from '@/hooks/use-app-clock';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { updateSettings } from '@/lib/store/thunks/settings-thunks';

import { NavigationRoot } from './NavigationRoot';
import { OnboardingScreen, type OnboardingExit } from '../startup/OnboardingScreen';

/** The form opens above Compare, which then leads on to the remaining steps. */
const PACKAGE_SETUP_STATE: InitialState = {
  routes: [
    { name: 'Tabs', params: { screen: 'Compare' } },
    { name: 'PackageForm', params: { isCurrent: true } },
  ],
};

export function RootFlow() {
  const dispatch = useAppDispatch();
  const isOnboarded = useAppSelector((state) => state.settings.onboardingCompleted);
  const [exit, setExit] = useState<OnboardingExit>('prices');
  useAppClock();

  function finishOnboarding(chosenExit: OnboardingExit): Promise<void> {
    setExit(chosenExit);
    return dispatch(updateSettings({ onboardingCompleted: true }));
  }

  if (!isOnboarded) return <OnboardingScreen onFinish={finishOnboarding} />;
  return (
    <NavigationRoot initialState={exit === 'package-form' ? PACKAGE_SETUP_STATE : undefined} />
  );
}
