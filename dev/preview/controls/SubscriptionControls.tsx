import { Section, Toggle, type ControlsProps } from '../panelParts';

export default function SubscriptionControls({ fakes }: ControlsProps) {
  const { billing } = fakes;
  return (
    <Section title="Subscription">
      <Toggle label="Status check unreachable" value={billing.isUnreachable} />
      <button onClick={() => billing.addRestorablePurchase('annual')}>
        Add a purchase to restore
      </button>
      <button onClick={billing.removePurchase}>Remove the purchase</button>
    </Section>
  );
}
