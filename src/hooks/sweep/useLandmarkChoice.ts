import { useState } from 'react';
import { parseRange, type RangeText } from '@/discovery/input';
import {
  isSameLandmark,
  landmarkOfFamily,
  markerAt,
  USUAL_MARKER,
  type Landmark,
} from '@/discovery/units/landmarks';
import { FAMILIES, familyOf } from '@/maps/families';

export const SUNSPEC = 'sunspec';
export const TYPED = 'typed';
/** Between those two stand the ids of the built-in maps. */
export const LANDMARK_CHOICES = [SUNSPEC, ...FAMILIES.map(({ id }) => id), TYPED];

export interface LandmarkChoice {
  /** The choices fill a small screen, so they show only until the search starts. */
  isOpen: boolean;
  setOpen(isOpen: boolean): void;
  choice: string;
  choose(choice: string): void;
  text: RangeText;
  type(changes: Partial<RangeText>): void;
  /** Undefined while what is typed has a problem. */
  landmark?: Landmark;
}

/** What a sweep asks each unit for, starting from what it was opened with. */
export function useLandmarkChoice(first: Landmark): LandmarkChoice {
  const isUsual = isSameLandmark(first, USUAL_MARKER);
  const [isOpen, setOpen] = useState(false);
  const [choice, choose] = useState(isUsual ? SUNSPEC : TYPED);
  const [text, setText] = useState<RangeText>(() => {
    const { table, address, count } = isUsual ? markerAt(0) : first;
    return { table, address: String(address), count: String(count) };
  });
  const range = parseRange(text);
  const family = familyOf(choice);
  const typed = range.ok ? range.value : undefined;
  return {
    isOpen,
    setOpen,
    choice,
    choose,
    text,
    type: (changes) => setText({ ...text, ...changes }),
    landmark: choice === TYPED ? typed : family ? landmarkOfFamily(family) : USUAL_MARKER,
  };
}
