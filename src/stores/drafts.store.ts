import { create } from 'zustand';
import type { FailedAttempt } from '@/discovery/checks/causes';
import type { WriteSubject } from '@/types/write.types';

export interface FailedConnect extends FailedAttempt {
  /** The saved device that stopped answering. */
  deviceId?: string;
  /** Whether that device's own screen lies beneath the explanation. */
  isOverDevice?: boolean;
}

export const FEEDBACK_CATEGORIES = ['bug', 'feature', 'device'] as const;

export interface Feedback {
  category: (typeof FEEDBACK_CATEGORIES)[number];
  message: string;
  withDevices: boolean;
  withAddresses: boolean;
}

interface Drafts {
  failedConnect: FailedConnect | null;
  write: WriteSubject | null;
  /** What the user was about to do when Upgrade opened. */
  afterUpgrade: (() => void) | null;
  feedback: Feedback;
}

/** What one screen hands to the next. It is kept out of links, so that no link can start a request. */
export const useDrafts = create<Drafts>(() => ({
  failedConnect: null,
  write: null,
  afterUpgrade: null,
  feedback: { category: 'bug', message: '', withDevices: false, withAddresses: false },
}));

export function setFailedConnect(failedConnect: FailedConnect): void {
  useDrafts.setState({ failedConnect });
}

export function setAfterUpgrade(afterUpgrade: Drafts['afterUpgrade']): void {
  useDrafts.setState({ afterUpgrade });
}

export function draftWrite(write: WriteSubject): void {
  useDrafts.setState({ write });
}

/** The text stays after Send, since the app cannot tell whether the mail was sent. */
export function changeFeedback(changes: Partial<Feedback>): void {
  useDrafts.setState(({ feedback }) => ({ feedback: { ...feedback, ...changes } }));
}
