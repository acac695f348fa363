// Adds and removes the rows of a Django formset. `[data-formset]` holds the management form and a <template> row.

function addRow(formset) {
  const totalInput = formset.querySelector("[name$=TOTAL_FORMS]");
  const template = formset.querySelector("template");
  template.insertAdjacentHTML("beforebegin", template.innerHTML.replaceAll("__prefix__", totalInput.value));
  totalInput.value = Number(totalInput.value) + 1;
  template.previousElementSibling.querySelector("select, input").focus();
}

document.addEventListener("click", ({ target }) => {
  const formset = target.closest("[data-formset]");
  if (target.closest("[data-add-row]")) {
    addRow(formset);
  } else if (target.closest("[data-remove-row]")) {
    target.closest("[data-formset-row]").remove();
    formset.querySelector("[data-add-row]").focus();
  }
});
