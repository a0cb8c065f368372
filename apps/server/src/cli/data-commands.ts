import type { Command } from 'commander';
import { backUp, restore } from '../backup/folder';
import { mediaIn, openData, requireData } from '../data-folder';
import { UsageError } from '../errors';
import { keyOf } from '../media/library';
import { verify, type Verified } from '../media/verify';
import { progress } from './progress';

export function addDataCommands(program: Command, dataDir: () => string, print: (line: string) => void): void {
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
      requireData(dataDir());
      const db = await openData(dataDir());
      const library = { db, media: mediaIn(dataDir()), clock: Date.now };
      const verified = await verify(library, progress('Checking takes')).finally(() => db.destroy());
      report(verified);
      if (verified.lost.length > 0) throw new UsageError('Some audio is missing or damaged.');
    });

  program
    .command('backup <folder>')
    .description('copy the database and all audio into a folder, or bring an earlier backup there up to date')
    .action(async (folder: string) => {
      const { takes, bytes, failed } = await backUp(dataDir(), folder, progress);
      print(`${folder} holds the database and ${takes} takes (${(bytes / 1e6).toFixed(1)} MB).`);
      for (const media of failed) print(`not copied: ${keyOf(media)}`);
      if (failed.length > 0) throw new UsageError('Some audio is missing or damaged here. Run "obt verify".');
    });

  program
    .command('restore <folder>')
    .description('put a backup in place of the database; phones then send what it lacks')
    .action(async (folder: string) => {
      const { keptAs, ...verified } = await restore(dataDir(), folder, progress);
      report(verified);
      if (keptAs) print(`The database that was here is kept as ${keptAs}.`);
      print('Restored. Every invite and sign-in link is shut, so make new ones.');
    });
}
