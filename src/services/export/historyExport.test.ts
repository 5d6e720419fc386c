import Papa from 'papaparse';

import { NEW_PASSWORD } from '@dev/simulator/credentials';
import { createSimulatedPhone } from '@dev/simulator/simulatedPhone';
import { createConfig } from '@test/fixtures/createConfig';
import { createRunStart } from '@test/fixtures/history';
import { launchServices } from '@test/fixtures/launchServices';

const PROFILE = { id: 'profile-1', name: '=Café', passwordId: null };
const LABELS = {
  headers: {
    time: 'Tijd',
    profile: 'Profiel',
    hostname: 'Hostnaam',
    mac: 'MAC',
    model: 'Model',
    firmware: 'Firmware',
    oldAddress: 'Oud adres',
    newAddress: 'Nieuw adres',
    server: 'Server',
    serverPort: 'Poort',
    status: 'Status',
  },
  statuses: { verified: 'Geverifieerd', notVerified: 'Niet geverifieerd', failed: 'Mislukt' },
};

async function exportRuns(runs, profile = null) {
  const phone = createSimulatedPhone();
  const services = await launchServices({ phone });
  await Promise.all(runs.map((run) => services.history.recordRunStart(createRunStart(run))));
  await services.historyExport.shareHistory(profile, LABELS);
  const [{ fileName, content }] = phone.sharedFiles;
  const text = new TextDecoder('utf-16le').decode(content);
  return { fileName, text, rows: Papa.parse(text, { delimiter: '\t', header: true }).data };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 14, 5, 9) });
});

it('writes a run with translated headers and status', async () => {
  const { rows } = await exportRuns([{ profile: PROFILE }]);

  expect(rows).toEqual([
    {
      Tijd: '2027-01-08 14:05:09',
      Profiel: "'=Café",
      Hostnaam: 'front-entrance',
      MAC: '02:4C:57:10:A1:3F',
      Model: 'DC-400',
      Firmware: '="3.8.2"',
      'Oud adres': '="10.20.4.50"',
      'Nieuw adres': '="10.20.4.60"',
      Server: '="10.20.0.10"',
      Poort: '8080',
      Status: 'Niet geverifieerd',
    },
  ]);
});

it('writes all runs, the oldest first', async () => {
  const { rows } = await exportRuns([{}, { profile: PROFILE }]);

  expect(rows.map((row) => row.Profiel)).toEqual(['', "'=Café"]);
});

it('writes only the runs of the chosen profile, also after it is renamed', async () => {
  const runs = [{}, { profile: PROFILE }, { profile: { ...PROFILE, id: 'profile-2' } }];

  const { rows } = await exportRuns(runs, { ...PROFILE, name: 'Renamed' });

  expect(rows).toHaveLength(1);
});

it('writes no password', async () => {
  const targetConfig = createConfig({ security: { newPassword: NEW_PASSWORD } });

  const { text } = await exportRuns([{ targetConfig, hasNewPassword: true }]);

  expect(text).not.toContain(NEW_PASSWORD);
});

it.each([
  [null, 'latchwire-history-2027-01-08.csv'],
  [{ name: '../Café: Noord/2' }, 'latchwire-cafe-noord-2-2027-01-08.csv'],
  [{ name: '門' }, 'latchwire-2027-01-08.csv'],
])('names the file for the profile %j %s', async (profile, expected) => {
  const { fileName } = await exportRuns([], profile);

  expect(fileName).toBe(expected);
});
