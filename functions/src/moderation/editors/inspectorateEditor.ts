import { isDeepStrictEqual } from 'node:util';
import { DomainError } from '@kapsel/domain/common';
import { saveInspectorateContract } from '@kapsel/domain/moderation';
import { getInspectoratesRef } from '../../inspectorates/inspectoratesRef';
import { defineCallable } from '../../runtime/defineCallable';
import { logAction } from '../actionLog';

export const saveInspectorateCallable = defineCallable(
  saveInspectorateContract,
  { access: 'moderator' },
  async ({ inspectorateId, form }, context) => {
    const { firestore } = context;
    const officeRef = getInspectoratesRef(firestore).doc(
      String(inspectorateId),
    );
    await firestore.runTransaction(async transaction => {
      const office = (await transaction.get(officeRef)).data();
      if (!office) {
        throw new DomainError(
          'not_found',
          `Inspectorate ${inspectorateId} does not exist.`,
        );
      }
      if (isDeepStrictEqual(office, { ...office, ...form })) {
        return;
      }
      const wasConfirmed = office.emailVerified && office.email === form.email;
      transaction.update(officeRef, form);
      logAction(context, transaction, {
        kind:
          form.emailVerified && !wasConfirmed
            ? 'inspectorate_confirmed'
            : 'inspectorate_edited',
        targetId: officeRef.id,
        label: `${form.name} (${form.email})`,
      });
    });
    return {};
  },
);
