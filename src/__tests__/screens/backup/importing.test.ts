import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { unparse } from 'papaparse';
import { countRecords, noRecords } from '@/domain/records/records';
import {
  control,
  launch,
  openLink,
  phone,
  pick,
  relaunch,
  screen,
  stored,
  storedSettings,
  tap as touch,
  wait,
} from '../../support/app';
import { backupFile, inOrder } from '../../support/backups';
import { FULL } from '../../support/faultyStorage';
import { headache, medicine } from '../../support/samples';
import { BUDDY_ATTACK, DOUBTFUL_TABLE, TABLE, buddyTable } from '../../support/tables';

const OWN = headache('2027-01-14T14:30:40+01:00', { notes: 'Logged here' });
const START = {
  records: { episodes: [OWN], medications: [medicine('SUMATRIPTAN', 'triptan')] },
  path: '/settings',
};

const shows = (text: string | RegExp) => expect(screen.getByText(text)).toBeTruthy();

/** The work goes on in steps, with a frame drawn between them. */
async function tap(...names: (string | RegExp)[]) {
  for (const name of names) {
    await touch(name);
    await wait(20);
  }
}

async function choose(content: string | Uint8Array, action = 'Import records') {
  phone.storage.disk.toPick = Buffer.from(content);
  await tap(action);
}

test('a recognised file is previewed, added with one tap, taken back, and adds nothing twice', async () => {
  await launch(START);
  const before = await stored();
  await choose(buddyTable([BUDDY_ATTACK]));
  shows('2 new, 0 already here');
  expect(await stored()).toEqual(before);
  await tap('Add to my diary');
  shows('Records added');
  expect(await stored()).toMatchObject({ doses: [{ medicationId: 'SUMATRIPTAN' }], medications: [{}] });
  await tap('Undo this import');
  expect(await stored()).toEqual(before);
  await tap('Add to my diary', 'Done', 'Import records');
  shows('0 new, 2 already here');
  expect(screen.queryByText('Add to my diary')).toBeNull();
});

test('a table’s questions come first, and its columns and medicine types can be corrected', async () => {
  await launch(START);
  await choose(DOUBTFUL_TABLE);
  expect(control('Add to my diary')).toBeDisabled();
  await tap('Vertigo', '1 February 2027 and 3 February 2027');
  shows(/^Line 4: “last winter” is not a date/);
  shows(/^Wed 3 Feb, time not known/);
  await pick('Notes', 'Triggers');
  await wait(20);
  await pick('Type of Vertigon', 'Combination');
  await tap('Add to my diary');
  const { episodes, medications } = await stored();
  expect(episodes.filter(({ kind }) => kind === 'vertigo')).toMatchObject([
    { startedAt: '2027-02-01T07:15:00+01:00', triggers: ['On the stairs'] },
    { startedAt: '2027-02-03T00:00:00+01:00', timeUnknown: true },
  ]);
  expect(medications[0]).toMatchObject({ name: 'Vertigon', type: 'combination' });
});

test('an attack of the same minute is a repeat, and Undo outlasts the screen and keeps a later answer', async () => {
  await launch({ ...START, pro: true });
  await choose(unparse(TABLE));
  shows('3 new, 2 already here');
  await tap('Add to my diary', 'Done');
  const [, spell] = (await stored()).episodes;
  await openLink(`/episode/2027-02-03/${spell!.id}`);
  await tap('Nausea', /^Undo.*Import/i);
  expect((await stored()).episodes).toMatchObject([OWN, { symptoms: ['Spinning', 'Nausea'] }]);
  expect((await stored()).doses).toEqual([]);
});

test('leaving a preview, a refused file and a full store all change nothing', async () => {
  await launch(START);
  const before = inOrder(await stored());
  await choose(unparse(TABLE));
  await tap('Back');
  await choose('%PDF-1.7');
  shows(/It is a PDF/);
  await choose(unparse(TABLE), 'Choose another file');
  phone.storage.before = (operation) => {
    if (operation === 'set') throw FULL;
  };
  await tap('Add to my diary');
  shows(/could not be added.*Storage is full/);
  phone.storage.before = undefined;
  await relaunch();
  expect(inOrder(await stored())).toEqual(before);
  expect(phone.storage.disk.under('file:///cache/DocumentPicker')).toEqual([]);
});

test('a backup is merged on first launch, which then goes on', async () => {
  await launch({ fresh: true });
  await choose(backupFile({ episodes: [OWN] }));
  await tap('Add to my diary', 'Done', 'I understand', "Don't send", 'Skip', 'Vertigo');
  shows('Dizzy now');
  expect(await stored()).toEqual({ ...noRecords(), episodes: [OWN] });
});

test('Restore says what is only on this device, and can keep it', async () => {
  const older = headache('2025-05-05T10:00:00+02:00');
  await launch({ ...START, settings: { customSigns: ['Hiccups'] } });
  const settings = { mode: 'headache', customSigns: ['Sneezing'] };
  await choose(backupFile({ episodes: [older], settings }), 'Restore from backup');
  shows('1 entry on this device is not in the file.');
  await tap('Restore and keep them');
  shows('Diary restored');
  expect((await stored()).episodes).toEqual([older, OWN]);
  expect(await storedSettings()).toMatchObject({ mode: 'headache', customSigns: ['Sneezing', 'Hiccups'] });
});

const folder = process.env.IMPORT_SAMPLES;

(folder ? describe : describe.skip)('the sample files that IMPORT_SAMPLES names', () => {
  async function preview(name: string) {
    await launch({ path: '/settings' });
    await choose(readFileSync(join(folder!, name)));
  }

  async function added() {
    expect(countRecords(await stored())).toBe(0);
    await tap('Add to my diary');
    shows('Records added');
    return inOrder(await stored());
  }

  test('migraine-buddy.csv', async () => {
    await preview('migraine-buddy.csv');
    const { episodes, doses, medications } = await added();
    expect(episodes).toMatchObject([
      {
        headacheType: 'migraine',
        severity: 3,
        startedAt: '2026-10-24T22:40:00+02:00',
        endedAt: '2026-10-26T07:00:00+01:00',
        notes: expect.stringMatching(/^[^\n:]+\n[^\n:]+\n.*8\/10[^]*Dark room/),
      },
      { severity: 1, startedAt: '2026-11-03T07:05:00+01:00', endedAt: '2026-11-03T07:55:00+01:00' },
      { kind: 'headache', endUnknown: true },
    ]);
    expect(episodes[2]?.severity).toBeUndefined();
    expect(JSON.stringify(episodes)).not.toContain('zzzzzz');
    expect(
      doses.map((dose) => ({ ...dose, ...medications.find(({ id }) => id === dose.medicationId) })),
    ).toMatchObject([
      {
        name: 'Rizatriptan',
        type: 'triptan',
        amount: 2,
        strength: '5 mg',
        effect: 'good',
        episodeId: episodes[0]?.id,
      },
      { name: 'Paracetamol', effect: 'none', episodeId: episodes[0]?.id },
      { name: 'Naproxen', effect: 'partial', episodeId: episodes[2]?.id },
    ]);
  });

  test('typed-by-hand.csv', async () => {
    await preview('typed-by-hand.csv');
    shows('Which kind are these?');
    await tap('Vertigo');
    shows(/^Line 8: .* is not a date/);
    expect((await added()).episodes).toMatchObject([
      {
        kind: 'vertigo',
        startedAt: '2026-09-28T06:45:00+02:00',
        endedAt: '2026-09-28T06:45:30+02:00',
        severity: 3,
      },
      {
        startedAt: '2026-10-02T00:00:00+02:00',
        endedAt: '2026-10-02T01:30:00+02:00',
        timeUnknown: true,
        severity: 2,
      },
      { startedAt: '2026-10-05T21:30:00+02:00', endUnknown: true, notes: expect.stringMatching(/^=loud/) },
    ]);
  });

  test('day-or-month.csv', async () => {
    await preview('day-or-month.csv');
    shows('4 March 2026 and 4 May 2026');
    await tap('3 April 2026 and 5 April 2026');
    expect(await added()).toMatchObject({
      episodes: [
        { kind: 'headache', startedAt: '2026-04-03T00:00:00+02:00', timeUnknown: true },
        { kind: 'headache', startedAt: '2026-04-05T00:00:00+02:00', timeUnknown: true },
      ],
      doses: [{}],
    });
  });
});
