#!/usr/bin/env node
import { program } from 'commander';
import { serve } from './commands/serve';
import { readSettings } from './settings';

program.name('weekboard').action(() => serve(readSettings(process.env)));

program.parseAsync().catch((error: Error) => {
  console.error(`weekboard: ${error.message}`);
  process.exit(1);
});
