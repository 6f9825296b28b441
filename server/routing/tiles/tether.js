// Runs a program, and ends it when the process that forked this one ends, even by kill -9.
import { spawn } from 'node:child_process';

const [program, ...args] = process.argv.slice(2);
const child = spawn(program, args, { stdio: 'inherit' });
const stop = () => child.kill('SIGKILL');

function fail(reason) {
  console.error(`[ERROR] ${reason}`);
  process.exit(1);
}

for (const event of ['disconnect', 'SIGINT', 'SIGTERM']) process.on(event, stop);
if (!process.connected) stop();
child.on('error', (error) => fail(error.message));
child.on('exit', (code, signal) => (signal ? fail(`stopped by ${signal}`) : process.exit(code)));
