import {defineQuery} from '../query';

export const BUSINESS_QUERIES = {
  membersByRole: defineQuery({collection: 'members', filterFields: ['role', 'active'], orderBy: [], direction: 'asc'}),
  membersByEmail: defineQuery({collection: 'members', filterFields: ['email'], orderBy: [], direction: 'asc'}),
  expenses: defineQuery({
    collection: 'expenses',
    filterFields: ['status', 'category', 'method'],
    orderBy: ['date', 'createdAt'],
    direction: 'desc',
  }),
  auditEvents: defineQuery({
    collection: 'auditEvents',
    filterFields: ['type', 'userId', 'subjectId'],
    orderBy: ['createdAt'],
    direction: 'desc',
  }),
  writeOffCosts: defineQuery({
    collection: 'documentCosts',
    filterFields: ['isWriteOff'],
    orderBy: ['date'],
    direction: 'desc',
  }),
  dailyTotals: defineQuery({collection: 'dailyTotals', filterFields: [], orderBy: ['date'], direction: 'asc'}),
  monthlyBreakdowns: defineQuery({
    collection: 'monthlyBreakdowns',
    filterFields: ['month', 'dimension', 'changeSeq'],
    orderBy: [],
    direction: 'asc',
  }),
};
