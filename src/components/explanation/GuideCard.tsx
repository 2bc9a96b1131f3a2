import type { ReactNode } from 'react';
import type { GuideChoice } from '@/hooks/connect/useGuideChoice';
import { t } from '@/i18n';
import type { Guide, GuideSettings } from '@/i18n/en/guides';
import { Button } from '../Button';
import { Card, Disclosure } from '../Card';
import { Choices } from '../Choices';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { Text } from '../Text';
import { Bullet } from './CauseCard';

function Steps({
  guide,
  onUse,
}: {
  guide: Guide;
  onUse(settings: GuideSettings): void;
}): ReactNode {
  const [warning, ...notes] = guide.notes;
  return (
    <>
      <Text variant="lead" role="heading">
        {guide.make}
      </Text>
      {warning !== undefined && <Notice text={warning} />}
      <Column gap="sm">
        {guide.steps.map((step, index) => (
          <Bullet key={step} mark={`${index + 1}.`} text={step} />
        ))}
      </Column>
      <Text variant="caption" tone="muted">
        {[...notes, t.guides.caveat].join(' ')}
      </Text>
      {guide.settings.map((settings) => (
        <Column key={t.explanation.settings(settings)} gap="xs">
          {settings.when !== undefined && (
            <Text variant="small" tone="muted">
              {settings.when}
            </Text>
          )}
          <Button
            kind="secondary"
            label={t.guides.use(t.explanation.settings(settings))}
            onPress={() => onUse(settings)}
          />
        </Column>
      ))}
    </>
  );
}

export function GuideCard({
  choice,
  onUse,
}: {
  choice: GuideChoice;
  onUse(settings: GuideSettings): void;
}): ReactNode {
  const { guides, guide, choose, isOpen, setOpen } = choice;
  return (
    <Card isTight={!isOpen}>
      <Disclosure
        label={t.explanation.howToEnable}
        isOpen={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && !guide && (
        <Choices
          label={t.guides.choose}
          options={guides.map(({ make }) => make)}
          chosen={null}
          onChoose={choose}
        />
      )}
      {guide && <Steps guide={guide} onUse={onUse} />}
      {guide && <Button kind="plain" label={t.guides.change} onPress={() => choose(null)} />}
    </Card>
  );
}
