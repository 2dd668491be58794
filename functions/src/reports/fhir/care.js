import { hasPin } from '../../../../domain/clients/places.js';
import { presentSpan } from '../../../../domain/groups/client-visits.js';
import { isClockedIn } from '../../../../domain/visits/visit-span.js';
import { choiceTitle, labelled } from '../format.js';
import { hl7Coding, notesOf } from './bundle.js';

export const visitResources = (
  { visits, locations, programs },
  { resource, link, subject, organization, authorOf, time },
) => [
  ...locations.map((location) =>
    resource('Location', location.id, {
      status: location.archived || location.deleted ? 'inactive' : 'active',
      name: location.label,
      address: { text: location.address },
      position: hasPin(location) ? { longitude: location.lng, latitude: location.lat } : null,
    }),
  ),
  ...visits.map((visit) => {
    const { start, end } = presentSpan(visit);

    return resource('Encounter', visit.id, {
      status: isClockedIn(visit) ? 'in-progress' : 'finished',
      class: hl7Coding('v3-ActCode', 'HH'),
      type: [{ text: visit.serviceCode }],
      serviceType: { text: programs.find(({ id }) => id === visit.programId)?.name },
      subject,
      participant: [{ individual: authorOf(visit) }],
      // A clock set back can end a visit before its start, which a FHIR period does not allow.
      period: { start: time(start), end: end >= start ? time(end) : null },
      location: [{ location: link('Location', visit.locationId) }],
      serviceProvider: organization,
    });
  }),
];

export function noteResources({ notes, waiverNotes, addenda, visits }, { resource, link, subject, authorOf, time }) {
  const present = new Set([...visits, ...waiverNotes].map(({ id }) => id));
  const document = (record, kind, text, fields) =>
    resource('DocumentReference', record.id, {
      status: 'current',
      type: { text: kind },
      subject,
      date: time(record.createdAt),
      author: [authorOf(record)],
      content: [
        { attachment: { contentType: 'text/plain; charset=utf-8', data: Buffer.from(text).toString('base64') } },
      ],
      ...fields,
    });

  return [
    ...notes.map((note) => document(note, 'Care note', note.text, { category: [{ text: note.category }] })),
    ...waiverNotes.map((note) =>
      document(
        note,
        'Waiver note',
        `Service code: ${note.serviceCode}\nUnits: ${note.units}\nActivities: ${note.activities}\nResponse: ${note.response}`,
        {
          status: note.voided ? 'entered-in-error' : 'current',
          docStatus: note.voided ? 'entered-in-error' : 'final',
          authenticator: authorOf(note),
          context: present.has(note.visitId) ? { encounter: [link('Encounter', note.visitId)] } : null,
        },
      ),
    ),
    ...addenda
      .filter(({ waiverNoteId }) => waiverNoteId)
      .map((addendum) =>
        document(addendum, 'Addendum', addendum.text, {
          relatesTo: present.has(addendum.waiverNoteId)
            ? [{ code: 'appends', target: link('DocumentReference', addendum.waiverNoteId) }]
            : null,
        }),
      ),
  ];
}

export function observationResources({ incidents, goals, goalTrials }, { resource, link, subject, authorOf, time }) {
  const observation = (record, name, fields) =>
    resource('Observation', record.id, {
      status: 'final',
      code: { text: name },
      subject,
      performer: [authorOf(record)],
      ...fields,
    });

  return [
    ...incidents.map((incident) =>
      observation(incident, 'Behavior incident', {
        effectivePeriod: { start: time(incident.startAt), end: time(incident.endAt) },
        valueCodeableConcept: { text: incident.type },
        note: notesOf([
          labelled('Antecedent', incident.antecedent),
          labelled('Behavior', incident.behavior),
          labelled('Consequence', incident.consequence),
          incident.notes,
        ]),
        component: [
          { code: { text: 'Intensity, 1 to 5' }, valueInteger: incident.intensity },
          { code: { text: 'Someone was injured' }, valueBoolean: incident.injury },
        ],
      }),
    ),
    ...goals.map((goal) =>
      resource('Goal', goal.id, {
        lifecycleStatus: goal.active && !goal.deleted ? 'active' : 'cancelled',
        description: { text: goal.title },
        subject,
        target: [{ measure: { text: 'Success rate' }, detailQuantity: { value: goal.targetRate, unit: '%' } }],
        ...(goal.teachingSteps && { note: [{ text: goal.teachingSteps }] }),
      }),
    ),
    ...goalTrials.map((trial) =>
      observation(trial, 'Goal trial', {
        focus: [link('Goal', trial.goalId)],
        effectiveDateTime: time(trial.at),
        valueCodeableConcept: { text: choiceTitle(trial.result) },
      }),
    ),
  ];
}
