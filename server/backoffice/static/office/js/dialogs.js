const dialog = document.getElementById("dialog");
const confirmation = document.getElementById("confirmation");

let hasUnsavedInput = false;
let pendingAction;

function requestConfirmation(question, action) {
  document.getElementById("confirmation-question").textContent = question;
  pendingAction = action;
  confirmation.showModal();
}

function cancelDialog() {
  if (hasUnsavedInput) {
    requestConfirmation(document.body.dataset.discardQuestion, () => dialog.close());
  } else {
    dialog.close();
  }
}

// The `close` event is asynchronous, so it can arrive after the next question has opened.
confirmation.addEventListener("submit", ({ submitter }) => {
  confirmation.close();
  if (submitter.value === "confirm") {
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

document.addEventListener("htmx:confirm", (event) => {
  const { question, issueRequest } = event.detail;
  if (question) {
    event.preventDefault();
    requestConfirmation(question, () => issueRequest(true));
  }
});
