import { useAdapters } from '@mastrino/mobile/src/hooks/useAdapters';
import { useAsyncAction } from '@mastrino/mobile/src/hooks/useAsyncAction';
import { useSessionManager } from '@mastrino/mobile/src/hooks/useSessionManager';
import { TRIAL_DURATION_MS } from '@mastrino/mobile/src/services/entitlement/trial';
import { useStore } from 'zustand';
import {
  PanelButton,
  PanelChoice,
  PanelSection,
  PanelSwitch,
  PanelText,
} from '../../preview/PanelControls';
import { OWNERSHIP_STATES, PURCHASE_OUTCOMES } from './FakeBilling';
import { previewBilling } from './previewBilling';
import { setTrialTimeLeft } from './setTrialTimeLeft';

function TrialControls() {
  const adapters = useAdapters();
  const { run: setTimeLeft } = useAsyncAction((timeLeftMs: number) =>
    setTrialTimeLeft(adapters, timeLeftMs),
  );
  return (
    <PanelSection title="Trial">
      <PanelButton label="Expire the trial" onPress={() => setTimeLeft(0)} />
      <PanelButton label="Expire the trial in 10 s" onPress={() => setTimeLeft(10_000)} />
      <PanelButton label="Restart the trial" onPress={() => setTimeLeft(TRIAL_DURATION_MS)} />
    </PanelSection>
  );
}

function StoreControls() {
  const { store } = previewBilling;
  const { ownership, purchaseOutcome, isUnreachable } = useStore(store);
  return (
    <PanelSection title="Store">
      <PanelText>Pro is {ownership}</PanelText>
      <PanelChoice
        options={OWNERSHIP_STATES}
        value={ownership}
        onChange={(value) => previewBilling.setOwnership(value)}
      />
      <PanelText>The next purchase is</PanelText>
      <PanelChoice
        options={PURCHASE_OUTCOMES}
        value={purchaseOutcome}
        onChange={(value) => store.setState({ purchaseOutcome: value })}
      />
      {ownership === 'awaiting payment' && (
        <PanelButton
          label="Settle the pending purchase"
          onPress={() => previewBilling.setOwnership('owned')}
        />
      )}
      {ownership === 'owned' && (
        <PanelButton
          label="Refund the purchase"
          onPress={() => previewBilling.setOwnership('not owned')}
        />
      )}
      <PanelSwitch
        label="Store unreachable"
        value={isUnreachable}
        onChange={(value) => store.setState({ isUnreachable: value })}
      />
    </PanelSection>
  );
}

export function BillingControls() {
  const { status } = useStore(useSessionManager().store);
  return (
    <>
      {status === 'signedIn' && <TrialControls />}
      <StoreControls />
    </>
  );
}
