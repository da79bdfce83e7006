#!/usr/bin/env node
import { program } from 'commander';
import { version } from '@/package.json';
import { addUser, grantSubscription, listUsers, resetPassword, revokeSubscription } from './commands/accounts';
import { afterRestoreCommand, backupCommand, restoreCommand } from './commands/backup';
import { listProjectsCommand } from './commands/projects';
import { rebuildCommand } from './commands/rebuild';
import { removeProjectCommand, removeUserCommand } from './commands/removal';
import { serve } from './commands/serve';
import { readSettings, SETTINGS_HELP, type Settings } from './settings';

const withSettings =
  <Args extends unknown[]>(command: (settings: Settings, ...args: Args) => void | Promise<void>) =>
  (...args: Args): void | Promise<void> =>
    command(readSettings(process.env), ...args);

program
  .name('weekboard')
  .description('The Weekboard server, and the commands to look after it.')
  .version(version)
  .addHelpText('after', SETTINGS_HELP);

program.command('serve').description('serve the API and the web app (the default)').action(withSettings(serve));
program
  .command('backup <file>')
  .description('copy the embedded database, even while serving')
  .option('--replace', 'overwrite the file if it exists')
  .action(withSettings(backupCommand));
program
  .command('restore <file>')
  .description('put a backup in place; stop the server first')
  .option('--replace', 'set the present database aside if there is one')
  .action(withSettings(restoreCommand));
program
  .command('rebuild')
  .description('work every plan out again from its log of changes')
  .action(withSettings(rebuildCommand));
program
  .command('after-restore')
  .description('end all sessions and invites, as restore does; for use after pg_restore')
  .action(withSettings(afterRestoreCommand));
program.command('users').description('list accounts and their subscriptions').action(withSettings(listUsers));
program
  .command('add-user <email> <name>')
  .description('create an account and print its password')
  .action(withSettings(addUser));
program
  .command('reset-password <email>')
  .description('print a new password and end all sessions')
  .action(withSettings(resetPassword));
program
  .command('grant-subscription <email>')
  .description('start or renew a subscription')
  .option('--days <days>', 'how long it runs, from now', '365')
  .action(withSettings(grantSubscription));
program
  .command('end-subscription <email>')
  .description('end a subscription now')
  .action(withSettings(revokeSubscription));
program
  .command('remove-user <email>')
  .description('delete an account and the projects that it owns')
  .option('--yes', 'go ahead; without it, only say what would be deleted')
  .action(withSettings(removeUserCommand));
program
  .command('projects')
  .description('list projects, their owners and their sizes')
  .action(withSettings(listProjectsCommand));
program
  .command('remove-project <id>')
  .description('delete a project')
  .option('--yes', 'go ahead; without it, only say what would be deleted')
  .action(withSettings(removeProjectCommand));

// Not commander's default command, which would take a misspelt command for an argument of `serve`.
const args = process.argv.slice(2);
program.parseAsync(args.length > 0 ? args : ['serve'], { from: 'user' }).catch((error: Error) => {
  console.error(`weekboard: ${error.message}`);
  process.exit(1);
});
