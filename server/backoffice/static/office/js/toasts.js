const TOAST_DURATION_MS = 7000;

const container = document.getElementById("toasts");

function scheduleRemoval(toast) {
  setTimeout(() => toast.remove(), TOAST_DURATION_MS);
}

function createMessage(className, textContent) {
  return Object.assign(document.createElement("p"), { className, textContent });
}

export function showToast(message, level = "success") {
  const toast = createMessage(`toast ${level}`, message);
  container.replaceChildren(toast);
  scheduleRemoval(toast);
}

export function clearDialogError() {
  document.querySelector(".dialog-error")?.remove();
}

/** Shows `message` in the open dialog, whose backdrop would cover a toast. */
export function showError(message) {
  const footer = document.querySelector("#dialog[open] .dialog-footer");
  if (footer === null) {
    showToast(message, "error");
    return;
  }
  clearDialogError();
  footer.before(Object.assign(createMessage("dialog-error notice tone-danger", message), { role: "alert" }));
}

container.querySelectorAll(".toast").forEach(scheduleRemoval);
