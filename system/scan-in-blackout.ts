// Runs inside a site's namespace: `inspect` with these arguments, while every packet is dropped
// from its first line of output on. The first argument is for how many milliseconds.
import { execFileSync, spawn } from 'node:child_process';
import { inspectCommand } from '@tools/sockets/process';

const [forMs, ...args] = process.argv.slice(2);
const [program, ...programArgs] = inspectCommand(...args);
const { stdout } = spawn(program, programArgs, { stdio: ['ignore', 'pipe', 'inherit'] });

stdout.pipe(process.stdout);
stdout.once('data', () => {
  const chain = 'add chain blackout input { type filter hook input priority 0; policy drop; }';
  execFileSync('nft', [`add table blackout; ${chain}`]);
  setTimeout(() => execFileSync('nft', ['delete table blackout']), Number(forMs)).unref();
});
