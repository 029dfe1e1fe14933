import { useRef } from 'react';
import { createRoot } from 'react-dom/client';

import type { DevControls } from './fakes/create-dev-services';
import type { FakeInstallerSettings } from './fakes/font-installer';

const INSTALLER_CHOICES = [
  { key: 'method', label: 'Install guide', options: { profile: 'iOS', file: 'Android' } },
  {
    key: 'result',
    label: 'Installer result',
    options: { ok: 'ok', cancelled: 'cancelled', error: 'error' },
  },
  {
    key: 'status',
    label: 'Font on the device',
    options: { notInstalled: 'not installed', installed: 'installed', outdated: 'outdated' },
  },
] satisfies { key: keyof FakeInstallerSettings; label: string; options: Record<string, string> }[];

/** The app runs in an iframe, so that its window has the size of a phone. */
function PhoneFrame() {
  const frameRef = useRef<HTMLIFrameElement>(null);

  function getControls(): DevControls | undefined {
    return frameRef.current?.contentWindow?.devControls;
  }

  return (
    <main className="desk">
      <div className="phone">
        <iframe
          ref={frameRef}
          title="Font Creation Studio"
          src={window.location.href}
          allow="clipboard-read; clipboard-write"
        />
      </div>
      <aside>
        <h1>Font Creation Studio</h1>
        <p>
          The mouse acts as a finger. Shared files arrive as downloads. These switches control the
          fake device.
        </p>
        <label>
          Disk is full
          <input
            type="checkbox"
            onChange={(event) => getControls()?.setDiskFull(event.target.checked)}
          />
        </label>
        <label>
          Loading fails
          <input
            type="checkbox"
            onChange={(event) => getControls()?.setLoadFailing(event.target.checked)}
          />
        </label>
        {INSTALLER_CHOICES.map(({ key, label, options }) => (
          <label key={key}>
            {label}
            <select
              onChange={(event) =>
                getControls()?.fontInstaller.updateSettings({ [key]: event.target.value })
              }
            >
              {Object.entries(options).map(([value, text]) => (
                <option key={value} value={value}>
                  {text}
                </option>
              ))}
            </select>
          </label>
        ))}
      </aside>
    </main>
  );
}

export function showPhoneFrame(): void {
  createRoot(document.getElementById('root') as HTMLElement).render(<PhoneFrame />);
}
