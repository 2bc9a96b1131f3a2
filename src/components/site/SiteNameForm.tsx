import { useState, type ReactNode } from 'react';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { MAX_SITE_NAME_LENGTH, type SiteNameResult } from '@/services/site/sites.service';
import { Button } from '../Button';
import { Field } from '../Field';
import { Column, Row } from '../Stack';

interface Props {
  initialName?: string;
  save(name: string): Promise<SiteNameResult>;
  onSaved(id: string): void;
  onCancel(): void;
}

export function SiteNameForm({ initialName = '', save, onSaved, onCancel }: Props): ReactNode {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string>();
  const task = useTask();
  const submit = (): void =>
    task.run(async () => {
      const result = await save(name);
      if (result.ok) onSaved(result.value);
      else setError(t.sites.nameProblems[result.problem]);
    });
  return (
    <Column>
      <Field
        autoFocus
        label={t.sites.name}
        placeholder={t.sites.nameExample}
        autoCapitalize="words"
        maxLength={MAX_SITE_NAME_LENGTH}
        returnKeyType="done"
        value={name}
        error={error}
        onChangeText={(text) => {
          setName(text);
          setError(undefined);
        }}
        onSubmitEditing={submit}
      />
      <Row wrap gap="md">
        <Button grows kind="secondary" label={t.common.cancel} onPress={onCancel} />
        <Button grows label={t.common.save} onPress={submit} />
      </Row>
    </Column>
  );
}
