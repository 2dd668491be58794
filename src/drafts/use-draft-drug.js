import { useRecord } from '#src/hooks/use-record.js';
import { routes } from '#src/navigation/routes.js';

/**
 * The name of the drug that a draft is about, if any. The screen of a new dose or omission names an order, and that of
 * an edit or a follow-up names an entry.
 */
export function useDraftDrug(screen) {
  const { id, day, clientId, orderId } = screen?.params ?? {};
  const isOfEntry = [routes.doseEditor, routes.followUp].includes(screen?.name);
  const { record: entry } = useRecord('medAdmins', isOfEntry ? { id, day, clientId } : undefined);
  const { record: order } = useRecord('medOrders', { id: orderId, clientId });

  return (entry ?? order?.versions.at(-1))?.drugName;
}
