import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

export const PROJECT_ROOT = join(__dirname, '../..');

export type Command = [program: string, ...args: string[]];

export interface Finished {
  status: number | null;
  /** Standard output. `atMs` counts from the launch, as `durationMs` does. */
  lines: { text: string; atMs: number }[];
  stderr: string;
  durationMs: number;
}

/** `script` is a TypeScript file, from the project's root. */
export function scriptCommand(script: string, args: string[] = [], flags: string[] = []): Command {
  return [process.execPath, ...flags, '--require', 'tsx/cjs', script, ...args];
}

export function inspectCommand(...args: string[]): Command {
  return scriptCommand('tools/inspect/main.ts', args);
}

export async function runCommand([program, ...args]: Command): Promise<Finished> {
  const launchedAt = performance.now();
  const child = spawn(program, args, { cwd: PROJECT_ROOT, stdio: ['ignore', 'pipe', 'pipe'] });
  const lines: Finished['lines'] = [];
  createInterface(child.stdout).on('line', (line) =>
    lines.push({ text: line, atMs: performance.now() - launchedAt })
  );
  const [stderr] = await Promise.all([text(child.stderr), once(child, 'close')]);
  return { status: child.exitCode, lines, stderr, durationMs: performance.now() - launchedAt };
}

/** Rejects, with what the command complained of, unless it succeeds. */
export async function runChecked(command: Command): Promise<Finished> {
  const finished = await runCommand(command);
  if (finished.status !== 0) throw new Error(`${command.join(' ')} failed: ${finished.stderr}`);
  return finished;
}

export function jsonLines<Line>({ lines }: Finished): Line[] {
  return lines.map((line) => JSON.parse(line.text) as Line);
}

export interface Server {
  pid: number;
  /** Sends one line of JSON, and gives the line that answers it. */
  ask<Answer>(message: unknown): Promise<Answer>;
  stop(): Promise<void>;
}

/** Starts a program that ends when its standard input does, so that it cannot outlive this one. */
export async function startServer([program, ...args]: Command): Promise<Server> {
  const child = spawn(program, args, { cwd: PROJECT_ROOT });
  await once(child, 'spawn');
  const closed = once(child, 'close');
  const stderr = text(child.stderr);
  const answers = createInterface(child.stdout)[Symbol.asyncIterator]();
  // A server that has ended is reported through its missing answer.
  child.stdin.on('error', () => {});
  return {
    pid: child.pid as number,
    ask: async <Answer>(message: unknown) => {
      child.stdin.write(`${JSON.stringify(message)}\n`);
      const answer = await answers.next();
      if (answer.done) throw new Error(`${program} ended early: ${await stderr}`);
      return JSON.parse(answer.value) as Answer;
    },
    stop: async () => {
      child.stdin.end();
      await closed;
    },
  };
}
