import { Presets, SingleBar } from 'cli-progress';

const LABEL_WIDTH = 34;

/**
 * Shows an import's steps: a bar each on a terminal, and a line each in a log.
 * `step(label, work)` calls `work({ onProgress })`, where progress runs from 0 to 1.
 */
export function createProgress(stream = process.stdout) {
  const note = (line) => stream.write(`${line}\n`);

  async function step(label, work) {
    if (!stream.isTTY) note(`${label}…`);
    const bar = new SingleBar(
      {
        stream,
        format: '{label} {bar} {percentage}%  {duration_formatted}',
        barsize: 28,
        linewrap: true,
      },
      Presets.shades_classic,
    );
    bar.start(1000, 0, { label: label.padEnd(LABEL_WIDTH) });
    try {
      const result = await work({ onProgress: (share) => bar.update(Math.floor(share * 1000)) });
      bar.update(1000);
      return result;
    } finally {
      bar.stop();
    }
  }

  return { step, note };
}
