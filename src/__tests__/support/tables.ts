import { unparse } from 'papaparse';

/** A spreadsheet with most kinds of column. */
export const TABLE = [
  ['Date', 'Start', 'End', 'Length (min)', 'Type', 'Pain (0-10)', 'Medicine', 'Symptoms', 'Sleep', 'Notes'],
  [
    '2027-01-14',
    '14:30',
    '18:00',
    '',
    'Migraine',
    '7',
    'Sumatriptan 50mg',
    'photophobia, Hiccups',
    '',
    'Café, "loud"',
  ],
  ['2027-02-03', '08:05', '', '1.5', 'Dizzy spell', '3', '', 'spinning', '6', ''],
  ['2027-02-25', '23:10', '01:00', '', 'Headache', '', 'Grandma’s drops', '', '', 'two\nlines'],
];

/** It asks for the kind and the order of day and month, and has a medicine of no known type and a wrong row. */
export const DOUBTFUL_TABLE = [
  'Date;Time;Length;How bad (0-10);Medicine;Notes',
  '01.02.2027;7:15;20 min;8;Vertigon;On the stairs',
  '03.02.2027;;2 h;4;;',
  'last winter;;;;;',
].join('\n');

const BUDDY_HEADERS = [
  '#,Started,Lasted,Start UTC Offset (min),End UTC Offset (min),Geohash,Attack Types,Attack Location,Pain Level',
  'Affected Activities,Potential Triggers,Symptoms,Most Bothersome Symptom,Premonitory Symptoms,Pain Positions',
  'Helpful Medication,Somewhat Helpful Medication,Unhelpful Medication,Unsure Medication',
  'Helpful Non Drug Relief Methods,Somewhat Helpful Non Drug Relief Methods,Unhelpful Non Drug Relief Methods',
  'Unsure Non Drug Relief Methods,Notes',
]
  .join()
  .split(',');

/** Attacks in Migraine Buddy's layout, each given by its English headers. */
export function buddyTable(attacks: Record<string, string>[], translate = (header: string) => header) {
  const rows = attacks.map((attack, index) =>
    BUDDY_HEADERS.map((header) => (header === '#' ? String(index + 1) : (attack[header] ?? ''))),
  );
  const events = [['Date', 'Time Period', 'Description', 'Notes'], ['No events', '', '', ''], []];
  return unparse([...events, BUDDY_HEADERS.map(translate), ...rows], { quotes: true });
}

export const BUDDY_ATTACK = {
  Started: '01/20/27 21:00',
  Lasted: '1d 02h 30m',
  'Start UTC Offset (min)': '-300',
  'End UTC Offset (min)': '60',
  Geohash: 'u33dc0',
  'Attack Types': 'Migraine',
  'Pain Level': '6',
  'Potential Triggers': 'Lack of sleep, Cheese',
  Symptoms: 'Sensitivity to noise',
  'Pain Positions': 'Right Temple',
  'Somewhat Helpful Medication': '0.5x Sumatriptan 100mg',
  'Unsure Medication': 'No medication',
  'Helpful Non Drug Relief Methods': 'Ice pack',
};
