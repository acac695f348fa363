// Refreshes each element that has an id and `data-live="topic topic"` when the WebSocket reports one of its topics.

import { fetchCurrentPage, replaceFragment } from "./fragments.js";

const REFRESH_INTERVAL_MS = 1000;
// After a refresh, the page pauses for this multiple of its duration, which bounds the load from a slow page.
const REFRESH_PAUSE_FACTOR = 10;
const MAX_REFRESH_PAUSE_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const CLOSE_CODE_EXPIRED = 4408;
const CLOSE_CODES_DENIED = [4401, 4403];

const staleIds = new Set();
let failureCount = 0;

function markStale(topic) {
  const fragments = document.querySelectorAll(topic === undefined ? "[data-live]" : `[data-live~="${topic}"]`);
  fragments.forEach(({ id }) => staleIds.add(id));
}

/** A replacement would discard the keyboard focus, a click, a selection, a request or the opener of a dialog. */
function isInUse(id) {
  return Boolean(
    document.querySelector("dialog[open], form.htmx-request") ||
    document.getElementById(id)?.querySelector(":focus-visible, :active, input:checked, .htmx-request"),
  );
}

async function refreshFragments(ids) {
  const url = location.href;
  const fragments = ids.map((id) => document.getElementById(id)).filter(Boolean);
  const page = await fetchCurrentPage();
  for (const fragment of fragments) {
    if (url === location.href && fragment.isConnected && !isInUse(fragment.id)) {
      replaceFragment(fragment, page);
    } else {
      staleIds.add(fragment.id);
    }
  }
}

async function refreshStaleFragments() {
  const startedAt = performance.now();
  const ids = document.hidden ? [] : [...staleIds].filter((id) => !isInUse(id));
  if (ids.length > 0) {
    ids.forEach((id) => staleIds.delete(id));
    await refreshFragments(ids).catch(() => setTimeout(markStale, MAX_RECONNECT_DELAY_MS));
  }
  const pauseMs = (performance.now() - startedAt) * REFRESH_PAUSE_FACTOR;
  setTimeout(refreshStaleFragments, Math.min(Math.max(REFRESH_INTERVAL_MS, pauseMs), MAX_REFRESH_PAUSE_MS));
}

function connectSocket() {
  const socket = new WebSocket(`${location.origin.replace("http", "ws")}/office/live`);

  socket.addEventListener("message", ({ data }) => {
    failureCount = 0;
    document.body.dataset.liveStatus = "connected";
    markStale(JSON.parse(data).topic);
  });

  socket.addEventListener("close", ({ code }) => {
    if (code === CLOSE_CODE_EXPIRED) {
      connectSocket();
      return;
    }
    if (CLOSE_CODES_DENIED.includes(code)) {
      // If the session has ended, the refresh leads to the sign-in page.
      markStale();
    }
    document.body.dataset.liveStatus = "disconnected";
    const delayMs = Math.min(1000 * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    setTimeout(connectSocket, delayMs * (0.5 + Math.random() / 2));
  });
}

if (document.querySelector("[data-live]")) {
  connectSocket();
  refreshStaleFragments();
}
