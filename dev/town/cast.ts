import type { MeUpdate } from '@hereabouts/contracts';

type Character = MeUpdate & { phone: string; displayName: string };

/** They fill the busy pulse, so that it alerts as a large one does, and never act by themselves. */
const EXTRAS = {
  mei: { phone: '+447700900013', displayName: 'Mei Chen', pulseVisibility: 'alias' },
  ravi: { phone: '+447700900014', displayName: 'Ravi Kapoor', pulseVisibility: 'named' },
  zara: { phone: '+447700900015', displayName: 'Zara Malik', pulseVisibility: 'alias' },
  emil: { phone: '+447700900016', displayName: 'Emil Novak', pulseVisibility: 'alias' },
  yusuf: { phone: '+447700900017', displayName: 'Yusuf Demir', pulseVisibility: 'alias' },
  lucia: { phone: '+447700900018', displayName: 'Lucía Ferrer', pulseVisibility: 'named' },
  callum: { phone: '+447700900019', displayName: 'Callum Reid', pulseVisibility: 'alias' },
  ada: { phone: '+447700900020', displayName: 'Ada Nwosu', pulseVisibility: 'alias' },
  piotr: { phone: '+447700900021', displayName: 'Piotr Zieliński', pulseVisibility: 'alias' },
  sofie: { phone: '+447700900022', displayName: 'Sofie Madsen', pulseVisibility: 'named' },
} as const;

/** The made-up people of the demo town. Ofcom keeps 07700 900000 to 900999 for fiction. */
export const CAST = {
  maya: { phone: '+447700900001', displayName: 'Maya Okafor', pulseVisibility: 'alias' },
  jonas: { phone: '+447700900002', displayName: 'Jonas Berg', pulseVisibility: 'alias' },
  priya: { phone: '+447700900003', displayName: 'Priya Nair', pulseVisibility: 'named' },
  tomas: { phone: '+447700900004', displayName: 'Tomás Rivera', pulseVisibility: 'named' },
  hana: { phone: '+447700900005', displayName: 'Hana Sato', pulseVisibility: 'alias' },
  leo: { phone: '+447700900006', displayName: 'Leo Marchetti', pulseVisibility: 'alias' },
  amara: { phone: '+447700900007', displayName: 'Amara Diallo', pulseVisibility: 'named' },
  owen: { phone: '+447700900008', displayName: 'Owen Price', pulseVisibility: 'alias' },
  noor: { phone: '+447700900009', displayName: 'Noor Haddad', pulseVisibility: 'alias' },
  freya: { phone: '+447700900010', displayName: 'Freya Lindqvist', pulseVisibility: 'named' },
  kofi: { phone: '+447700900011', displayName: 'Kofi Mensah', pulseVisibility: 'alias' },
  ines: { phone: '+447700900012', displayName: 'Inês Carvalho', pulseVisibility: 'alias' },
  ...EXTRAS,
} as const satisfies Record<string, Character>;

export type CastName = keyof typeof CAST;

export const CAST_NAMES = Object.keys(CAST) as CastName[];

/** The first has the most to look at. */
export const TEST_LOGINS: CastName[] = ['maya', 'jonas', 'priya'];

export const MODERATOR: CastName = 'maya';

export const RESIDENTS = CAST_NAMES.filter(
  name => !TEST_LOGINS.includes(name) && !(name in EXTRAS)
);

/** Their meet cards read "New here". The others' accounts are made to look older. */
export const NEWCOMERS: CastName[] = ['maya', 'hana', 'freya'];

/** Six of the cast and two strangers, spelt as untidily as in a real address book. */
export const ADDRESS_BOOK = [
  '07700 900001',
  '+44 7700 900002',
  '+44 (0)7700 900003',
  '0044 7700 900004',
  '07700-900-005',
  '07700900010',
  '020 7946 0321',
  '+1 (202) 555-0143',
];
