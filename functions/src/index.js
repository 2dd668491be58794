import { initializeApp } from 'firebase-admin/app';

initializeApp();

export { beginSignIn, exchangeFhirCode } from './sign-in/callables.js';
