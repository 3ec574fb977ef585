import type { StandInControls } from '../../fakes/platform/StandInControls';
import { CopyButton } from './CopyButton';

export function RecordList({ controls }: { controls: StandInControls }) {
  const {
    notifications,
    sharedFiles,
    sharedTexts,
    crashReports,
    settingsOpenCount,
  } = controls.getRecords();

  return (
    <section>
      <h2>Sent to the system</h2>
      <p>Notifications, shares and crash reports.</p>
      {notifications.map(({ id, title, body }) => (
        <div className="row" key={id}>
          <span>
            {title}
            <small>{body}</small>
          </span>
          <button onClick={() => controls.pressNotification(id)}>Press</button>
        </div>
      ))}
      {sharedFiles.map(({ fileName, html, result }, index) => (
        <div className="row" key={index}>
          <span>
            {fileName}
            <small>File {result}</small>
          </span>
          <button onClick={() => openHtml(html)}>Open</button>
        </div>
      ))}
      {sharedTexts.map(({ text, result }, index) => (
        <div className="row" key={index}>
          <span>
            <CopyButton text={text} />
            <small>Text {result}</small>
          </span>
        </div>
      ))}
      {crashReports.map(({ message }, index) => (
        <div className="row" key={index}>
          <span>
            {message}
            <small>Crash report</small>
          </span>
        </div>
      ))}
      {settingsOpenCount > 0 && (
        <div className="row">System settings opened: {settingsOpenCount}</div>
      )}
      <button onClick={() => controls.clearRecords()}>Clear</button>
    </section>
  );
}

function openHtml(html: string): void {
  const blob = new Blob([html], { type: 'text/html;charset=utf-8' });
  window.open(URL.createObjectURL(blob));
}
