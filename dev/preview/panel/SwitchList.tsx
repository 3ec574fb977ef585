import { useState } from 'react';
import {
  DEFAULT_SWITCHES,
  type StandInControls,
  type Switches,
} from '../../fakes/platform/StandInControls';

const PERMISSION_OPTIONS = ['granted', 'denied', 'undetermined'];

const SELECTS: Array<{
  name: keyof Switches;
  label: string;
  options: string[];
}> = [
  {
    name: 'cameraPermission',
    label: 'Camera permission',
    options: PERMISSION_OPTIONS,
  },
  {
    name: 'locationPermission',
    label: 'Location permission',
    options: PERMISSION_OPTIONS,
  },
  {
    name: 'notificationsPermission',
    label: 'Notification permission',
    options: PERMISSION_OPTIONS,
  },
  {
    name: 'biometricResult',
    label: 'Biometric prompt',
    options: ['success', 'cancelled', 'failed', 'unavailable'],
  },
  {
    name: 'shareResult',
    label: 'Share sheet',
    options: ['shared', 'dismissed'],
  },
  { name: 'galleryResult', label: 'Gallery', options: ['picked', 'cancelled'] },
  {
    name: 'languageTag',
    label: 'Language (on restart)',
    options: ['en-US', 'en-GB', 'pt-BR'],
  },
];

interface SwitchListProps {
  controls: StandInControls;
  onRestart: () => void;
}

export function SwitchList({ controls, onRestart }: SwitchListProps) {
  const switches = controls.getSwitches();
  const [barcode, setBarcode] = useState('');

  return (
    <>
      <section>
        <h2>Phone</h2>
        <label className="row">
          Offline
          <input
            type="checkbox"
            checked={switches.isOffline}
            onChange={({ target }) =>
              controls.setSwitches({ isOffline: target.checked })
            }
          />
        </label>
        <label className="row">
          Location fix
          <input
            type="checkbox"
            checked={switches.coordinates !== null}
            onChange={({ target }) =>
              controls.setSwitches({
                coordinates: target.checked
                  ? DEFAULT_SWITCHES.coordinates
                  : null,
              })
            }
          />
        </label>
        {SELECTS.map(({ name, label, options }) => (
          <label className="row" key={name}>
            {label}
            <select
              value={String(switches[name])}
              onChange={({ target }) =>
                controls.setSwitches({ [name]: target.value })
              }
            >
              {[...new Set([...options, String(switches[name])])].map(
                option => (
                  <option key={option}>{option}</option>
                ),
              )}
            </select>
          </label>
        ))}
        <button onClick={onRestart}>Restart the app</button>
      </section>
      <section>
        <h2>Scanner</h2>
        <form
          className="row"
          onSubmit={event => {
            event.preventDefault();
            controls.scanBarcode(barcode);
          }}
        >
          <input
            required
            aria-label="Barcode"
            placeholder="Barcode or QR text"
            value={barcode}
            onChange={({ target }) => setBarcode(target.value)}
          />
          <button>Scan</button>
        </form>
        {switches.pendingBarcode !== null && (
          <p>Waiting for the app to open its scanner.</p>
        )}
      </section>
    </>
  );
}
