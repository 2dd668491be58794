// Every route name, with the params it takes. A dated record is named by its id and its day, which finds its bucket.
export const routes = {
  tabs: 'Tabs', // { screen }: one of the next five
  home: 'Home',
  clock: 'Clock',
  round: 'Round',
  roster: 'Roster',
  agency: 'Agency',

  timeHistory: 'TimeHistory', // { userId?: an id or 'all', clientId?, from?, to? }
  visit: 'Visit', // { id, day }
  timeRequest: 'TimeRequest', // { id?, requestId?, day?, known? }: see TimeRequestScreen
  openVisits: 'OpenVisits', // { userId?, tooLong? }
  timeCorrection: 'TimeCorrection', // { id, day }
  pinFromPunch: 'PinFromPunch', // { id, day } of a visit

  schedule: 'Schedule', // { day?, clientId?, workerId? }
  shift: 'Shift', // { shiftId }
  shiftEditor: 'ShiftEditor', // { shiftId, andLater? }, or for a new one { day?, clientId?, workerId? }
  shiftCover: 'ShiftCover', // { shiftId }
  myWeek: 'MyWeek',
  myShift: 'MyShift', // { shiftId, userId? }

  timeEntry: 'TimeEntry', // { id, day }
  timeEntryEditor: 'TimeEntryEditor', // { id, day }, or { start? }: some of a new entry's fields

  myPay: 'MyPay',
  payroll: 'Payroll',
  payPeriod: 'PayPeriod', // { from }: its first day
  payrollSettings: 'PayrollSettings', // { forAdp? }

  dailyAudit: 'DailyAudit',
  billing: 'Billing',
  billingSettings: 'BillingSettings',

  asNeededDay: 'AsNeededDay', // { clientId, orderId, day }
  doseList: 'DoseList', // { status: 'pending' | 'due' | 'overdue' | 'given' | 'refused', userId? }
  checklist: 'Checklist', // { clientId, day, scheduledAt }
  administration: 'Administration', // { clientId, orderId, slotId?, day?, prnReason? }
  dose: 'Dose', // { id, day, clientId }
  doseEditor: 'DoseEditor', // { id, day, clientId }
  followUp: 'FollowUp', // { id, day, clientId }: the as-needed dose
  patchRemoval: 'PatchRemoval', // { id, day, clientId }: the dose that put it on
  omission: 'Omission', // { clientId, orderId, slotId, day }
  orderEditor: 'OrderEditor', // { clientId, id? }
  orders: 'Orders', // { clientId }
  holdEditor: 'HoldEditor', // { clientId, orderId? }
  monthGrid: 'MonthGrid', // { clientId }

  client: 'Client', // { clientId, screen? }: one of the next six
  clientMedications: 'ClientMedications',
  clientNotes: 'ClientNotes',
  clientBehavior: 'ClientBehavior',
  clientGoals: 'ClientGoals', // { goalId? }: the goal to show first
  clientWaiverNotes: 'ClientWaiverNotes',
  clientVisits: 'ClientVisits',

  about: 'About', // { clientId }
  aboutEditor: 'AboutEditor', // { id, clientId }, both the client's
  hospitalSheet: 'HospitalSheet', // { clientId }
  recentIncidents: 'RecentIncidents', // { userId? }
  noteEditor: 'NoteEditor', // { clientId, id?, day? }
  incident: 'Incident', // { clientId, id, day }
  incidentEditor: 'IncidentEditor', // { clientId, id?, day? }

  supplies: 'Supplies', // { clientId }
  supply: 'Supply', // { clientId, orderId }
  supplyEditor: 'SupplyEditor', // { clientId, orderId, entryType }
  supplyEntry: 'SupplyEntry', // { clientId, id, day }
  countingEditor: 'CountingEditor', // { clientId, id } of an order
  readings: 'Readings', // { clientId }
  readingHistory: 'ReadingHistory', // { clientId, readingType }
  reading: 'Reading', // { clientId, id, day }
  readingEditor: 'ReadingEditor', // { clientId, readingType }, or { clientId, id, day }
  readingLimits: 'ReadingLimits', // { id } of a client

  emergency: 'Emergency', // { clientId }
  events: 'Events', // { clientId? }
  event: 'Event', // { entity, clientId, id, day }, from eventParams
  eventEditor: 'EventEditor', // the same, or { clientId, start? }: some of a new report's fields
  eventTold: 'EventTold', // { entity, clientId, id, day }

  group: 'Group', // { id, day } of a visit
  signature: 'Signature', // { visitId, day, clientId }
  attendanceEditor: 'AttendanceEditor', // { visitId, day, clientId, absent? }

  tasks: 'Tasks', // { clientId }
  taskEditor: 'TaskEditor', // { clientId, id? }
  visitTasks: 'VisitTasks', // { id, day } of the user's own visit, and a clientId in a group visit
  taskResult: 'TaskResult', // { clientId, id, day }

  protocols: 'Protocols', // { clientId, protocol? }
  protocolEditor: 'ProtocolEditor', // { id, clientId, protocol }: both ids are the client's
  seizureTimer: 'SeizureTimer', // { clientId, timerId? }
  goalEditor: 'GoalEditor', // { clientId, id? }
  waiverNote: 'WaiverNote', // { clientId, id, day }
  waiverNoteEditor: 'WaiverNoteEditor', // { clientId, visitId?, day? }, or { clientId, id, day } for an unsent note
  waiverAddendum: 'WaiverAddendum', // { clientId, id, day }: the note
  waiverCorrection: 'WaiverCorrection', // { clientId, id, day }: the note
  authorizations: 'Authorizations', // { clientId }
  authorizationEditor: 'AuthorizationEditor', // { clientId, id }, or { clientId, serviceCode?, day? } for a new one
  serviceRuleEditor: 'ServiceRuleEditor', // { id, code }: the program and one of its service codes

  clientEditor: 'ClientEditor', // { id? }
  locationEditor: 'LocationEditor', // { clientId, id? }
  programs: 'Programs',
  programEditor: 'ProgramEditor', // { id? }

  review: 'Review',
  reviewItem: 'ReviewItem', // { ids } of one card's items
  reviewRoutine: 'ReviewRoutine', // { topic }
  missedVisit: 'MissedVisit', // { alertId }
  missedVisits: 'MissedVisits',
  auditTrail: 'AuditTrail',

  team: 'Team',
  linkSignIn: 'LinkSignIn', // { id }, of the newcomer
  teamMember: 'TeamMember', // { id }
  memberEditor: 'MemberEditor', // { id }
  credentialEditor: 'CredentialEditor', // { userId, credentialId?, renewsId? }
  agencySettings: 'AgencySettings',

  importFile: 'ImportFile',

  reports: 'Reports', // { clientId? }
  report: 'Report', // { report, clientId? }

  settings: 'Settings',
  unsentWork: 'UnsentWork',
  removedRecord: 'RemovedRecord', // { entity, clientId, id, day }
  decisions: 'Decisions',
  drafts: 'Drafts',
};
