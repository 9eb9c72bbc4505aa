import { startJobForNewClient } from '../support/jobSteps';
import type { Phone } from '../support/Phone';
import { setUpEnvironment } from '../support/setUpEnvironment';

const environment = setUpEnvironment();

async function openVoiceEntry(): Promise<Phone> {
  const phone = await environment.openPhone(await environment.createAccount());
  await startJobForNewClient(phone, 'Bar Centrale');
  await phone.tapElements('Voice');
  return phone;
}

it('acceptance check 4: applies dictated hours, rate and discount', async () => {
  const phone = await openVoiceEntry();
  await phone.fillFields({ 'Say or type the job': '2 ore tariffa 35 sconto 5 euro' });
  await phone.tapElements('Apply');

  await phone.expectVisible('2 h');
  expect(await phone.findField('Rate').inputValue()).toBe('35.00');
  expect(await phone.findElement('Fixed discount').isChecked()).toBe(true);
  expect(await phone.findField('Amount').inputValue()).toBe('5.00');
  expect(await phone.readTextById('job-total')).toBe('€65.00');
  expect(phone.consoleProblems).toEqual([]);
});

it('saves a job that was spoken into the microphone', async () => {
  const phone = await openVoiceEntry();
  await phone.tapElements('Start listening');
  await phone.expectVisible('call back on Monday');
  await phone.tapElements('Stop listening', 'Apply', 'Save');
  await phone.expectHidden('Save');
  await phone.restartApp();
  await phone.tapElements('Job');

  expect(await phone.readTextById('job-total')).toBe('€95.00');
  expect(await phone.findField('Notes').inputValue()).toBe('call back on Monday');
});
