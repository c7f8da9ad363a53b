export {postOp, postOps} from './operations/callables';
export {getOperationResults} from './operations/getOperationResults';
export {getReorderSuggestions} from './operations/purchasing/getReorderSuggestions';
export {dashboard} from './reports/dashboard';
export {getReport} from './reports/getReport';
export {inviteMember} from './team/inviteMember';
export {approveOverride, setOverridePin} from './team/overridePins';
export {setRole} from './team/setRole';
