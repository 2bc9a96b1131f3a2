import { useState, type ReactNode } from 'react';
import { useTask } from '@/hooks/useTask';
import { t } from '@/i18n';
import { appInfo } from '@/platform/appInfo';
import type { MailOutcome } from '@/platform/mail';
import { copyFeedback, draftFeedback } from '@/services/app/feedback.service';
import { changeFeedback, FEEDBACK_CATEGORIES, useDrafts } from '@/stores/drafts.store';
import { Button } from '../Button';
import { Card } from '../Card';
import { Choices } from '../Choices';
import { Field } from '../Field';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { Toggle } from '../Toggle';

export function FeedbackScreen(): ReactNode {
  const feedback = useDrafts((drafts) => drafts.feedback);
  const { category, message, withDevices, withAddresses } = feedback;
  const { run } = useTask();
  const [outcome, setOutcome] = useState<'empty' | MailOutcome>();
  const isEmpty = message.trim() === '';
  const send = (): void =>
    run(async () => setOutcome(isEmpty ? 'empty' : await draftFeedback(feedback)));

  return (
    <Screen title={t.feedback.title}>
      <Card>
        <Choices
          label={t.feedback.category}
          options={FEEDBACK_CATEGORIES}
          labelOf={(each) => t.feedback.categories[each]}
          chosen={category}
          onChoose={(chosen) => changeFeedback({ category: chosen })}
        />
        <Field
          multiline
          autoCorrect
          autoCapitalize="sentences"
          label={t.feedback.message}
          value={message}
          onChangeText={(text) => changeFeedback({ message: text })}
          error={outcome === 'empty' && isEmpty ? t.feedback.noMessage : undefined}
        />
        <Toggle
          label={t.feedback.withDevices}
          isOn={withDevices}
          onChange={(isOn) => changeFeedback({ withDevices: isOn, withAddresses: false })}
        />
        {withDevices && (
          <Toggle
            label={t.feedback.withAddresses}
            isOn={withAddresses}
            onChange={(isOn) => changeFeedback({ withAddresses: isOn })}
          />
        )}
      </Card>
      {(outcome === 'no-account' || outcome === 'linked') && (
        <Notice
          tone={outcome === 'linked' ? 'primary' : 'warning'}
          title={outcome === 'linked' ? t.feedback.noDraft : t.feedback.noAccount}
          text={t.feedback.copyHint(appInfo.feedbackRecipient)}
          action={{ label: t.feedback.copy, onPress: () => run(() => copyFeedback(feedback)) }}
        />
      )}
      <Button icon="send" label={t.feedback.send} onPress={send} />
      <Text variant="caption" tone="muted" centered>
        {t.feedback.sendHint} {appInfo.feedbackRecipient === null && t.feedback.noRecipient}
      </Text>
    </Screen>
  );
}
