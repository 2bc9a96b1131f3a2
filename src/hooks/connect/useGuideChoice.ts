import { useState } from 'react';
import { t } from '@/i18n';
import type { Guide } from '@/i18n/en/guides';

export interface GuideChoice {
  guides: Guide[];
  /** The chosen make's guide, while the card is open. */
  guide: Guide | null;
  choose(make: string | null): void;
  isOpen: boolean;
  setOpen(isOpen: boolean): void;
}

export function useGuideChoice(
  unitId: number,
  manufacturer: string | null = null,
  onChoose?: (guide: Guide) => void
): GuideChoice {
  const guides = t.guides.all(unitId);
  const [isOpen, setOpen] = useState(false);
  const [make, setMake] = useState(
    () => guides.find((each) => each.manufacturer?.test(manufacturer ?? ''))?.make ?? null
  );
  const guide = (isOpen && guides.find((each) => each.make === make)) || null;
  const show = (shownMake: string | null): void => {
    const shown = guides.find((each) => each.make === shownMake);
    if (shown) onChoose?.(shown);
  };
  return {
    guides,
    guide,
    choose: (next) => {
      setMake(next);
      show(next);
    },
    isOpen,
    setOpen: (opens) => {
      setOpen(opens);
      if (opens) show(make);
    },
  };
}
