import { FRAMES } from '../phoneSettings';
import { ActivitySection } from './ActivitySection';
import { InputSection } from './InputSection';
import { LoginsSection } from './LoginsSection';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';
import { SystemSection } from './SystemSection';
import { usePhone } from './usePhone';

export function Panel() {
  const phone = usePhone();
  const { width, height } = FRAMES[phone.settings.frame];

  return (
    <main data-theme={phone.settings.theme}>
      <iframe
        key={phone.launchCount}
        title="Phone"
        data-frame={phone.settings.frame}
        src={phone.path}
        width={width}
        height={height}
        onLoad={event => phone.onFrameLoad(event.currentTarget)}
      />
      <aside>
        <header>
          <h1>Kapsel preview</h1>
          <p>
            The phone app on local emulators. For a second phone, open this page
            in a private window.
          </p>
        </header>
        <div className="column">
          <LoginsSection phone={phone} />
          <SystemSection phone={phone} />
        </div>
        <div className="column">
          <MailSection />
          <NotificationsSection phone={phone} />
          <InputSection phone={phone} />
          <ActivitySection phone={phone} />
        </div>
      </aside>
    </main>
  );
}
