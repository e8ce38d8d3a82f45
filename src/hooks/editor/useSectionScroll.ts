import { useRef } from 'react';
import type { FieldErrors } from 'react-hook-form';
import type { ScrollView, View } from 'react-native';
import type { PlaceFormValues } from './placeFormValues';

/** In screen order. Each publish requirement names the section that satisfies it. */
const SECTION_NAMES = ['basics', 'trailhead', 'check', 'details', 'photo', 'audio'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

export function listSectionsWithErrors(errors: FieldErrors<PlaceFormValues>): SectionName[] {
  const errorsBySection: Partial<Record<SectionName, unknown>> = {
    basics: errors.name ?? errors.description ?? errors.activityTypes,
    trailhead: errors.trailhead ?? errors.address ?? errors.center,
    check: errors.check,
    details: errors.trail ?? errors.park ?? errors.venue,
  };
  return SECTION_NAMES.filter((name) => errorsBySection[name]);
}

export function useSectionScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const sectionViews = useRef(new Map<SectionName, View | null>());

  /** Scrolls to the topmost of `sections`. */
  function revealSections(sections: SectionName[]) {
    const topmost = SECTION_NAMES.find((name) => sections.includes(name));
    if (!topmost) return;
    sectionViews.current.get(topmost)?.measure((_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  function registerSection(section: SectionName, view: View | null) {
    sectionViews.current.set(section, view);
  }

  return { scrollRef, revealSections, registerSection };
}
