#!/usr/bin/env node
import { resolve } from 'node:path';
import { Command } from 'commander';
import { description, version } from '../../package.json';
import { summaryOf } from './commands/archive';
import type { Mode } from './commands/start';
import { readConfig, settings } from './config';

const say = (line: string): void => void process.stdout.write(`${line}\n`);

// A log file on a full disk, or a closed pipe, must not stop the server.
for (const stream of [process.stdout, process.stderr]) stream.on('error', () => {});

const settingsHelp = Object.entries(settings.shape)
  .map(([name, schema]) => `  ${name.padEnd(22)}${schema.description}`)
  .join('\n');

// Each command loads only its own code: the server's libraries take most of a second.
async function start(mode: Mode): Promise<void> {
  const config = readConfig();
  await (await import('./commands/start')).start(config, mode, say);
}

const program = new Command('vlm')
  .description(
    `${description}\n\nWith no command, it serves the API and the web app, and runs the background jobs.`,
  )
  .version(version)
  .option('--demo', 'fill an empty server with a sample course, and print its sign-ins')
  .helpCommand(true)
  .showHelpAfterError('Run vlm --help for the commands.')
  .addHelpText('after', `\nSettings, as environment variables (default in brackets):\n${settingsHelp}`)
  .allowExcessArguments()
  .hook('preSubcommand', (root, chosen) => {
    if (root.opts().demo) root.error(`error: --demo does not go with '${chosen.name()}'`);
  })
  .hook('preAction', (_, chosen) => {
    // The database and backups hold password hashes and the signing secret. Models may be shared among users.
    if (chosen.parent?.name() !== 'models') process.umask(0o077);
  })
  .action(({ demo }: { demo?: true }, { args: [unknown] }: Command) => {
    if (unknown !== undefined) program.error(`error: unknown command '${unknown}'`);
    return start(demo ? 'demo' : 'all');
  });

const command = (usage: string, about: string, parent: Command = program): Command =>
  parent.command(usage).description(about).allowExcessArguments(false);

command(
  'serve',
  'Serve the API and the web app. With DATABASE_URL and S3_BUCKET, leave the jobs to workers.',
).action(() => start('serve'));

command(
  'worker',
  'Run video processing, translation and other jobs. Needs DATABASE_URL and S3_BUCKET.',
).action(() => start('worker'));

command(
  'backup <folder>',
  'Save the database and all media in a new folder. The server may keep running.',
).action(async (folder: string) => {
  const { backUp } = await import('./commands/backup');
  say(`Saved ${summaryOf(await backUp(readConfig(), resolve(folder)))} in ${resolve(folder)}.`);
});

command('restore <folder>', 'Load a backup into an empty server: SQLite or PostgreSQL, disk or S3.').action(
  async (folder: string) => {
    const { restore } = await import('./commands/restore');
    say(`Restored ${summaryOf(await restore(readConfig(), resolve(folder)))}.`);
  },
);

command('doctor', 'Check the settings, ffmpeg, the database, storage and the translation models.').action(
  async () => {
    const { doctor } = await import('./commands/doctor');
    if (!(await doctor(readConfig(), say))) process.exitCode = 1;
  },
);

command('reset-password <email>', 'Print a one-time link with which this person sets a new password.').action(
  async (email: string) => {
    const { resetLink } = await import('./commands/reset');
    say(`Set a new password: ${await resetLink(readConfig(), email)}`);
  },
);

command(
  'pull <languages...>',
  'Download the models for these language codes, or for all.',
  program
    .command('models')
    .description('Download translation models ahead of time: vlm models pull [--from en] es fr, or all.'),
)
  .option('--from <language>', "the subtitles' own language", 'en')
  .action(async (languages: string[], { from }: { from: string }) => {
    const { pull } = await import('./commands/models');
    await pull(readConfig(), languages, from, say);
  });

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(
    `${(error instanceof Error ? error.message : String(error)).replace(/^/gm, 'vlm: ')}\n`,
  );
  process.exit(1);
}
