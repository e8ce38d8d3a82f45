import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import type { PublishRequirement } from '../../../domain/publishing';
import type { PlaceFormValues } from './placeFormValues';

export type SectionName = PublishRequirement | 'basics' | 'audio';

/** In screen order. */
const SECTION_FIELDS: [SectionName, (keyof PlaceFormValues)[]][] = [
  ['basics', ['name', 'description', 'activityTypes']],
  ['trailhead', ['trailhead', 'address', 'center']],
  ['check', ['check']],
  ['details', ['trail', 'park', 'venue']],
];

export function useSectionScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const sectionViews = useRef(new Map<SectionName, View | null>());

  function scrollToSection(section: SectionName) {
    sectionViews.current.get(section)?.measure((_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  function scrollToFirstError(errors: object) {
    const entry = SECTION_FIELDS.find(([, fields]) => fields.some((field) => field in errors));
    if (entry) scrollToSection(entry[0]);
  }

  function registerSection(section: SectionName, view: View | null) {
    sectionViews.current.set(section, view);
  }

  return { scrollRef, scrollToSection, scrollToFirstError, registerSection };
}
