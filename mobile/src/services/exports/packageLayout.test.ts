import { createDocumentLocale } from '../documents/documentLocale';
import { buildSnapshot } from '../documents/testing/snapshotBuilders';
import {
  ATTACHMENTS_DIRECTORY,
  getDocumentStem,
  planClientPackage,
  planMonthlyPackage,
} from './packageLayout';

const locale = createDocumentLocale('en', 'EUR');

it('names a document after its client and period', () => {
  const snapshot = buildSnapshot({ period: { fromMonth: '2026-11', toMonth: '2027-01' } });

  expect(getDocumentStem(snapshot, locale)).toBe('Work summary - Bar Centrale - 2026-11_2027-01');
});

it('names the document of a job that is shared on its own after the job', () => {
  expect(getDocumentStem(buildSnapshot({ isJobShare: true }), locale)).toBe(
    'Work summary - Bar Centrale - 2027-01-08 Counter sockets',
  );
});

it.each([
  ['IMG_1.JPEG', 'image/jpeg', '2027-01-08 Counter sockets - IMG_1.jpg'],
  ['Quote 12.2026', 'application/pdf', '2027-01-08 Counter sockets - Quote 12.2026.pdf'],
  ['???.png', 'image/png', '2027-01-08 Counter sockets.png'],
])('names the attachment %j after its job and content type', (fileName, mime, expectedName) => {
  const snapshot = buildSnapshot({ jobs: [{ attachments: [{ fileName, mime }] }] });

  expect(planClientPackage(snapshot, locale).attachments[0].fileName).toBe(expectedName);
});

it('leaves 70 characters of a Windows path for the directory that the package is extracted to', () => {
  const name = 'x'.repeat(200);
  const snapshot = buildSnapshot({
    client: { name },
    jobs: [{ title: name, attachments: [{ fileName: name }] }],
  });

  const [{ directory, attachments }] = planMonthlyPackage([snapshot], locale);

  expect((directory + ATTACHMENTS_DIRECTORY + attachments[0].fileName).length).toBeLessThan(
    260 - 70,
  );
});
