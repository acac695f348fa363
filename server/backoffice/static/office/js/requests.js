import { fetchCurrentPage, replaceFragment } from "./fragments.js";
import { clearDialogError, showError, showToast } from "./toasts.js";

const STATUS_CONFLICT = 409;
const STATUS_CONTENT_TOO_LARGE = 413;

const { csrfToken, networkError, serverError, sizeError } = document.body.dataset;

async function refreshPage() {
  const page = await fetchCurrentPage();
  const focusedId = document.activeElement.id;
  replaceFragment(document.getElementById("page"), page);
  (document.getElementById(focusedId) ?? document.getElementById("page")).focus({ preventScroll: true });
}

document.addEventListener("htmx:configRequest", ({ detail }) => {
  detail.headers["X-CSRFToken"] = csrfToken;
});

document.addEventListener("htmx:beforeSend", clearDialogError);

document.addEventListener("htmx:sendError", () => showError(networkError));

document.addEventListener("htmx:responseError", ({ detail: { xhr } }) => {
  const defaultMessage = xhr.status === STATUS_CONTENT_TOO_LARGE ? sizeError : serverError;
  showError(xhr.getResponseHeader("X-Error-Code") ? xhr.responseText : defaultMessage);
  if (xhr.status === STATUS_CONFLICT) {
    refreshPage().catch(() => showError(networkError));
  }
});

document.addEventListener("office:saved", ({ detail: { message } }) => {
  refreshPage().then(
    () => showToast(message),
    () => showError(`${message} · ${networkError}`),
  );
});
