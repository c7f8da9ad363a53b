import {randomUUID} from 'node:crypto';

import {type Business, type CollectionName, type Records, type Role} from '@cratewell/domain';

import {getAccounts, getBusinessReference} from '../../functions/src/firebaseAdmin';
import {readAllRecords} from '../../functions/src/firestoreQuery';
import {provisionBusiness} from '../../functions/src/team/provisionBusiness';
import {ApiClient, TEST_PASSWORD} from './ApiClient';

function createEmail(role: Role): string {
  return `${role}-${randomUUID()}@test.example`;
}

async function signInWithTestPassword(userId: string, email: string): Promise<ApiClient> {
  await getAccounts().updateUser(userId, {password: TEST_PASSWORD});
  return ApiClient.signIn(email);
}

/** A business in the emulators. It is written only through the real callables; its reads bypass the rules. */
export class EmulatorBusiness {
  private constructor(
    readonly businessId: string,
    /** The first warehouse. */
    readonly warehouseId: string,
    readonly admin: ApiClient,
  ) {}

  static async create(options: Partial<Parameters<typeof provisionBusiness>[0]> = {}): Promise<EmulatorBusiness> {
    const input = {
      name: 'Test Wholesale',
      currency: 'USD',
      timeZone: 'UTC',
      adminEmail: createEmail('admin'),
      ...options,
    };
    const {businessId, warehouseId, userId} = await provisionBusiness(input);
    return new EmulatorBusiness(businessId, warehouseId, await signInWithTestPassword(userId, input.adminEmail));
  }

  /** Invites a member, gives them `TEST_PASSWORD` and signs them in. */
  async addMember(
    role: Role,
    options: {email?: string; name?: string; warehouseIds?: string[]} = {},
  ): Promise<ApiClient> {
    const request = {role, email: createEmail(role), ...options};
    const {userId} = await this.admin.call('inviteMember', request);
    return signInWithTestPassword(userId, request.email);
  }

  async getBusiness(): Promise<Business> {
    return (await getBusinessReference(this.businessId).get()).data() as Business;
  }

  async getRecord<Collection extends CollectionName>(collection: Collection, id: string): Promise<Records[Collection]> {
    const snapshot = await getBusinessReference(this.businessId).collection(collection).doc(id).get();
    if (!snapshot.exists) {
      throw new Error(`${collection}/${id} does not exist.`);
    }
    return snapshot.data() as Records[Collection];
  }

  listRecords<Collection extends CollectionName>(collection: Collection): Promise<Records[Collection][]> {
    return readAllRecords(this.businessId, collection);
  }
}
