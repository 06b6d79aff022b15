import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, type LayoutRectangle, type ScrollView } from 'react-native';
import type { Section } from '../domain/notes/note';
import { spacing } from '../utils/theme';
import { useReduceMotion } from './useReduceMotion';

// The top of a taller section may be far from the caret.
const MAX_REVEALED_SECTION_HEIGHT = 320;

/** Scrolls the note editor to a section, and keeps `editedSection` above the keyboard. */
export function useSectionScroll(editedSection: Section | undefined) {
  const isMotionReduced = useReduceMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [sectionLayouts] = useState(() => new Map<Section, LayoutRectangle>());

  const scrollToSection = useCallback(
    (section: Section) => {
      const y = (sectionLayouts.get(section)?.y ?? 0) - spacing.sm;
      scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
    },
    [isMotionReduced, sectionLayouts],
  );

  useEffect(() => {
    if (!editedSection) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const height = sectionLayouts.get(editedSection)?.height ?? 0;
      if (height <= MAX_REVEALED_SECTION_HEIGHT) {
        scrollToSection(editedSection);
      }
    });
    return () => subscription.remove();
  }, [editedSection, scrollToSection, sectionLayouts]);

  return { scrollRef, sectionLayouts, scrollToSection };
}
