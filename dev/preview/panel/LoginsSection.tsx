import { TEST_LOGINS } from '../../shared/testLogins';
import { Section } from './Section';
import type { Phone } from './usePhone';

export function LoginsSection({ phone }: { phone: Phone }) {
  return (
    <Section icon="people-outline" title="Test logins">
      <div className="logins">
        {TEST_LOGINS.map(({ id, name, role }) => (
          <button
            key={id}
            aria-pressed={phone.state?.userId === id}
            onClick={() => phone.relaunchApp({ login: id })}
          >
            <strong>{name}</strong>
            <small>{role}</small>
          </button>
        ))}
      </div>
      <div className="actions">
        <button onClick={() => phone.relaunchApp({ login: 'none' })}>
          Sign out
        </button>
        <button onClick={() => phone.relaunchApp()}>Reload app</button>
        <button
          onClick={() => {
            localStorage.clear();
            phone.relaunchApp();
          }}
        >
          Reinstall
        </button>
      </div>
    </Section>
  );
}
