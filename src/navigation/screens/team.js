import { CredentialEditorScreen } from '#src/app/team/credential-editor.jsx';
import { LinkSignInScreen } from '#src/app/team/link-sign-in.jsx';
import { MemberEditorScreen } from '#src/app/team/member-editor.jsx';
import { TeamScreen } from '#src/app/team/team.jsx';
import { TeamMemberScreen } from '#src/app/team/team-member.jsx';
import { routes } from '#src/navigation/routes.js';

export const teamScreens = [
  { name: routes.team, component: TeamScreen, supervisorOnly: true },
  { name: routes.teamMember, component: TeamMemberScreen, supervisorOnly: true },
  { name: routes.memberEditor, component: MemberEditorScreen, supervisorOnly: true },
  { name: routes.credentialEditor, component: CredentialEditorScreen, supervisorOnly: true },
  { name: routes.linkSignIn, component: LinkSignInScreen, supervisorOnly: true },
];
