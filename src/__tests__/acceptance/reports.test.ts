import { launch, phone, pick, prepare, relaunch, screen, tap, wait } from '../support/app';
import { LIGHT_DIARY } from '../support/reportSamples';

const openReports = () => launch({ pro: true, path: '/reports', records: LIGHT_DIARY });
const printed = () => JSON.parse(String(phone.storage.disk.shared.at(-1)?.bytes));
const marchKey = () => [...phone.storage.values.keys()].find((key) => key.endsWith('2027-03'))!;

test('check 10: the headache PDF has the three periods and + marks, with the appointment on page 1', async () => {
  await openReports();
  await tap('Headache');
  expect(screen.getByText('Thursday 18 March 2027, 10:30, Neurology, City Hospital')).toBeOnTheScreen();
  await tap('Next page');
  expect(screen.getByText('Morning: +++')).toBeOnTheScreen();
  // Tuesday night's own mark carries on into Wednesday.
  expect(screen.getByText('Morning: +')).toBeOnTheScreen();

  await tap('Share PDF');
  const { shared, files } = phone.storage.disk;
  expect(shared).toMatchObject([{ name: 'headache-report-2027-03-10.pdf', mimeType: 'application/pdf' }]);
  expect(files.has('file:///cache/Print/printed.pdf')).toBe(false);
  expect(printed()).toMatchObject({ width: 595, height: 842 });
  const [, first, second] = printed()
    .html.replace(/<(?!section)[^>]*>/g, ' ')
    .split('<section');
  expect(first).toMatch(/18 March 2027, 10:30, Neurology, City Hospital[^]*Should I change my preventive\?/);
  expect(second).toMatch(/Morning +Afternoon +Night[^]*Tue 2 Mar +\+\+\+ +\+\+\+ +\+ /);
});

test('one switch leaves the notes out', async () => {
  await openReports();
  await tap('Headache', 'Share PDF');
  expect(printed().html).toContain('quoted');
  await wait(1000);
  await tap('Include notes', 'Share PDF');
  expect(printed().html).not.toContain('quoted');
});

test('the paper is Letter in the United States, whatever the language', async () => {
  phone.zone = 'America/Chicago';
  await openReports();
  await tap('Share PDF');
  expect(printed()).toMatchObject({ width: 612, height: 792 });
});

test('chosen dates are kept exactly, and backward or future ones are refused', async () => {
  await openReports();
  await tap('4 weeks', 'Choose dates');
  expect(screen.getByText('11 Feb – 10 Mar 2027 (28 days)')).toBeOnTheScreen();
  await pick('To day', '11');
  expect(screen.getByText('The last day is in the future.')).toBeOnTheScreen();
  await pick('To month', 'Jan');
  expect(screen.getByText('The last day is before the first.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share PDF')).toBeNull();
});

test('no report is made while a month cannot be read', async () => {
  const dailyLogs = [...LIGHT_DIARY.dailyLogs, { date: '2026-12-20', stress: 1 as const }];
  await launch({ pro: true, records: { ...LIGHT_DIARY, dailyLogs } });
  phone.storage.fail((operation, key) => operation === 'get' && key.endsWith('2026-12'));
  await tap('Insights', 'Reports');
  expect(screen.getByText(/^Could not read the records of December 2026/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Share PDF')).toBeNull();
  phone.storage.before = undefined;
  await tap('Retry', 'Share PDF');
  expect(phone.storage.disk.shared).toHaveLength(1);
});

test('a report from a damaged diary says so on page 1', async () => {
  await prepare({ pro: true, records: LIGHT_DIARY });
  phone.storage.values.set(marchKey(), '{"episodes":[');
  await relaunch({ path: '/reports' });
  await tap('Share PDF');
  expect(printed().html.split('<section')[1]).toContain('Part of the records of March 2027 is damaged');
});

test('a PDF that cannot be made says so, and can be tried again', async () => {
  await openReports();
  phone.storage.disk.full = true;
  await tap('Share PDF');
  expect(screen.getByText(/^The PDF could not be made/)).toBeOnTheScreen();
  phone.storage.disk.full = false;
  await tap('Share PDF');
  expect(phone.storage.disk.shared).toHaveLength(1);
});
