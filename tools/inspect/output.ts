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

export interface Terminal {
  log(text: string): void;
  error(text: string): void;
}

/** Text from a device or a file must not steer the terminal. */
export function harmless(lines: string[]): string {
  return lines.map((line) => line.replace(/\p{Cc}/gu, '\ufffd')).join('\n');
}

export type Print = (data: object, forPeople: () => string[]) => void;

export function printer(terminal: Terminal, asJson: boolean): Print {
  return (data, forPeople) => terminal.log(asJson ? JSON.stringify(data) : harmless(forPeople()));
}

/** What an option adds to a result: fields for `--json`, and lines for people. */
export interface Addition {
  data: object;
  lines: string[];
}

export function adding(print: Print, additions: (Addition | null)[]): Print {
  return (data, forPeople) =>
    print(Object.assign({}, data, ...additions.map((each) => each?.data)), () => [
      ...forPeople(),
      ...additions.flatMap((each) => each?.lines ?? []),
    ]);
}
