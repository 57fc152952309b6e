import { ADMINISTRATOR, ENGINEER, NURSE, WARD_APPROVER } from '../support/accounts';
import { openFromMe } from '../support/administration';
import { getButton, getText, openTab } from '../support/app';
import { getPump } from '../support/assets';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import {
  addEngineers,
  createTicket,
  openTicket,
  pressCardButton,
  REPAIR,
} from '../support/tickets';

const LARGE_REPAIR = {
  ...REPAIR,
  workDone:
    'Replaced the drive assembly and every pressure transducer, then repeated the flow, occlusion and electrical safety tests.',
  laborHours: '1250.50',
  parts: [
    {
      name: 'Non-magnetic peristaltic drive assembly with encoder',
      qty: 120,
      unitCost: '987654.32',
    },
  ],
};

test('long names and large amounts', async ({ openApp, connectApi }) => {
  const api = await connectApi(ADMINISTRATOR);
  const { user: nurse } = await connectApi(NURSE);
  const { id, version, departmentId } = await getPump(api);
  await api.patch(`/assets/${id}`, {
    version,
    name: 'Magnetic resonance conditional volumetric infusion workstation',
    location: 'Electrophysiology laboratory, preparation room 2',
  });
  await api.patch(`/departments/${departmentId}`, {
    name: 'Paediatric Cardiothoracic Intensive Care Unit',
  });
  await api.patch(`/users/${nurse.id}`, { name: 'Maria-Magdalena Featherstonehaugh' });
  const ticket = await createTicket(connectApi, 'awaiting_approval', LARGE_REPAIR);

  const page = await openApp(WARD_APPROVER);
  await captureScreen(page, 'extremes/messages');
  await openTicket(page, ticket);
  await captureScreen(page, 'extremes/ticket', 'Timeline');
  await getText(page, /^Repair record$/).evaluate((title) => title.scrollIntoView());
  await captureScreen(page, 'extremes/ticket-costs');
  await getButton(page, 'Back').click();
  await openTab(page, 'Report');
  await captureScreen(page, 'extremes/report', 'Cost is over the limit');
  await openFromMe(page, 'My approvals');
  await captureScreen(page, 'extremes/approvals', 'Repair cost');
});

test('200 engineers', async ({ openApp, connectApi }) => {
  await addEngineers(await connectApi(ADMINISTRATOR), 200);
  const page = await openApp(ADMINISTRATOR);
  await pressCardButton(page, 'Defibrillator', 'Dispatch');
  await captureScreen(page, 'extremes/dispatch', 'Find another engineer');
  await getButton(page, 'Find another engineer').click();
  await captureScreen(page, 'extremes/engineer-picker', 'Choose an engineer');
  await page.getByRole('searchbox').fill('nobody');
  await captureScreen(page, 'extremes/engineer-picker-no-matches', 'No matching engineers');

  const engineerPage = await openApp(ENGINEER);
  await openTicket(engineerPage, 'Ultrasound scanner');
  await getButton(engineerPage, 'Transfer').click();
  await getButton(engineerPage, 'Find another engineer').click();
  await engineerPage.getByRole('searchbox').fill('priya');
  await engineerPage.getByRole('radio', { name: 'Priya Nair' }).click();
  await captureScreen(engineerPage, 'extremes/transfer');
});
