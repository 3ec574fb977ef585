import { createRoot } from 'react-dom/client';
import { createBrowserControls } from '../../fakes/platform/browserControls';
import { LatestCode } from './LatestCode';
import { LoginList } from './LoginList';
import { RecordList } from './RecordList';
import { SwitchList } from './SwitchList';

const controls = createBrowserControls();
const phoneFrame = document.getElementById('phone') as HTMLIFrameElement;
const root = createRoot(document.getElementById('panel') as HTMLElement);

controls.subscribe(() =>
  root.render(
    <>
      <div>
        <LoginList />
        <LatestCode />
        <RecordList controls={controls} />
      </div>
      <div>
        <SwitchList
          controls={controls}
          onRestart={() => phoneFrame.contentWindow?.location.reload()}
        />
      </div>
    </>,
  ),
);
