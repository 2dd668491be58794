import { AuthorizationEditorScreen } from '#src/app/authorizations/authorization-editor.jsx';
import { AuthorizationsScreen } from '#src/app/authorizations/authorizations.jsx';
import { ServiceRuleEditorScreen } from '#src/app/authorizations/service-rule-editor.jsx';
import { routes } from '#src/navigation/routes.js';

export const authorizationsScreens = [
  { name: routes.authorizations, component: AuthorizationsScreen },
  { name: routes.authorizationEditor, component: AuthorizationEditorScreen, supervisorOnly: true },
  { name: routes.serviceRuleEditor, component: ServiceRuleEditorScreen, supervisorOnly: true },
];
