import { parseArgs } from 'node:util';
import { machineKindSchema } from '@kapsel/domain/machines';
import { loadGazetteer } from '../../functions/src/geocoding/loadGazetteer';
import { CommandError } from '../shared/CommandError';
import { runCommand } from '../shared/runCommand';
import { IMPORT_OPTIONS, runImport } from '../shared/runImport';
import { parseMachineFile } from './parseMachineFile';

const USAGE =
  'Usage: npm run machines:import -- <file> (--project <id> | --dry-run) [--encoding <name>] [--default-kind rvm|manual] [--include-small-shops]';

runCommand(async () => {
  const commandArguments = parseArgs({
    allowPositionals: true,
    options: {
      ...IMPORT_OPTIONS,
      'default-kind': { type: 'string', default: 'manual' },
      'include-small-shops': { type: 'boolean', default: false },
    },
  });
  const { values } = commandArguments;
  const { data: defaultKind } = machineKindSchema.safeParse(
    values['default-kind'],
  );
  if (!defaultKind) {
    throw new CommandError(
      `--default-kind "${values['default-kind']}" is not rvm or manual.`,
    );
  }
  const options = {
    defaultKind,
    includesSmallShops: values['include-small-shops'],
  };
  const gazetteer = await loadGazetteer();

  return runImport(commandArguments, {
    usage: USAGE,
    parse: text => parseMachineFile(text, gazetteer, options),
    async save(...saveArguments) {
      // It loads the Admin SDK, which a dry run does not need.
      const { saveMachines } = await import('./saveMachines');
      return saveMachines(...saveArguments);
    },
  });
});
