import { createPhoneController } from '../phoneController';
import { parsePhoneSettings } from '../phoneSettings';
import { simulateSystem } from './simulateSystem';

const phone = createPhoneController(parsePhoneSettings(window.location.search));
window.phone = phone;
simulateSystem(phone);

import('./launchApp').then(({ launchApp }) => launchApp(phone));
