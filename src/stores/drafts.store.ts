import { create } from 'zustand';
import type { Fault } from '@/modbus/errors';
import type { Target } from '@/modbus/target';
import type { WriteSubject } from '@/types/write.types';

export interface Trouble {
  target: Target;
  fault: Fault;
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
  trouble: Trouble | null;
  write: WriteSubject | null;
  feedback: Feedback;
}

/** What one screen hands to the next. It is kept out of links, so that no link can start a request. */
export const useDrafts = create<Drafts>(() => ({
  trouble: null,
  write: null,
  feedback: { category: 'bug', message: '', withDevices: false, withAddresses: false },
}));

export function draftWrite(write: WriteSubject): void {
  useDrafts.setState({ write });
}
