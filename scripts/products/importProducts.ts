import { parseArgs } from 'node:util';
import { runCommand } from '../shared/runCommand';
import { IMPORT_OPTIONS, runImport } from '../shared/runImport';
import { parseProductFile } from './parseProductFile';
import { saveProducts } from './saveProducts';

const USAGE =
  'Usage: npm run products:import -- <file> (--project <id> | --dry-run) [--encoding <name>] [--allow-invalid-check-digit]';

runCommand(async () => {
  const commandArguments = parseArgs({
    allowPositionals: true,
    options: {
      ...IMPORT_OPTIONS,
      'allow-invalid-check-digit': { type: 'boolean', default: false },
    },
  });
  const options = {
    allowsInvalidCheckDigit:
      commandArguments.values['allow-invalid-check-digit'],
  };
  return runImport(commandArguments, {
    usage: USAGE,
    parse: text => parseProductFile(text, options),
    save: saveProducts,
  });
});
