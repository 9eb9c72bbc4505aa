// Steps with attachments that the tests and the screenshot tour share.
import type { Phone } from './Phone';

export async function takePicture(phone: Phone, kind: 'photo' | 'scan' = 'photo'): Promise<void> {
  const { t } = phone;
  await phone.tapElements(
    t(`attachments.sourceAction.${kind}`),
    t('attachments.camera.shutter'),
    t('common.done'),
  );
}

export async function pickFiles(
  phone: Phone,
  contentByName: Record<string, Buffer>,
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tapElements(phone.t('attachments.sourceAction.file')),
  ]);
  await chooser.setFiles(
    Object.entries(contentByName).map(([name, buffer]) => ({ name, buffer, mimeType: '' })),
  );
}
