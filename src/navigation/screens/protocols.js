import { ProtocolEditorScreen } from '#src/app/protocols/protocol-editor.jsx';
import { ProtocolsScreen } from '#src/app/protocols/protocols.jsx';
import { SeizureTimerScreen } from '#src/app/protocols/seizure-timer.jsx';
import { routes } from '#src/navigation/routes.js';

export const protocolsScreens = [
  { name: routes.protocols, component: ProtocolsScreen },
  { name: routes.protocolEditor, component: ProtocolEditorScreen, supervisorOnly: true },
  { name: routes.seizureTimer, component: SeizureTimerScreen },
];
