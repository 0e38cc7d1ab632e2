// Optional additions to the page of a pending payment, which also works without them.

const POLL_INTERVAL_MS = 3000;
const { statusPath } = document.querySelector('main').dataset;

setInterval(async () => {
  const response = await fetch(statusPath).catch(() => null);
  if (response?.ok && (await response.text()) !== 'pending') {
    location.reload();
  }
}, POLL_INTERVAL_MS);

for (const button of document.querySelectorAll('[data-copy]')) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    button.textContent = 'Copied';
  });
}
