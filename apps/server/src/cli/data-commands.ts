import type { Command } from 'commander';
import { backUp, restore } from '../backup/folder';
import { move } from '../backup/move';
import { UsageError } from '../errors';
import { keyOf } from '../media/library';
import { verify, type Verified } from '../media/verify';
import { existing, withStorage } from '../storage';
import { progress } from './progress';
import type { Settings } from './settings';

export function addDataCommands(program: Command, settings: () => Settings, print: (line: string) => void): void {
  function report({ sound, lost, absent }: Verified): void {
    for (const { media, problem } of lost) print(`${problem}: ${keyOf(media)}`);
    print(
      `Takes: ${sound} sound, ${lost.length} missing or damaged, ${absent} not yet sent or emptied from the trash.`,
    );
    if (lost.length > 0) print('Phones that hold the missing and damaged ones will send them at their next sync.');
  }

  program
    .command('verify')
    .description("check every take's file against its hash, and ask the phones for any that is missing or damaged")
    .action(async () => {
      const verified = await withStorage(existing(settings()), (library) =>
        verify(library, progress('Checking takes')),
      );
      report(verified);
      if (verified.lost.length > 0) throw new UsageError('Some audio is missing or damaged.');
    });

  program
    .command('backup <folder>')
    .description('copy the database and all audio into a folder, or bring an earlier backup there up to date')
    .action(async (folder: string) => {
      const { takes, bytes, failed } = await backUp(settings(), folder, progress);
      print(`${folder} holds the database and ${takes} takes (${(bytes / 1e6).toFixed(1)} MB).`);
      for (const media of failed) print(`not copied: ${keyOf(media)}`);
      if (failed.length > 0) throw new UsageError('Some audio is missing or damaged here. Run "obt verify".');
    });

  program
    .command('restore <folder>')
    .description('put a backup in place of the database; phones then send what it lacks')
    .action(async (folder: string) => {
      const { keptAs, ...verified } = await restore(settings(), folder, progress);
      report(verified);
      if (keptAs) print(`The database that was here is kept as ${keptAs}.`);
      print('Restored. Every invite and sign-in link is shut, so make new ones.');
    });

  program
    .command('move')
    .description('copy this installation to the PostgreSQL database and the bucket that the settings name')
    .action(async () => {
      const { takes } = await move(settings(), progress);
      print(`Moved, with ${takes} takes. Start the server with these settings. The data folder is as it was.`);
    });
}
