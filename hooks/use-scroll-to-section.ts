import { useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Scrolls to a direct child of a scroll view at its first layout after each change of `trigger`. */
export function useScrollToSection(trigger: string | null) {
  const scrollRef = useRef<ScrollView>(null);
  const handledTriggerRef = useRef(trigger);
  const isMotionReduced = useReducedMotion();

  function onSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (trigger === null || trigger === handledTriggerRef.current) return;
    handledTriggerRef.current = trigger;
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y, animated: !isMotionReduced });
  }

  return { scrollRef, onSectionLayout };
}
