import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { keepMap, otherUnitOf } from '@/hooks/maps/importMap';
import { useGoBack } from '@/hooks/useGoBack';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { openQuestionsOf, questionsOf, rowsOf, type Answers } from '@/maps/lists/list';
import { useMaps, type PickedList } from '@/stores/maps.store';
import { space } from '@/theme';
import { Button } from '../Button';
import { CardSlice, SectionTitle } from '../Card';
import { GoneScreen } from '../GoneScreen';
import { Notice } from '../Notice';
import { ListScreen } from '../Screen';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Questions } from './Questions';

function Review({ picked }: { picked: PickedList }): ReactNode {
  const { name, list, deviceId } = picked;
  const [answers, setAnswers] = useState<Answers>({});
  const { isRunning, run } = useTask();
  const goBack = useGoBack();

  const questions = questionsOf(list, answers);
  const openCount = openQuestionsOf(list, answers).length;
  const taken = openCount === 0 ? rowsOf(list, answers) : null;
  const { rows, skipped } = taken?.ok ? taken.value : { rows: [], skipped: [] };
  const otherUnit = otherUnitOf(picked, answers);
  const keep = (): void =>
    run(async () => {
      if ((await keepMap(picked, rows)) && !deviceId) goBack();
    });

  return (
    <ListScreen
      title={t.maps.import}
      subtitle={name}
      data={skipped}
      renderItem={({ item, index }) => (
        <CardSlice isFirst={index === 0} isLast={index === skipped.length - 1}>
          <Column gap="none" style={styles.skipped}>
            <Text>{t.lists.skippedName(item)}</Text>
            <Text variant="caption" tone="muted">
              {t.lists.skipReason(item.reason)}
            </Text>
          </Column>
        </CardSlice>
      )}
    >
      <Questions
        questions={questions}
        answers={answers}
        deviceId={deviceId}
        onChange={setAnswers}
      />
      {otherUnit !== null && <Notice text={t.lists.otherUnit(otherUnit)} />}
      {taken && !taken.ok ? (
        <Notice tone="error" title={t.models.rejected} text={t.problems.mapFile(taken.problem)} />
      ) : (
        <Button
          label={taken ? t.lists.importValues(rows.length) : t.lists.open(openCount)}
          disabled={!taken}
          isBusy={isRunning}
          onPress={keep}
        />
      )}
      {skipped.length > 0 && <SectionTitle text={t.lists.leftOut(skipped.length)} />}
    </ListScreen>
  );
}

/** What a picked list leaves open, and what is left out of it, before anything is stored. */
export function ImportScreen(): ReactNode {
  const picked = useMaps((maps) => maps.picked);
  return picked ? <Review picked={picked} /> : <GoneScreen />;
}

const styles = StyleSheet.create({
  skipped: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
