import { DEMO_POSITION } from '../../shared/demoPosition';
import type { PhoneSettings } from '../phoneSettings';
import { Choice } from './Choice';
import { Section } from './Section';
import type { Phone } from './usePhone';

const PERMISSION_LABELS = {
  granted: 'Allowed',
  requestable: 'Ask',
  blocked: 'Blocked',
};
const POSITION_LABELS = {
  [`${DEMO_POSITION.lat},${DEMO_POSITION.lng}`]: 'Powiśle',
  '50.0614,19.9372': 'Kraków',
  '52.5200,13.4050': 'Berlin',
  none: 'No fix',
};

export function SystemSection({ phone }: { phone: Phone }) {
  function renderChoice<
    Name extends Exclude<keyof PhoneSettings, 'login' | 'link'>,
  >(
    name: Name,
    label: string,
    labelsByValue: Partial<Record<PhoneSettings[Name], string>>,
  ) {
    return (
      <Choice
        label={label}
        labelsByValue={labelsByValue}
        value={phone.settings[name]}
        onChange={value => phone.controller?.updateSettings({ [name]: value })}
      />
    );
  }

  return (
    <>
      <Section icon="navigate-outline" title="Surroundings">
        {renderChoice('network', 'Network', {
          online: 'Online',
          slow: 'Slow',
          offline: 'Offline',
        })}
        {renderChoice('position', 'Position', POSITION_LABELS)}
      </Section>
      <Section icon="lock-closed-outline" title="Permissions">
        {renderChoice('location', 'Location', PERMISSION_LABELS)}
        {renderChoice('camera', 'Camera', PERMISSION_LABELS)}
        {renderChoice('notifications', 'Notifications', PERMISSION_LABELS)}
      </Section>
      <Section icon="phone-portrait-outline" title="Phone">
        {renderChoice('frame', 'Size', {
          small: 'Small',
          regular: 'Regular',
          large: 'Large',
        })}
        {renderChoice('theme', 'Appearance', { light: 'Light', dark: 'Dark' })}
        {renderChoice('textScale', 'Text size', { '1': '100%', '2': '200%' })}
        {renderChoice('mailApp', 'Mail app', {
          installed: 'Installed',
          missing: 'None',
        })}
        <Choice
          label="Language"
          labelsByValue={{ en: 'English', pl: 'Polski' }}
          value={phone.settings.language}
          onChange={language => phone.relaunchApp({ language })}
        />
      </Section>
    </>
  );
}
