import {defineQuery} from '../query';

export const BUSINESS_QUERIES = {
  membersByRole: defineQuery({collection: 'members', filterFields: ['role', 'active'], orderBy: [], direction: 'asc'}),
};
