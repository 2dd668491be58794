import { RemovedRecordScreen } from '#src/app/records/removed-record.jsx';
import { routes } from '#src/navigation/routes.js';

export const recordsScreens = [{ name: routes.removedRecord, component: RemovedRecordScreen }];
