import { useState } from 'react';
import { t } from '@/i18n';
import { describeError } from '@/i18n/describe';
import { saveFile } from '@/platform/files';
import { composeMail } from '@/platform/mail';
import { savePdf } from '@/platform/pdf';
import { openShareSheet } from '@/platform/share';
import { copyText } from '@/services/app/clipboard.service';
import {
  exportDeviceList,
  exportRecording,
  exportReport,
  exportSnapshot,
  type Export,
} from '@/services/share/exports.service';
import type { ExportKind } from '@/services/share/missing';
import type { ReadOptions } from '@/services/site/read-each';
import type { Progress } from '@/utils/loops';
import type { Device } from '@/types/device.types';
import { Cancelled, throwIfCancelled } from '@/utils/async';
import { useReading } from '../site/useReading';
import { useVisitNote, type NoteField } from './useVisitNote';

export type Destination = 'pdf' | 'save' | 'mail' | 'text';

export interface Outcome {
  tone: 'success' | 'warning' | 'error';
  title?: string;
  text: string;
}

export interface ShareForm {
  kinds: ExportKind[];
  kind: ExportKind;
  choose(kind: ExportKind): void;
  note: NoteField;
  isAnonymous: boolean;
  setAnonymous(isAnonymous: boolean): void;
  isBusy: boolean;
  /** Null unless devices are being read. */
  progress: Progress | null;
  outcome: Outcome | null;
  send(destination: Destination): void;
  stop(): void;
}

/** Null where the system has shown what happened, or the user has backed out. */
async function deliver(
  { title, file, text, warning }: Export,
  destination: Destination,
  onLateFailure: (error: unknown) => void
): Promise<Outcome | null> {
  if (destination === 'save' || destination === 'pdf') {
    const saving = destination === 'pdf' ? savePdf(title, file.text) : saveFile(file);
    if ((await saving) !== 'saved') return null;
    return { tone: warning ? 'warning' : 'success', title: t.share.saved, text: warning ?? title };
  }
  if (destination === 'mail') {
    const draft = { recipient: null, subject: title, body: text, attachments: [file] };
    // Without Apple Mail, an iPhone's other mail apps take a file from the share sheet.
    const isOpen =
      (await composeMail(draft)) === 'opened' ||
      (await openShareSheet(file, onLateFailure)) === 'opened';
    if (!isOpen) throw new Error(t.share.cannotAttach);
  } else if ((await openShareSheet(text, onLateFailure)) === 'unavailable') await copyText(text);
  return warning ? { tone: 'warning', text: warning } : null;
}

/** For one device, or without one, for the site. Each tap reads afresh. */
export function useShare(device?: Device): ShareForm {
  const [kind, setKind] = useState<ExportKind>('report');
  const [isAnonymous, setAnonymous] = useState(false);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const note = useVisitNote();
  const reading = useReading();

  const build = async (options: ReadOptions): Promise<Export> => {
    if (kind === 'report') return exportReport(device, note.value, options);
    if (kind === 'recording') return exportRecording(device);
    return device ? exportSnapshot(device, isAnonymous, options) : exportDeviceList();
  };
  const showFailure = (error: unknown): void => {
    if (!(error instanceof Cancelled))
      setOutcome({ tone: 'error', title: t.share.failed, text: describeError(error) });
  };
  const send = (destination: Destination): void =>
    reading.run((options) => {
      setOutcome(null);
      return build(options)
        .then((made) => {
          throwIfCancelled(options.signal);
          options.onProgress(null);
          return deliver(made, destination, showFailure);
        })
        .then((result) => setOutcome((failure) => failure ?? result), showFailure);
    });

  return {
    kinds: ['report', device ? 'snapshot' : 'list', 'recording'],
    kind,
    choose: (chosen) => {
      setKind(chosen);
      setOutcome(null);
    },
    note,
    isAnonymous,
    setAnonymous,
    isBusy: reading.isRunning,
    progress: reading.progress,
    outcome,
    send,
    stop: reading.stop,
  };
}
