import { MultiBar, Presets } from 'cli-progress';

const LABEL_WIDTH = 34;
const LOG_EVERY_MS = 30_000;
/** A step that ends sooner needs neither a forecast nor a word on its time. */
const BRIEF_MS = 2000;

function exactly(ms) {
  const seconds = Math.round(ms / 1000);
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

function roughly(ms) {
  const seconds = Math.round(ms / 1000);
  if (seconds < 120) return `${seconds} s`;
  return seconds < 7200 ? `${Math.round(seconds / 60)} min` : `${(seconds / 3600).toFixed(1)} h`;
}

function timeLeft(share, elapsedMs) {
  const isKnown = share > 0 && share < 1 && elapsedMs >= BRIEF_MS;
  return isKnown ? `, about ${roughly((elapsedMs * (1 - share)) / share)} left` : '';
}

/** Each display has `note(line)`, and `show(label)` → `{ update(status, share), end() }`. */
function logDisplay(stream) {
  const note = (line) => stream.write(`${line}\n`);
  function show(label) {
    note(`${label}…`);
    return { everyMs: LOG_EVERY_MS, update: (status) => note(`${label}: ${status}`), end() {} };
  }
  return { note, show };
}

function terminalDisplay(stream) {
  const options = {
    stream,
    format: '{label} {bar} {status}',
    barsize: 20,
    clearOnComplete: true,
    linewrap: true,
  };
  let [bars, count] = [null, 0];
  function show(label) {
    if (count++ === 0) bars = new MultiBar(options, Presets.shades_classic);
    const bar = bars.create(1, 0, { label: label.padEnd(LABEL_WIDTH), status: '0%' });
    return {
      everyMs: 250,
      update: (status, share) => bar.update(share, { status }),
      end() {
        bars.update();
        if (--count === 0) bars.stop();
        else bars.remove(bar);
      },
    };
  }
  return { note: (line) => (count > 0 ? bars.log(`${line}\n`) : stream.write(`${line}\n`)), show };
}

/**
 * Shows an import's steps, of which several may run at once: as bars on a terminal, and as lines in
 * a log. `step(label, work)` calls `work({ onProgress })`, where progress runs from 0 to 1.
 */
export function createProgress(stream = process.stdout) {
  const { note, show } = (stream.isTTY ? terminalDisplay : logDisplay)(stream);

  async function step(label, work) {
    const { everyMs, update, end } = show(label);
    const start = Date.now();
    let share = 0;
    const status = () => `${Math.floor(share * 100)}%${timeLeft(share, Date.now() - start)}`;
    const timer = setInterval(() => update(status(), share), everyMs);
    let result;
    try {
      result = await work({ onProgress: (done) => (share = done) });
    } finally {
      clearInterval(timer);
      end();
    }
    if (Date.now() - start >= BRIEF_MS) note(`${label} took ${exactly(Date.now() - start)}.`);
    return result;
  }

  return { step, note };
}
