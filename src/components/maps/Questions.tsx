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

interface CardProps {
  question: Question;
  options: { option: string; rows: MapRow[] }[];
  chosen: string | undefined;
  /** A row's live value in words, where there is a device to ask. */
  textOf?(row: MapRow): string;
  onAnswer(option: string): void;
}

function QuestionCard({ question, options, chosen, textOf, onAnswer }: CardProps): ReactNode {
  const styles = useStyles();
  const title = t.lists.question(question);
  const spoken = (row: MapRow): string => (textOf ? `${row.name}: ${textOf(row)}` : row.name);

  return (
    <Card title={title}>
      <Column gap="sm" role="radiogroup" aria-label={title}>
        {options.map(({ option, rows }) => {
          const isChosen = chosen === option;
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
                <Row key={index} style={styles.sample}>
                  <Text variant="small" tone="muted" numberOfLines={2} style={styles.name}>
                    {row.name}
                  </Text>
                  {textOf && (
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

interface Props {
  questions: readonly Question[];
  answers: Answers;
  deviceId?: string;
  onChange(answers: Answers): void;
}

/** A list's questions, with what the device's values would be under each answer. */
export function Questions({ questions, answers, deviceId, onChange }: Props): ReactNode {
  const cards = questions.map((question) => {
    // Another unit's registers mean nothing on this device, so those answers show only names.
    const isLive = deviceId !== undefined && question.kind !== 'unit';
    const hasRows = isLive || question.kind === 'unit';
    const options = question.options.map((option) => ({
      option,
      rows: hasRows ? sampleRowsOf(questions, answers, question, option) : [],
    }));
    return { question, options, isLive };
  });
  const liveOptions = cards.flatMap(({ options, isLive }) => (isLive ? options : []));
  const textOf = useLiveSamples(
    deviceId,
    liveOptions.flatMap(({ rows }) => rows)
  );

  return cards.map(({ question, options, isLive }) => (
    <QuestionCard
      key={question.id}
      question={question}
      options={options}
      chosen={answers[question.id]}
      textOf={isLive ? textOf : undefined}
      onAnswer={(option) => onChange({ ...answers, [question.id]: option })}
    />
  ));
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
  // Beside a long name, or with large text, the value takes the next line.
  sample: { flexWrap: 'wrap', rowGap: 0 },
  name: { maxWidth: '100%' },
  value: { maxWidth: '100%', marginLeft: 'auto', textAlign: 'right' },
}));
