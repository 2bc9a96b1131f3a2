import type { ReactNode } from 'react';
import type { ModelReading } from '@/hooks/device/useModelReading';
import { t } from '@/i18n';
import type { ModelRef } from '@/sunspec/definition';
import { Notice } from '../Notice';

interface Props {
  model: ModelRef;
  reading: ModelReading;
}

/** Says where a model's length differs from its definition, and what follows from that. */
export function FitNotice({ model, reading: { fit, isForced, setForced } }: Props): ReactNode {
  if (fit === 'exact') return null;
  if (fit !== 'other-layout') {
    return <Notice tone="primary" text={t.model.lengths[fit](model.length)} />;
  }
  const words = isForced ? t.model.forced : t.model.otherLayout;
  const action = { label: words.action, onPress: () => setForced(!isForced) };
  return <Notice title={words.title} text={words.text(model.length)} action={action} />;
}
