import { StandInControls } from './StandInControls';
import { wrapWebStorage } from './syncStorage';

/** The panel and the phone's frame each create one; `storage` events keep them in step. */
export function createBrowserControls(): StandInControls {
  const controls = new StandInControls(
    wrapWebStorage(localStorage),
    // Shared files are large, and must not use up the quota of the app's storage.
    wrapWebStorage(sessionStorage),
    { languageTag: navigator.language },
  );
  window.addEventListener('storage', ({ key }) => {
    if (key === null || key.startsWith('standIns.')) {
      controls.notifyListeners();
    }
  });
  return controls;
}
