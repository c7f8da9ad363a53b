import {runCommand} from '../../scripts/command';
import {buildPreview} from '../tooling/bundles';

runCommand(buildPreview);
