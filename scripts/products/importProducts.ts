import { parseArgs } from 'node:util';
import { runCommand } from '../shared/runCommand';
import { IMPORT_OPTIONS, runImport } from '../shared/runImport';
import { parseProductFile } from './parseProductFile';
import { saveProducts } from './saveProducts';

const USAGE =
  'Usage: npm run products:import -- <file> (--project <id> | --dry-run) [--encoding <name>] [--allow-invalid-check-digit] [--override-moderators]';

runCommand(async () => {
  const commandArguments = parseArgs({
    allowPositionals: true,
    options: {
      ...IMPORT_OPTIONS,
      'allow-invalid-check-digit': { type: 'boolean', default: false },
      'override-moderators': { type: 'boolean', default: false },
    },
  });
  const options = {
    allowsInvalidCheckDigit:
      commandArguments.values['allow-invalid-check-digit'],
  };
  return runImport(commandArguments, {
    usage: USAGE,
    parse: text => parseProductFile(text, options),
    async save(firestore, products, reportProgress) {
      const { counts, keptBarcodes } = await saveProducts(firestore, products, {
        overridesModerators: commandArguments.values['override-moderators'],
        reportProgress,
      });
      for (const barcode of keptBarcodes) {
        console.error(
          `Kept ${barcode} as a moderator edited or removed it. Pass --override-moderators to apply the file's row.`,
        );
      }
      return { ...counts, kept: keptBarcodes.length };
    },
  });
});
