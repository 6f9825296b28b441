#!/usr/bin/env node
import { Command } from 'commander';
import { UserError } from './errors.js';
import { assertSupportedPlatform } from './platform.js';
import { readSettings } from './settings.js';

/** Loads a command only when it runs, so that help is instant and native code waits for the platform check. */
const run =
  (file, name) =>
  async (...args) => {
    assertSupportedPlatform();
    const settings = readSettings();
    const command = await import(file);
    await command[name](settings, ...args);
  };

const program = new Command('twisty').description(
  'Find curvy roads and build a route that is sure to ride them.',
);

program
  .command('import')
  .description('add OpenStreetMap extracts to the map data')
  .argument('[extracts...]', 'paths or URLs of .osm.pbf files')
  .option('--replace', 'drop the regions of earlier imports, and build the map afresh')
  .option('--sample', 'import the made-up sample region instead')
  .action(run('./commands/import.js', 'importCommand'));

program
  .command('start')
  .description(
    'import the extracts that are new, or the sample region if there is no data, and serve',
  )
  .argument('[extracts...]', 'paths or URLs of .osm.pbf files')
  .action(run('./commands/start.js', 'startCommand'));

program
  .command('serve')
  .description('serve the API and the web app')
  .action(run('./commands/serve.js', 'serveCommand'));

program
  .command('feedback')
  .description("print riders' feedback, oldest first")
  .option('--after <number>', 'only the entries after this one')
  .option('--no-logs', 'leave out attached logs')
  .action(run('./commands/feedback.js', 'feedbackCommand'));

try {
  await program.parseAsync();
} catch (error) {
  // A system call's message already names the cause and the path: a full disk, a read-only folder.
  if (!(error instanceof UserError) && !error.syscall) throw error;
  console.error(`twisty: ${error.message.replace(/\s*\n\s*/g, ' ')}`);
  process.exit(1);
}
