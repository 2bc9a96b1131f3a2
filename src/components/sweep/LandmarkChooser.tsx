import type { ReactNode } from 'react';
import { LANDMARK_CHOICES, TYPED, type LandmarkChoice } from '@/hooks/sweep/useLandmarkChoice';
import { t } from '@/i18n';
import { familyOf } from '@/maps/families';
import { Choices } from '../Choices';
import { RangeFields } from '../registers/RangeFields';
import { Text } from '../Text';

const words = t.sweep.missing;

const labelOf = (choice: string): string =>
  familyOf(choice)?.title ?? (choice === TYPED ? words.typed : words.sunspec);

/** For a device that answers nothing but its own registers. */
export function LandmarkChooser({ choice, choose, text, type }: LandmarkChoice): ReactNode {
  return (
    <>
      <Text variant="small">{words.why}</Text>
      <Choices
        label={words.lookFor}
        options={LANDMARK_CHOICES}
        labelOf={labelOf}
        chosen={choice}
        onChoose={choose}
      />
      {choice === TYPED && <RangeFields text={text} onChange={type} />}
    </>
  );
}
