// Keeps the "select all" checkbox and the approval button in step with the selected rows.

function getRowCheckboxes() {
  return [...document.querySelectorAll("[name=entry_ids]")];
}

function updateControls() {
  const checkboxes = getRowCheckboxes();
  const selectedCount = checkboxes.filter(({ checked }) => checked).length;

  const button = document.getElementById("approve-selected");
  const { emptyLabel, countLabel } = button.dataset;
  button.disabled = selectedCount === 0;
  button.querySelector("span").textContent = button.disabled
    ? emptyLabel
    : countLabel.replace("{count}", selectedCount);

  const selectAll = document.getElementById("select-all");
  if (selectAll) {
    selectAll.disabled = checkboxes.length === 0;
    selectAll.checked = selectedCount > 0 && selectedCount === checkboxes.length;
    selectAll.indeterminate = selectedCount > 0 && !selectAll.checked;
  }
}

document.addEventListener("change", ({ target }) => {
  if (target.id === "select-all") {
    getRowCheckboxes().forEach((checkbox) => (checkbox.checked = target.checked));
  }
  updateControls();
});

document.addEventListener("htmx:load", updateControls);
