import {requireStatus} from '../../runner/guards';
import type {OperationHandler} from '../../runner/handler';

export const resolveReviewItem: OperationHandler<'resolveReviewItem'> = {
  listReads: ({id}) => [{collection: 'reviewItems', id}],

  async run({unit}, {id}) {
    requireStatus(await unit.get('reviewItems', id), ['open']);
    unit.edit('reviewItems', id, {status: 'reviewed'});
    return {id};
  },
};
