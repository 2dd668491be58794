import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { pushChanges } from './push/push-changes.js';
export { beginSignIn, exchangeFhirCode } from './sign-in/callables.js';
