const dialog = document.getElementById("dialog");
const confirmation = document.getElementById("confirmation");
const confirmButton = confirmation.querySelector("[value=confirm]");
const { discardLabel, discardQuestion } = document.body.dataset;

let hasUnsavedInput = false;
let pendingAction;

function requestConfirmation({ question, label, isDestructive }, action) {
  document.getElementById("confirmation-question").textContent = question;
  confirmButton.textContent = label;
  confirmButton.classList.toggle("danger", isDestructive);
  pendingAction = action;
  confirmation.showModal();
}

function cancelDialog() {
  if (hasUnsavedInput) {
    requestConfirmation({ question: discardQuestion, label: discardLabel, isDestructive: true }, () => dialog.close());
  } else {
    dialog.close();
  }
}

// The `close` event is asynchronous, so it can arrive after the next question has opened.
confirmation.addEventListener("submit", ({ submitter }) => {
  confirmation.close();
  if (submitter === confirmButton) {
    pendingAction();
  }
});

dialog.addEventListener("htmx:afterSwap", ({ target }) => {
  if (target !== dialog) {
    return;
  }
  if (!dialog.open) {
    hasUnsavedInput = false;
    dialog.showModal();
  }
  dialog.querySelector("[role=alert], [aria-invalid=true]")?.focus();
});

dialog.addEventListener("input", () => {
  hasUnsavedInput = true;
});

dialog.addEventListener("click", ({ target }) => {
  if (target.closest("[data-close-dialog]")) {
    cancelDialog();
  }
});

// Browsers let a page prevent only the first of two consecutive `cancel` events, so Escape is handled here.
dialog.addEventListener("keydown", (event) => {
  if (event.key === "Escape" && !event.defaultPrevented) {
    event.preventDefault();
    cancelDialog();
  }
});

document.addEventListener("office:saved", () => dialog.close());

// The confirm button repeats the name and the tone of the button that triggered the request.
document.addEventListener("htmx:confirm", (event) => {
  const { question, triggeringEvent, issueRequest } = event.detail;
  if (question) {
    event.preventDefault();
    const button = triggeringEvent.submitter ?? event.target;
    const label = button.ariaLabel ?? button.textContent;
    const isDestructive = button.matches(".danger, .text-danger");
    requestConfirmation({ question, label, isDestructive }, () => issueRequest(true));
  }
});
