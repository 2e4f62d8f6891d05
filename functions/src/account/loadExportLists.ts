import type { ExportLists } from '@kapsel/domain/account';
import {
  getPackageStatus,
  type PackageDetails,
  type PackageListing,
} from '@kapsel/domain/packages';
import type { Query } from 'firebase-admin/firestore';
import { getBlocksRef } from '../blocks/blockRefs';
import { getFlagsRef } from '../flags/flagCollections';
import { getMessagesRef } from '../messages/messagesRef';
import { getModerationLogRef } from '../moderation/moderationCollections';
import { getInboxRef } from '../notifications/inboxRefs';
import {
  getHistoryRef,
  getListingsRef,
  getPackageRefs,
  getReservationsRef,
} from '../packages/store/packageRefs';
import type { ServerContext } from '../runtime/serverContext';
import { getContributionQueries } from './contributionQueries';

interface ExportScope extends ServerContext {
  userId: string;
  readLimit: number;
}

async function readList<Document>(
  { readLimit }: ExportScope,
  query: Query<Document>,
): Promise<Document[]> {
  const { docs } = await query.limit(readLimit).get();
  return docs.map(snapshot => snapshot.data());
}

function applyCurrentStatus(listing: PackageListing, now: number) {
  return { ...listing, status: getPackageStatus(listing, now) };
}

async function loadPostedPackages(scope: ExportScope) {
  const { firestore, userId, now } = scope;
  const listings = await readList(
    scope,
    getListingsRef(firestore)
      .where('giverId', '==', userId)
      .orderBy('createdAt', 'desc'),
  );
  if (listings.length === 0) {
    return [];
  }
  const details = await firestore.getAll(
    ...listings.map(({ id }) => getPackageRefs(firestore, id).details),
  );
  return listings.map((listing, index) => ({
    ...applyCurrentStatus(listing, now),
    details: (details[index]?.data() as PackageDetails | undefined) ?? null,
  }));
}

async function loadPackageLists(scope: ExportScope) {
  const { firestore, userId, now } = scope;
  const reservations = await readList(
    scope,
    getReservationsRef(firestore, userId).orderBy('listing.reservedAt', 'desc'),
  );
  const history = (await getHistoryRef(firestore, userId).get()).data();
  return {
    postedPackages: await loadPostedPackages(scope),
    reservedPackages: reservations.map(({ listing }) =>
      applyCurrentStatus(listing, now),
    ),
    recentReservations: Object.values(history?.entriesById ?? {}),
  };
}

async function loadContributionLists(scope: ExportScope) {
  const queries = getContributionQueries(scope.firestore, scope.userId);
  const authors = await queries.machineAuthors.limit(scope.readLimit).get();
  return {
    returnLogs: await readList(
      scope,
      queries.returnLogs.orderBy('createdAt', 'desc'),
    ),
    addedMachineIds: authors.docs.map(({ id }) => id),
    machineReports: await readList(scope, queries.machineVotes),
    productSuggestions: await readList(scope, queries.productSuggestions),
  };
}

async function loadCommunicationLists(scope: ExportScope) {
  const { firestore, userId } = scope;
  const messages = await readList(
    scope,
    getMessagesRef(firestore).where('senderId', '==', userId),
  );
  return {
    sentMessages: messages.sort(
      (first, second) => first.createdAt - second.createdAt,
    ),
    notifications: await readList(scope, getInboxRef(firestore, userId)),
    blocks: await readList(scope, getBlocksRef(firestore, userId)),
    flags: await readList(
      scope,
      getFlagsRef(firestore).where('userId', '==', userId),
    ),
    moderationDecisions: await readList(
      scope,
      getModerationLogRef(firestore).where('subjectId', '==', userId),
    ),
  };
}

/** The entries still hold other users' fields, which `accountExportSchema` drops. */
export async function loadExportLists(
  scope: ExportScope,
): Promise<ExportLists> {
  const [packages, contributions, communication] = await Promise.all([
    loadPackageLists(scope),
    loadContributionLists(scope),
    loadCommunicationLists(scope),
  ]);
  return { ...packages, ...contributions, ...communication };
}
