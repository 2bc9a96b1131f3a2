import type { ReactNode } from 'react';
import { useLiveSamples } from '@/hooks/maps/useLiveSamples';
import { t } from '@/i18n';
import { sampleRowsOf, type Answers, type Question } from '@/maps/lists/list';
import type { MapRow } from '@/maps/map-row';
import { radius, space, themedStyles, tint } from '@/theme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface Props {
  question: Question;
  questions: readonly Question[];
  answers: Answers;
  deviceId?: string;
  onAnswer(option: string): void;
}

/** A question, with what the device's values would be under each answer. */
export function QuestionCard({
  question,
  questions,
  answers,
  deviceId,
  onAnswer,
}: Props): ReactNode {
  const styles = useStyles();
  const title = t.lists.question(question);
  // Another unit's registers mean nothing on this device, so those answers show only names.
  const isLive = deviceId !== undefined && question.kind !== 'unit';
  const options = question.options.map((option) => ({
    option,
    rows:
      isLive || question.kind === 'unit' ? sampleRowsOf(questions, answers, question, option) : [],
  }));
  const textOf = useLiveSamples(deviceId, isLive ? options.flatMap(({ rows }) => rows) : []);
  const spoken = (row: MapRow): string => (isLive ? `${row.name}: ${textOf(row)}` : row.name);

  return (
    <Card title={title}>
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {options.map(({ option, rows }) => {
          const isChosen = answers[question.id] === option;
          const label = t.lists.answer(question, option);
          return (
            <Touchable
              key={option}
              role="radio"
              aria-label={[label, ...rows.map(spoken)].join('. ')}
              aria-checked={isChosen}
              onPress={() => onAnswer(option)}
              style={[styles.option, isChosen && styles.chosen]}
            >
              <Row>
                <Icon
                  name={isChosen ? 'radio-button-checked' : 'radio-button-unchecked'}
                  size={20}
                />
                <Text variant="strong" style={styles.fills}>
                  {label}
                </Text>
              </Row>
              {rows.map((row, index) => (
                <Row key={index}>
                  <Text variant="small" tone="muted" numberOfLines={2} style={styles.fills}>
                    {row.name}
                  </Text>
                  {isLive && (
                    <Text variant="value" style={styles.value}>
                      {textOf(row)}
                    </Text>
                  )}
                </Row>
              ))}
            </Touchable>
          );
        })}
      </Column>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.primary, backgroundColor: tint(colors.primary) },
  fills: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
}));
