import { AdministrationScreen } from '#src/app/medications/administration.jsx';
import { AsNeededDayScreen } from '#src/app/medications/as-needed-day.jsx';
import { ChecklistScreen } from '#src/app/medications/checklist.jsx';
import { ClientMedicationsScreen } from '#src/app/medications/client-medications.jsx';
import { DoseScreen } from '#src/app/medications/dose.jsx';
import { DoseEditorScreen } from '#src/app/medications/dose-editor.jsx';
import { DoseListScreen } from '#src/app/medications/dose-list.jsx';
import { FollowUpScreen } from '#src/app/medications/follow-up.jsx';
import { MonthGridScreen } from '#src/app/medications/month-grid.jsx';
import { OmissionScreen } from '#src/app/medications/omission.jsx';
import { PatchRemovalScreen } from '#src/app/medications/patch-removal.jsx';
import { RoundScreen } from '#src/app/medications/round.jsx';
import { unlessTooOld } from '#src/components/versions/update-needed.jsx';
import { useRoundAttention } from '#src/medications/use-dose-figures.js';
import { routes } from '#src/navigation/routes.js';

export const medicationsScreens = [
  {
    name: routes.round,
    component: unlessTooOld(RoundScreen),
    tab: { icon: 'pill', labelKey: 'medications:tab', useAttention: useRoundAttention },
  },
  {
    name: routes.clientMedications,
    component: unlessTooOld(ClientMedicationsScreen, { headerless: true }),
    profileTab: { icon: 'pill', labelKey: 'medications:tab' },
  },
  { name: routes.asNeededDay, component: unlessTooOld(AsNeededDayScreen) },
  { name: routes.doseList, component: unlessTooOld(DoseListScreen) },
  { name: routes.checklist, component: unlessTooOld(ChecklistScreen) },
  { name: routes.administration, component: unlessTooOld(AdministrationScreen) },
  { name: routes.omission, component: unlessTooOld(OmissionScreen) },
  { name: routes.dose, component: DoseScreen },
  { name: routes.doseEditor, component: unlessTooOld(DoseEditorScreen) },
  { name: routes.followUp, component: FollowUpScreen },
  { name: routes.patchRemoval, component: PatchRemovalScreen },
  { name: routes.monthGrid, component: unlessTooOld(MonthGridScreen), fullWidth: true },
];
