import { SignatureScreen } from '#src/app/signatures/signature.jsx';
import { routes } from '#src/navigation/routes.js';

export const signaturesScreens = [{ name: routes.signature, component: SignatureScreen }];
