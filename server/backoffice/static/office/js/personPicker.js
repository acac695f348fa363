const SEARCH_DELAY_MS = 150;

/** An ARIA combobox whose options come from the server. Each selected person is a token with a hidden input. */
class PersonPicker extends HTMLElement {
  #input;
  #listbox;
  #searchTimer;

  connectedCallback() {
    this.#input = this.querySelector("[role=combobox]");
    this.#listbox = this.querySelector("[role=listbox]");

    this.#input.addEventListener("input", (event) => {
      // The search text is not a change to the form.
      event.stopPropagation();
      this.#activateOption(undefined);
      clearTimeout(this.#searchTimer);
      this.#searchTimer = setTimeout(() => this.#loadOptions(), SEARCH_DELAY_MS);
    });
    this.#input.addEventListener("keydown", (event) => this.#handleKey(event));
    this.#input.addEventListener("blur", () => this.#closeOptions());
    // Keeps the focus in the input.
    this.#listbox.addEventListener("mousedown", (event) => event.preventDefault());
    this.#listbox.addEventListener("htmx:afterSwap", (event) => {
      event.stopPropagation();
      this.#openOptions();
    });
    this.addEventListener("click", ({ target }) => this.#handleClick(target));
  }

  #loadOptions() {
    const query = new URLSearchParams({
      query: this.#input.value,
      minimum_role: this.#input.dataset.minimumRole ?? "",
    });
    htmx.ajax("GET", `${this.dataset.url}?${query}`, { source: this.#listbox, target: this.#listbox });
  }

  #openOptions() {
    if (document.activeElement !== this.#input) {
      return;
    }
    const { left, bottom, width } = this.getBoundingClientRect();
    Object.assign(this.#listbox.style, { left: `${left}px`, top: `${bottom}px`, width: `${width}px` });
    this.#listbox.style.setProperty("--available-height", `${window.innerHeight - bottom}px`);
    this.#listbox.togglePopover(true);
    this.#input.ariaExpanded = "true";
    this.#activateOption(this.#listbox.querySelector("[data-id]"));
  }

  #closeOptions() {
    clearTimeout(this.#searchTimer);
    htmx.trigger(this.#listbox, "htmx:abort");
    this.#activateOption(undefined);
    this.#listbox.togglePopover(false);
    this.#input.ariaExpanded = "false";
    this.#input.value = "";
  }

  #activateOption(option) {
    this.#listbox.querySelector("[aria-selected]")?.removeAttribute("aria-selected");
    this.#input.removeAttribute("aria-activedescendant");
    if (option) {
      Object.assign(option, { id: `${this.#listbox.id}_${option.dataset.id}`, ariaSelected: "true" });
      option.scrollIntoView({ block: "nearest" });
      this.#input.setAttribute("aria-activedescendant", option.id);
    }
  }

  #selectOption({ dataset }) {
    const token = this.querySelector("template").content.firstElementChild.cloneNode(true);
    token.querySelector("input").value = dataset.id;
    token.querySelector("[data-name]").textContent = dataset.name;

    const tokens = this.querySelector(".picker-tokens");
    if (!("multiple" in this.dataset)) {
      tokens.replaceChildren(token);
    } else if (!tokens.querySelector(`[value="${dataset.id}"]`)) {
      tokens.append(token);
    }
    this.#closeOptions();
    this.#dispatchInputEvent();
  }

  #dispatchInputEvent() {
    this.dispatchEvent(new Event("input", { bubbles: true }));
  }

  #handleClick(target) {
    const option = target.closest("[role=option][data-id]");
    const token = target.closest(".picker-token");
    this.#input.focus();
    if (option) {
      this.#selectOption(option);
    } else if (token) {
      token.remove();
      this.#dispatchInputEvent();
    } else {
      this.#loadOptions();
    }
  }

  #handleKey(event) {
    const isOpen = this.#input.ariaExpanded === "true";
    const options = [...this.#listbox.querySelectorAll("[data-id]")];
    const activeIndex = options.findIndex((option) => option.ariaSelected === "true");
    const step = { ArrowDown: 1, ArrowUp: -1 }[event.key];

    if (step && isOpen) {
      this.#activateOption(options.at((activeIndex + step) % options.length));
    } else if (step) {
      this.#loadOptions();
    } else if (event.key === "Enter" && activeIndex >= 0) {
      this.#selectOption(options[activeIndex]);
    } else if (event.key === "Escape" && isOpen) {
      this.#closeOptions();
    } else if (event.key !== "Enter") {
      return;
    }
    event.preventDefault();
  }
}

customElements.define("person-picker", PersonPicker);
