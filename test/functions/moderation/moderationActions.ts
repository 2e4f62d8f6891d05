import { randomUUID } from 'node:crypto';
import type {
  CallableContract,
  RequestOf,
  ResponseOf,
} from '@kapsel/domain/common';
import {
  type CaseDecision,
  type FlagForm,
  type FlagTarget,
  getCaseId,
} from '@kapsel/domain/flags';
import type { ReportStatus } from '@kapsel/domain/machines';
import {
  decideCaseContract,
  listCasesContract,
} from '@kapsel/domain/moderation';
import { flagContentCallable } from '../../../functions/src/flags/flagContent';
import { reportMachineStatusCallable } from '../../../functions/src/machines/reportMachineStatus';
import { moderateCallable } from '../../../functions/src/moderation/moderate';
import { buildMachine } from '../../factories/buildMachine';
import type { TestServer } from '../../support/functions/setUpServer';
import { createPackageActions } from '../packages/packageActions';

type User = { id: string };

/** The package shorthands, and those for flagging and moderating. */
export function createModerationActions(server: TestServer) {
  const packageActions = createPackageActions(server);
  const actions = {
    ...packageActions,
    createModerator: (displayName = 'Marta') =>
      server.createUser({ displayName, isModerator: true }),
    callOperation: <Contract extends CallableContract>(
      caller: User | null,
      { name }: Contract,
      input: RequestOf<Contract>,
    ) =>
      server.call(moderateCallable, caller, {
        operation: name,
        input,
      }) as Promise<ResponseOf<Contract>>,
    async listTargetIds(moderator: User, filter: 'queued' | 'hidden') {
      const page = await actions.callOperation(moderator, listCasesContract, {
        filter,
        cursor: null,
      });
      return page.items.map(flagCase => flagCase.content.id);
    },
    readRevision: async (target: FlagTarget): Promise<number> =>
      (await actions.readDocument(`flagCases/${getCaseId(target)}`))?.revision,
    /** `revision` defaults to the stored one. */
    decideCase: async (
      caller: User,
      target: FlagTarget,
      decision: CaseDecision,
      revision?: number,
    ) =>
      actions.callOperation(caller, decideCaseContract, {
        target,
        decision,
        revision: revision ?? (await actions.readRevision(target)),
      }),
    flagContent: (
      caller: User,
      target: FlagTarget,
      form: Partial<FlagForm> = {},
    ) =>
      server.call(flagContentCallable, caller, {
        target,
        form: { reason: 'other', comment: 'Looks wrong', ...form },
      }),
    /** Returns the flaggers. */
    async flagAsNewUsers(target: FlagTarget, userCount: number) {
      const flaggers: User[] = [];
      while (flaggers.length < userCount) {
        const flagger = await server.createUser();
        await actions.flagContent(flagger, target);
        flaggers.push(flagger);
      }
      return flaggers;
    },
    async createFlaggedPackage(flagCount: number) {
      const scenario = await packageActions.createOpenPackage();
      const target: FlagTarget = { type: 'package', id: scenario.packageId };
      const flaggers = await actions.flagAsNewUsers(target, flagCount);
      return { ...scenario, target, flaggers };
    },
    async createMachine(fields = {}) {
      const machine = buildMachine(fields);
      await server.firestore.doc(`machines/${machine.id}`).set(machine);
      return machine;
    },
    async reportStatus(
      reporter: User,
      machineId: string,
      status: ReportStatus,
    ) {
      const reportId = randomUUID();
      await server.call(reportMachineStatusCallable, reporter, {
        reportId,
        machineId,
        status,
      });
      return { type: 'machine_report', id: reportId } as FlagTarget;
    },
    isHidden: async (packageId: string) =>
      (await packageActions.readStoredPackage(packageId)).listing?.hidden,
    readDocument: async (path: string) =>
      (await server.firestore.doc(path).get()).data(),
    async readCollection(name: string) {
      const { docs } = await server.firestore.collection(name).get();
      return docs.map(document => document.data());
    },
  };
  return actions;
}
