import { TEST_LOGINS } from '../../demo/testLogins';
import { Section, usePolledValue } from '../panelParts';

async function fetchLatestMail(): Promise<{
  recipient: string;
  text: string;
} | null> {
  return (await fetch(`${import.meta.env.BASE_URL}latest-mail`)).json();
}

export default function AccountControls() {
  const mail = usePolledValue(fetchLatestMail);
  return (
    <>
      <Section title="Test logins">
        {TEST_LOGINS.map(({ email, description }) => (
          <p key={email}>
            {email}: {description}
          </p>
        ))}
      </Section>
      <Section title="Latest mail">
        <p>{mail ? `To ${mail.recipient}: ${mail.text}` : 'None yet.'}</p>
      </Section>
    </>
  );
}
