// Keeps a client's page current. Without this script the page still works, by reloading.

const RECONNECT_DELAY_MS = 30_000;
// The server ends each stream after some minutes, and the browser reconnects sooner than this.
const NOTICE_DELAY_MS = 8_000;

const content = document.getElementById('link-content');
const disconnectedNotice = document.getElementById('disconnected-notice');
let noticeTimer = null;

function replaceContent(html) {
  const template = document.createElement('template');
  template.innerHTML = html;
  // Replacing equal content would drop the focus and repeat it to a screen reader.
  if (template.innerHTML.trim() !== content.innerHTML.trim()) {
    content.replaceChildren(template.content);
  }
}

function scheduleNotice() {
  noticeTimer ??= setTimeout(() => {
    disconnectedNotice.hidden = false;
  }, NOTICE_DELAY_MS);
}

function hideNotice() {
  clearTimeout(noticeTimer);
  noticeTimer = null;
  disconnectedNotice.hidden = true;
}

function openEventSource() {
  const source = new EventSource(content.dataset.eventsUrl);
  source.addEventListener('content', event => {
    hideNotice();
    replaceContent(event.data);
  });
  source.addEventListener('closed', () => {
    source.close();
    location.reload();
  });
  source.addEventListener('error', () => {
    scheduleNotice();
    // A browser retries after a network error, but not after an HTTP error status.
    if (source.readyState === EventSource.CLOSED) {
      setTimeout(openEventSource, RECONNECT_DELAY_MS);
    }
  });
}

openEventSource();
