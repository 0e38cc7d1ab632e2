// Optional additions to the page of a pending payment, which also works without them.

const POLL_INTERVAL_MS = 3000;
const { statusPath } = document.querySelector('main').dataset;

async function reloadIfConcluded() {
  const response = await fetch(statusPath).catch(() => null);
  if (response?.ok && (await response.text()) !== 'pending') {
    location.reload();
  }
}

async function copyValue(button) {
  await navigator.clipboard.writeText(button.dataset.copy);
  button.textContent = 'Copied';
}

setInterval(() => void reloadIfConcluded(), POLL_INTERVAL_MS);

for (const button of document.querySelectorAll('[data-copy]')) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', () => void copyValue(button));
}
