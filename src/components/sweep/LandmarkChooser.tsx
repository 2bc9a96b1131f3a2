import type { ReactNode } from 'react';
import {
  LANDMARK_CHOICES,
  SUNSPEC,
  TYPED,
  type LandmarkChoice,
} from '@/hooks/sweep/useLandmarkChoice';
import { t } from '@/i18n';
import { familyOf } from '@/maps/families';
import { Button } from '../Button';
import { Choices } from '../Choices';
import { RangeFields } from '../registers/RangeFields';
import { Text } from '../Text';

const words = t.sweep.missing;

const labelOf = (choice: string): string =>
  familyOf(choice)?.title ?? (choice === TYPED ? words.typed : words.sunspec);

/** Opens the chooser, and names what has been chosen. */
export function LandmarkLink({ choice, landmark, setOpen }: LandmarkChoice): ReactNode {
  const chosen =
    choice === TYPED && landmark
      ? t.registers.place(landmark.table, landmark.address).toLowerCase()
      : labelOf(choice);
  const label = choice === SUNSPEC ? words.open : words.chosen(chosen);
  return <Button kind="plain" label={label} onPress={() => setOpen(true)} />;
}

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
