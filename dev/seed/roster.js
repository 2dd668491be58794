import { NO_PIN } from '#domain/clients/places.js';

import { DEFAULT_CONTROLS } from '../stand-ins/controls.js';

// Every person and street address here is invented.
export const demoPrograms = {
  personalCare: {
    name: 'Personal Care',
    serviceCodes: ['T1019', 'S5130'],
    serviceNames: [
      { code: 'T1019', name: 'Personal care' },
      { code: 'S5130', name: 'Homemaker' },
    ],
  },
  supportedLiving: {
    name: 'Supported Living',
    serviceCodes: ['T2017'],
    serviceNames: [{ code: 'T2017', name: 'Residential support' }],
  },
};

const place = (label, street, lat, lng) => ({ label, address: `${street}, Columbus, OH`, lat, lng });
const start = DEFAULT_CONTROLS.position;
const groupHome = { ...place('Larkspur group home', '1530 Larkspur Lane', 39.94871, -82.97342), placeId: 'larkspur' };

// The agency has only this location's address. `door` is where a phone there stands.
const withoutPin = ({ lat, lng, ...location }) => ({ ...location, ...NO_PIN, door: { lat, lng } });

export const demoClients = [
  {
    key: 'eleanor',
    firstName: 'Eleanor',
    lastName: 'Vance',
    dob: '1941-03-18',
    gender: 'female',
    recordNo: 'MS-1042',
    allergies: ['Penicillin'],
    waiverType: 'PASSPORT',
    waiverId: '104200871355',
    waiverDaysLeft: 19,
    programs: ['personalCare'],
    locations: [place('Home', '218 Alder Court', start.lat, start.lng)],
  },
  {
    key: 'walter',
    firstName: 'Walter',
    lastName: 'Brandt',
    dob: '1948-11-02',
    gender: 'male',
    recordNo: 'MS-1057',
    allergies: [],
    programs: ['personalCare'],
    locations: [place('Home', '74 Quarry Bend, Apt 3', 40.01893, -83.02714)],
  },
  {
    key: 'jose',
    firstName: 'José',
    lastName: 'Núñez',
    dob: '1992-06-27',
    gender: 'male',
    recordNo: 'MS-1103',
    allergies: ['Sulfa drugs', 'Latex'],
    waiverType: 'Individual Options',
    waiverId: '110300452918',
    waiverDaysLeft: 210,
    programs: ['personalCare', 'supportedLiving'],
    locations: [groupHome, place('Day center', '900 Foundry Row', 39.96455, -83.01893)],
  },
  {
    key: 'aaliyah',
    firstName: 'Aaliyah',
    lastName: 'Brooks',
    dob: '2001-09-14',
    gender: 'female',
    recordNo: 'MS-1118',
    allergies: [],
    waiverType: 'Level One',
    waiverId: '111800236704',
    waiverDaysLeft: 128,
    programs: ['supportedLiving'],
    locations: [groupHome],
  },
  {
    key: 'mei',
    firstName: 'Mei',
    lastName: 'Chen',
    dob: '1937-01-30',
    gender: 'female',
    recordNo: 'MS-1126',
    allergies: ['Codeine'],
    programs: ['personalCare'],
    locations: [
      place('Home', '3307 Heron Pond Drive', 40.05577, -83.06219),
      withoutPin(place('Daughter’s home', '52 Juniper Way', 40.08412, -83.04166)),
    ],
  },
];
