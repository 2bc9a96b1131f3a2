import { openNodeSocket } from '../sockets/node-socket';
import { runInspect } from './run';

void runInspect(process.argv.slice(2), openNodeSocket, console).then((status) => {
  process.exitCode = status;
});
