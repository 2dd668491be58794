import { passAnswerOn } from '#src/browser/browser-sign-in.js';

passAnswerOn();
