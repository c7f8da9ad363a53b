export {postOp, postOps} from './operations/callables';
export {inviteMember} from './team/inviteMember';
export {approveOverride, setOverridePin} from './team/overridePins';
export {setRole} from './team/setRole';
