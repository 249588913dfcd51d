import { useEffect } from 'react';
import { AppState } from 'react-native';

import { floorInstant, QUARTER_MS } from '@/lib/core/time/range';
import { advanceClock, resumeApp } from '@/lib/store/thunks/lifecycle-thunks';

import { useServices } from './use-services';
import { useAppDispatch } from './use-store';

/** Advances the store's time at each quarter hour, and whenever the app returns to the foreground. */
export function useAppClock(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const scheduleTick = () => {
      const now = clock.getTime();
      timer = setTimeout(handleTick, floorInstant(now, QUARTER_MS) + QUARTER_MS - now);
    };
    const handleTick = () => {
      scheduleTick();
      void Promise.allSettled([dispatch(advanceClock())]);
    };
    scheduleTick();

    const subscription = AppState.addEventListener('change', (status) => {
      clearTimeout(timer);
      if (status !== 'active') return;
      scheduleTick();
      void Promise.allSettled([dispatch(resumeApp())]);
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, dispatch]);
}
