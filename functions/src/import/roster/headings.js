import { foldText } from '../../../../domain/typing/fold-text.js';

// Headings by field, in three tiers. Where two columns could be one field, as MRN and Member ID, the earlier tier wins.
const CERTAIN = {
  recordNo: 'record number, record no, record, mrn, medical record number, número de expediente, expediente',
  firstName: 'first name, first, given name, nombre',
  lastName: 'last name, last, family name, surname, apellido, apellidos',
  dob: 'date of birth, dob, birth date, birthday, fecha de nacimiento',
  gender: 'gender, sex, género, sexo',
  address: 'address, street address, home address, dirección',
  city: 'city, ciudad',
  state: 'state',
  zip: 'zip, zip code, postal code, código postal',
  lat: 'latitude, lat, latitud',
  lng: 'longitude, lng, lon, long, longitud',
  program: 'program, programs, program name, programa, programas',
  waiverType: 'waiver type, waiver',
  waiverId: 'waiver id, waiver number, waiver no',
  waiverStart: 'waiver start, waiver start date',
  waiverEnd: 'waiver end, waiver end date',
  payer: 'payer, payor, payer name, pagador',
  authorizationNo: `authorization number, authorization no, authorization id, auth #, auth no, auth id, pa #, pa no,
    prior authorization number, prior auth #, número de autorización`,
  serviceCode: 'service code, procedure code, billing code, hcpcs, hcpcs code, código de servicio',
  modifiers: `modifier, modifiers, modifier 1, modifier 2, modifier 3, modifier 4, mod, mod 1, mod 2, mod 3, mod 4, modificador,
    modificadores`,
  firstDay: 'first day, authorization start, authorization start date, auth start, auth start date, primer día',
  lastDay: 'last day, authorization end, authorization end date, auth end, auth end date, último día',
  totalUnits: 'units in all, total units, total authorized units, total units authorized, unidades en total',
  weeklyUnits: 'units a week, units per week, units/week, weekly units, weekly limit, unidades por semana',
  authorizationStatus: 'authorization status, auth status',
};
const LIKELY = {
  recordNo: `client id, client #, client no, patient id, patient #, patient no, mr #, medical record, medical record no,
    chart #, chart no`,
  firstName: 'fname, name first, legal first name, nombres',
  lastName: 'lname, name last, legal last name',
  fullName: `name, full name, last first, last first mi, last first middle, last name first name, nombre completo,
    nombre del cliente, nombre del paciente`,
  clientStatus: 'client status, patient status, member status, enrollment status',
  address: 'address 1, address line 1, street, street 1, street address 1, service address, domicilio',
  address2: 'address 2, address line 2, street 2, street address 2, apt, apartment',
  city: 'town',
  allergies: 'allergies, allergy, known allergies, allergy list, alergias',
  drugAllergies: 'drug allergies, medication allergies, med allergies',
  otherAllergies: 'other allergies, food allergies, environmental allergies',
  drugName: 'medication, medication name, med, med name, medicine, drug, drug name, medicamento',
  strength: 'strength, concentración',
  form: 'form, dosage form, dose form',
  dose: 'dose, dosage, dosis',
  unit: 'unit, units, dose unit, unidad',
  route: 'route, vía',
  frequency: 'frequency, freq, how often, schedule, frecuencia',
  times: 'time, times, admin time, admin times, time of day, horario',
  prn: 'prn, as needed',
  directions: 'directions, instructions, special instructions, sig, notes, comments, instrucciones, indicaciones',
  startDate: 'start, start date, date started, fecha de inicio',
  endDate: 'end, end date, stop date, dc date, discontinue date, discontinued date, date discontinued, fecha de fin',
  prescriber: 'prescriber, prescribed by, prescribing physician, ordering physician, prescriptor',
  purpose: 'purpose, reason, indication, motivo',
  status: 'status, active, order status, medication status',
  payer: 'insurance, insurer, health plan, mco, funding source',
  authorizationNo: 'authorization, auth, prior authorization, prior auth, autorización',
  serviceCode: 'code, procedure, código',
  firstDay: 'from, from date, begin date, effective date, desde',
  lastDay: 'to, to date, through, thru, through date, expiration date, hasta',
  units: 'authorized units, units authorized, approved units, units approved, max units, unidades',
  unitsPer: 'period, units per, limit type, periodo',
};
const POSSIBLE = {
  recordNo: `member id, member #, participant id, participant #, consumer id, consumer #, resident id, resident #,
    individual id, recipient id, case #`,
  fullName: 'client, patient, member, participant, consumer, resident, individual, cliente, paciente',
  drugName: 'medications, meds, medicamentos',
  prescriber: 'physician, doctor, médico',
  serviceCode: 'service, servicio',
};

const TIERS = [CERTAIN, LIKELY, POSSIBLE];

export const LIKELY_TIER = TIERS.indexOf(LIKELY);

const ABOUT_A_CLIENT = /^(client|patient|pt|member|participant|consumer|resident|individual|recipient)('s)?/;

// "Date_of_Birth" and "DATE OF BIRTH*" are one heading.
const keyOf = (folded) => folded.replace('#', 'number').replace(/[^a-z0-9]/g, '');

const MEANINGS = new Map(
  TIERS.flatMap((headings, tier) =>
    Object.entries(headings).flatMap(([field, list]) =>
      list.split(',').map((heading) => [keyOf(foldText(heading)), { field, tier }]),
    ),
  ),
);

// Brackets count in "Name (Last)", and are only a remark in "Date of birth (required)".
const lookUp = (folded) => MEANINGS.get(keyOf(folded)) ?? MEANINGS.get(keyOf(folded.replace(/\([^()]*\)/g, '')));

/** What a heading means, as { field, tier }, or undefined. "Patient First Name" means the same as "First name". */
export function meaningOf(heading) {
  const folded = foldText(heading).trim();
  const bare = lookUp(folded.replace(ABOUT_A_CLIENT, ''));

  return lookUp(folded) ?? (bare && { ...bare, tier: Math.max(bare.tier, LIKELY_TIER) });
}
