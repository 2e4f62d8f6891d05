import type { PackageForm } from '@kapsel/domain/packages';
import { blockUserCallable } from '../../../functions/src/blocks/blockUser';
import { cancelPackageCallable } from '../../../functions/src/packages/cancelPackage';
import { cancelReservationCallable } from '../../../functions/src/packages/cancelReservation';
import { confirmHandoverCallable } from '../../../functions/src/packages/confirmHandover';
import { confirmPackagePresentCallable } from '../../../functions/src/packages/confirmPackagePresent';
import { editPackageCallable } from '../../../functions/src/packages/editPackage';
import { markPickedUpCallable } from '../../../functions/src/packages/markPickedUp';
import { postPackageCallable } from '../../../functions/src/packages/postPackage';
import { reportPackageMissingCallable } from '../../../functions/src/packages/reportPackageMissing';
import { reservePackageCallable } from '../../../functions/src/packages/reservePackage';
import {
  getPackageRefs,
  getReservationsRef,
} from '../../../functions/src/packages/store/packageRefs';
import { getProfileRef } from '../../../functions/src/runtime/collections';
import {
  buildPackageForm,
  buildPostRequest,
} from '../../factories/buildPackage';
import type { TestServer } from '../../support/functions/setUpServer';

type User = { id: string };

/** Shorthands for calling the package handlers and reading what they stored. */
export function createPackageActions(server: TestServer) {
  const createTransitionCall =
    (callable: typeof reservePackageCallable) =>
    (caller: User, packageId: string) =>
      server.call(callable, caller, { packageId });

  const actions = {
    /** Returns the new package's id. */
    async postPackage(
      giver: User,
      form: Partial<PackageForm> = {},
      photoBase64: string | null = null,
    ) {
      const request = buildPostRequest(form, server.clock.now);
      await server.call(postPackageCallable, giver, {
        ...request,
        photoBase64,
      });
      return request.packageId;
    },
    async postPackages(giver: User, packageCount: number) {
      const packageIds: string[] = [];
      while (packageIds.length < packageCount) {
        packageIds.push(await actions.postPackage(giver));
      }
      return packageIds;
    },
    editPackage: (
      giver: User,
      packageId: string,
      form: Partial<PackageForm> = {},
      photoBase64?: string | null,
    ) =>
      server.call(editPackageCallable, giver, {
        packageId,
        form: buildPackageForm(form, server.clock.now),
        photoBase64,
      }),
    cancelPackage: (
      giver: User,
      packageId: string,
      expectedStatus: 'open' | 'reserved' = 'reserved',
    ) =>
      server.call(cancelPackageCallable, giver, { packageId, expectedStatus }),
    reservePackage: createTransitionCall(reservePackageCallable),
    cancelReservation: createTransitionCall(cancelReservationCallable),
    markPickedUp: createTransitionCall(markPickedUpCallable),
    confirmHandover: createTransitionCall(confirmHandoverCallable),
    reportMissing: createTransitionCall(reportPackageMissingCallable),
    confirmPresent: createTransitionCall(confirmPackagePresentCallable),

    /** `reservationId` defaults to the package's latest reservation. */
    async blockUser(caller: User, packageId: string, reservationId?: string) {
      const { details } = await actions.readStoredPackage(packageId);
      return server.call(blockUserCallable, caller, {
        packageId,
        reservationId: reservationId ?? details?.lastReservationId ?? null,
      });
    },
    async createOpenPackage(photoBase64: string | null = null) {
      const [giver, collector, stranger] = await Promise.all([
        server.createUser({ displayName: 'Ola' }),
        server.createUser({ displayName: 'Bartek' }),
        server.createUser({ displayName: 'Celina' }),
      ]);
      const packageId = await actions.postPackage(giver, {}, photoBase64);
      return { giver, collector, stranger, packageId };
    },
    async createReservedPackage(photoBase64: string | null = null) {
      const scenario = await actions.createOpenPackage(photoBase64);
      await actions.reservePackage(scenario.collector, scenario.packageId);
      return scenario;
    },

    async readStoredPackage(packageId: string) {
      const refs = getPackageRefs(server.firestore, packageId);
      const [listing, details, photo, record] = await Promise.all([
        refs.listing.get(),
        refs.details.get(),
        refs.photo.get(),
        refs.record.get(),
      ]);
      return {
        listing: listing.data(),
        details: details.data(),
        photo: photo.data(),
        record: record.data(),
      };
    },
    async readReservations(collector: User) {
      const copies = await getReservationsRef(
        server.firestore,
        collector.id,
      ).get();
      return copies.docs.map(copy => copy.data());
    },
    readProfile: async (user: User) =>
      (await getProfileRef(server.firestore, user.id).get()).data(),
    getNotifiedKinds: (user: User) =>
      server.pushGateway.getPayloads(user.id).map(payload => payload.kind),
  };
  return actions;
}
