import { fetchCurrentPage, replaceFragment } from "./fragments.js";
import { showError, showToast } from "./toasts.js";

const { csrfToken, networkError, serverError } = document.body.dataset;

document.addEventListener("htmx:configRequest", ({ detail }) => {
  detail.headers["X-CSRFToken"] = csrfToken;
});

document.addEventListener("htmx:sendError", () => showError(networkError));

document.addEventListener("htmx:responseError", ({ detail: { xhr } }) => {
  showError(xhr.getResponseHeader("X-Error-Code") ? xhr.responseText : serverError);
});

document.addEventListener("office:saved", async ({ detail }) => {
  try {
    const page = await fetchCurrentPage();
    const focusedId = document.activeElement.id;
    replaceFragment(document.getElementById("page"), page);
    (document.getElementById(focusedId) ?? document.getElementById("page")).focus({ preventScroll: true });
    showToast(detail.message);
  } catch {
    showError(`${detail.message} ${networkError}`);
  }
});
