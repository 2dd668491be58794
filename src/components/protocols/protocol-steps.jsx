import { useProtocolDoses } from '#src/protocols/use-protocol-doses.js';

import { StepList } from './step-list.jsx';

/** All of a protocol's steps. Doses that were given from the instant `since` show beside the steps that offer them. */
export function ProtocolSteps({ clientId, protocol, steps, since }) {
  return <StepList records={useProtocolDoses(clientId, protocol, { from: since })} steps={steps} />;
}
