import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';

/** The live processes, each as `{ pid, parent, command }`. */
export const listProcesses = () =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,stat=,args='], { encoding: 'utf8' })
    .split('\n')
    .map((line) => line.match(/^\s*(\d+)\s+(\d+)\s+[^Z\s]\S*\s+(.*)/))
    .filter(Boolean)
    .map(([, pid, parent, command]) => ({ pid: Number(pid), parent: Number(parent), command }));

/** The first truthy result of a check. The test's own timeout bounds the wait. */
export async function eventually(check) {
  for (;;) {
    const result = check();
    if (result) return result;
    await sleep(50);
  }
}
