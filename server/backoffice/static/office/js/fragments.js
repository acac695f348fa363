/** Fetches the current page again. Reloads it and returns null if the session has ended. */
export async function fetchCurrentPage() {
  const response = await fetch(location.href);
  if (response.redirected) {
    location.reload();
    return null;
  }
  if (response.status >= 500) {
    throw new Error(`GET ${location.href} returned status=${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), "text/html");
}

/** Replaces `fragment` with the element of `page` that has the same id, if the two differ. */
export function replaceFragment(fragment, page) {
  const replacement = page?.getElementById(fragment.id);
  if (replacement && !replacement.isEqualNode(fragment)) {
    fragment.replaceWith(replacement);
    htmx.process(replacement);
    htmx.trigger(replacement, "htmx:load");
  }
}
