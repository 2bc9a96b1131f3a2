import type { FormProblems } from '@/discovery/input';
import { t } from '@/i18n';
import type { Result } from '@/utils/result';

/** Ends the command with exit status 2. */
export class InvalidInput extends Error {}

export function valid<Value>(parsed: Result<Value, FormProblems<string>>): Value {
  if (parsed.ok) return parsed.value;
  const messages = Object.values(parsed.problem).flatMap((each) =>
    each ? t.problems.input(each) : []
  );
  throw new InvalidInput([...new Set(messages)].join('\n'));
}

export type Print = (data: object, forPeople: () => string[]) => void;

export function printer(asJson: boolean): Print {
  // A device's text must not steer the terminal.
  const harmless = (line: string): string => line.replace(/\p{Cc}/gu, '\ufffd');
  return (data, forPeople) =>
    console.log(asJson ? JSON.stringify(data) : forPeople().map(harmless).join('\n'));
}
