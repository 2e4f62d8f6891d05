import { createAdminClients } from './adminClients';
import { TEST_PROJECT_ID } from './testServices';

const admin = createAdminClients(TEST_PROJECT_ID);

afterAll(admin.close);

/** Admin access to the project that the app and the Functions emulator use. */
export const { auth: adminAuth, firestore: adminFirestore, createUser } = admin;
