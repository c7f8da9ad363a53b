import {browserSqlite, saveDatabases} from './browserSqlite';
import {registerPreview} from './registerPreview';

// End-to-end tests call this before they reload the page to simulate a restart.
Object.assign(window, {saveDatabases});

registerPreview(browserSqlite);
