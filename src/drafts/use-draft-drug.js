import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/** The drug that a draft's screen is about, if any. A new dose or omission names its order, and an edit or follow-up its entry. */
export function useDraftDrug(screen) {
  const { id, day, clientId, orderId } = screen?.params ?? {};
  const isOfEntry = [routes.doseEditor, routes.followUp].includes(screen?.name);
  const { record: entry } = useRecord('medAdmins', isOfEntry ? { id, day, clientId } : undefined);
  const { record: order } = useRecord('medOrders', { id: orderId, clientId });

  return (entry ?? order?.versions.at(-1))?.drugName;
}
