import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import { FormNumberField } from '../../components/FormTextField';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import {
  createPricingDefaultsFormValues,
  pricingDefaultsFormSchema,
} from '../../forms/pricingDefaultsForm';
import { useFormatters } from '../../hooks/useFormatters';
import { useSettingsForm } from './useSettingsForm';

export function PricingDefaultsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { form, submission } = useSettingsForm(pricingDefaultsFormSchema, (settings) =>
    createPricingDefaultsFormValues(settings, formatters),
  );
  return (
    <Sheet
      title={t('settings.pricing')}
      onClose={onClose}
      hasUnsavedChanges={form.formState.isDirty}
    >
      <FormNumberField
        control={form.control}
        name="defaultRateCents"
        label={t('settings.defaultRate')}
        suffix={`${formatters.currencySymbol}/h`}
      />
      <FormNumberField
        control={form.control}
        name="defaultMarkupPct"
        label={t('settings.defaultMarkup')}
        suffix="%"
      />
      <Notice message={t('settings.pricingHint')} />
      <ActionButton
        icon={Check}
        label={t('common.save')}
        isLoading={submission.isRunning}
        onPress={() => submission.run(onClose)}
      />
    </Sheet>
  );
}
