/* global DESK_SETTINGS -- written in by scripts/desk/build.js */
import '#src/browser/no-eval.js';
import './desk.css';

import { startDesk } from '#src/browser/start-desk.jsx';

startDesk(DESK_SETTINGS);
