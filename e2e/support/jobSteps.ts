// Steps in the job editor that several tests and screenshot tours share.
import type { Phone } from './Phone';

export async function startJobForNewClient(phone: Phone, clientName: string): Promise<void> {
  const { t } = phone;
  await phone.tapElements(t('common.newJob'), t('jobEditor.chooseClient'), t('clients.new'));
  await phone.fillFields({ [t('clients.name')]: clientName });
  await phone.tapElements(t('clients.add'));
  await phone.waitForSheetToClose();
}

export async function addLabour(phone: Phone, duration: string): Promise<void> {
  const { t } = phone;
  await phone.tapElements(t('jobEditor.addLabour'));
  await phone.fillFields({ [t('jobEditor.duration')]: duration });
  await confirmLine(phone);
}

export async function addMaterial(
  phone: Phone,
  line: Record<'name' | 'quantity' | 'unitCost' | 'markup', string>,
): Promise<void> {
  const { t } = phone;
  await phone.tapElements(t('jobEditor.addMaterial'));
  await phone.fillFields({
    [t('priceList.material')]: line.name,
    [t('jobEditor.quantity')]: line.quantity,
    [t('priceList.unitCost')]: line.unitCost,
    [t('priceList.markup')]: line.markup,
  });
  await confirmLine(phone);
}

export async function confirmLine(phone: Phone): Promise<void> {
  await phone.tapElements(phone.t('jobEditor.addToJob'));
  await phone.waitForSheetToClose();
}
