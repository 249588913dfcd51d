import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { launchApp } from '@/lib/store/thunks/lifecycle-thunks';

import { FailureScreen } from './FailureScreen';
import { RootFlow } from '../navigation/RootFlow';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

export function Startup() {
  const dispatch = useAppDispatch();
  const isStoreReady = useAppSelector((state) => state.app.isReady);
  const errorCode = useAppSelector((state) => state.app.startupErrorCode);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // A font that fails to load falls back to the system's.
  const isReady = isStoreReady && (areFontsLoaded || fontError !== null);

  useEffect(() => void dispatch(launchApp()), [dispatch]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (errorCode) {
    return <FailureScreen errorCode={errorCode} onRetry={() => void dispatch(launchApp())} />;
  }
  return isReady && <RootFlow />;
}
